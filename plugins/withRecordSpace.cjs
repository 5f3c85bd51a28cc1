const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android, which 2,000 synced recipes with their photos' records would pass.
// This is a ceiling: the database takes only the room that it uses.
const MEGABYTES = 512;

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
    mod.modResults = updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', String(MEGABYTES));
    return mod;
  });
