// iOS only: the two libraries' own manifests ask for what Android needs.
const { withInfoPlist, withPlugins } = require('expo/config-plugins');

const REASON = 'Remote reaches your Fujifilm camera over the camera’s own Wi-Fi.';

const withLocalNetworkReason = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSLocalNetworkUsageDescription = REASON;
    return mod;
  });

// The library's plugin adds the entitlements to join a network, and to read its name, by which it confirms the join.
module.exports = (config) => withPlugins(config, ['react-native-wifi-reborn', withLocalNetworkReason]);
