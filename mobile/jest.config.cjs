const { paths } = require('./tsconfig.json').compilerOptions;

const aliases = Object.entries(paths).map(([alias, [folder]]) => [
  `^${alias.replace('*', '(.*)')}$`,
  `<rootDir>/${folder.replace('*', '$1')}`,
]);

/** Packages that ship only ES modules or untranspiled source. */
const TRANSPILED =
  '(jest-)?react-native|@react-native|@react-navigation|standard-navigation|expo|@expo|@gorhom|@shopify|immer';

const onPlatform = platform => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.ts'],
  moduleNameMapper: {
    ...Object.fromEntries(aliases),
    // There is no phone's networking here, so calls reach the real server through Node's.
    '^axios$': require.resolve('axios'),
    '^socket.io-client$': require.resolve('socket.io-client'),
    // Metro builds this from source. In its CommonJS build, worklets capture all of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
});

module.exports = {
  projects: ['ios', 'android'].map(onPlatform),
  testTimeout: 120_000,
};
