// Android only. iOS asks for an attached camera in the same words as for the phone's own: see expo-camera in app.json.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withXmlResource = require('./withXmlResource.cjs');

const ATTACHED = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';
const FILTER = 'camera_cable_filter';
// Fujifilm's vendor id, which Android wants in decimal.
const FILTER_XML = '<resources>\n  <usb-device vendor-id="1227" />\n</resources>\n';

// Android then offers the app when a camera is plugged in, and can remember the permission.
const withAttachIntent = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    if (activity['meta-data']?.some(({ $ }) => $['android:name'] === ATTACHED)) return mod;
    (activity['intent-filter'] ??= []).push({ action: [{ $: { 'android:name': ATTACHED } }] });
    (activity['meta-data'] ??= []).push({ $: { 'android:name': ATTACHED, 'android:resource': `@xml/${FILTER}` } });
    return mod;
  });

module.exports = (config) => withXmlResource(withAttachIntent(config), { name: FILTER, xml: FILTER_XML });
