const { AndroidConfig, withEntitlementsPlist, withPlugins } = require('expo/config-plugins');

const LOCATION = {
  locationWhenInUsePermission: 'Your location sets the place of a shoot plan, to work out its light.',
  locationAlwaysAndWhenInUsePermission: false,
  locationAlwaysPermission: false,
  motionUsagePermission: false,
};

// expo-notifications always adds the push entitlement. Reminders are local, and need none.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withoutPush,
    ['expo-location', LOCATION],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
    [AndroidConfig.Permissions.withPermissions, ['android.permission.SCHEDULE_EXACT_ALARM']],
  ]);
