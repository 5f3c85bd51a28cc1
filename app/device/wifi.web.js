export const wifiPort = null;

export const NO_WIFI_REASON = 'A browser cannot reach the camera’s Wi-Fi. Use the phone app, or USB-C.';
