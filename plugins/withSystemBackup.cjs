// Lets recipes follow their owner to a new phone. By default they do not: AsyncStorage opts out of iOS's backup, and
// expo-secure-store's rules for Android back up only preferences.
const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');
const withXmlResource = require('./withXmlResource.cjs');

// The session token is among the preferences, which no rule includes.
const RECORDS = '<include domain="database" path="." />';
const FILES = '<include domain="file" path="." />';

// Android drops a cloud backup of over 25 MB whole, so photos go only from phone to phone.
const RULES = {
  fullBackupContent: { name: 'backup_rules', xml: `<full-backup-content>${RECORDS}</full-backup-content>` },
  dataExtractionRules: {
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${RECORDS}</cloud-backup>
  <device-transfer>${RECORDS}${FILES}</device-transfer>
</data-extraction-rules>`,
  },
};

const withIosBackup = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });

const withRuleNames = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, { name }] of Object.entries(RULES)) application.$[`android:${attribute}`] = `@xml/${name}`;
    return mod;
  });

const ruleFiles = Object.values(RULES).map((rules) => [withXmlResource, rules]);

module.exports = (config) => withPlugins(config, [withIosBackup, withRuleNames, ...ruleFiles]);
