const { AndroidConfig } = require('expo/config-plugins');

/** Android's AsyncStorage stops at 6 MB in all, which notes, the cache and the queue can pass. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin([
  { propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '200' },
]);
