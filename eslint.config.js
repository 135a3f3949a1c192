import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

// Imports run down each list: never up, and never between the names of one row.
const BACKEND_LAYERS = [
  ['cli.ts'],
  ['main.ts', 'demo', 'operations'],
  ['accounts'],
  ['safety', 'premium', 'notes', 'events'],
  ['curation', 'updates'],
  ['introductions'],
  ['chat'],
  ['members'],
  ['relations'],
  ['entitlements'],
  ['platform'],
];
const APP_LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['features/home', 'features/settings'],
  [
    'account',
    'signals',
    'directory',
    'intros',
    'messages',
    'events',
    'notes',
    'premium',
    'reading',
    'invites',
    'availability',
    'safety',
    'notices',
  ].map(feature => `features/${feature}`),
  ['shared'],
  ['core'],
  ['theme'],
  ['config'],
];
const WORKSPACES = [['backend', 'mobile', 'admin'], ['contracts']];

const zonesOf = (root, layers) =>
  layers.flatMap((row, depth) =>
    row.flatMap(name => {
      const barred = layers
        .slice(0, depth + 1)
        .flat()
        .filter(other => other !== name);
      return barred.map(other => ({ target: `${root}/${name}`, from: `${root}/${other}` }));
    }),
  );

const SOURCE = ['{contracts,backend,mobile,admin}/src/**/*.{ts,tsx}'];

const LITERAL_STYLES = [
  {
    selector: 'Property[key.name=/^(fontSize|lineHeight|fontFamily|fontWeight)$/]',
    message: 'Type comes from the theme: use a variant of Words.',
  },
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
    message: 'Colours come from the theme.',
  },
  {
    selector:
      ':matches(Property[key.name=/[cC]olor$/], JSXAttribute[name.name=/[cC]olor$/]) > Literal[value!="transparent"]',
    message: 'Colours come from the theme.',
  },
  {
    selector: 'JSXAttribute[name.name=/^(numberOfLines|maxLength|ellipsizeMode)$/]',
    message: 'Text is never cut short.',
  },
];

export default defineConfig(
  globalIgnores(['**/{dist,dist-native,.wireit,.expo,test-results}/', 'mobile/{android,ios}/']),
  js.configs.recommended,
  typescript.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: ['error', 'smart'] } },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: '*/tsconfig.json',
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
  },
  // It drives the tests' untyped helpers, so tsc does not see it.
  {
    files: ['bench/app/**'],
    rules: { 'import-x/named': 'error', 'import-x/no-unresolved': 'error' },
  },
  {
    files: SOURCE,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...zonesOf('.', WORKSPACES),
            ...zonesOf('backend/src', BACKEND_LAYERS),
            ...zonesOf('mobile/src', APP_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ['backend/src/**'],
    ignores: ['backend/src/platform/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"], TemplateElement[value.raw=/\\bnow\\(\\)/]',
          message: 'Time comes from the injected clock.',
        },
      ],
    },
  },
  {
    files: ['{mobile,admin}/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/theme/**', 'mobile/src/shared/kit/**'],
    rules: {
      'no-restricted-syntax': ['error', ...LITERAL_STYLES],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Button', 'Alert'],
          message: 'Use the component kit, so that text follows the reading settings.',
        },
        ...['date-fns', '@expo/vector-icons'].map(name => ({
          name,
          message: 'Import one module.',
        })),
      ],
    },
  },
);
