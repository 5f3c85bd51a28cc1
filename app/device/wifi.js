// The phone's Wi-Fi port: it joins the camera's network and lends sockets on it.
import { NativeModules } from 'react-native';
import { CAMERA_ADDRESS } from '../../core/camera/links/wifi/codes';
import { openTcpSocket } from './tcpSocket';
import { createWifiNetwork } from './wifiNetwork';

export const createWifiPort = (host) => ({
  ...createWifiNetwork(),
  openSocket: (tcpPort) => openTcpSocket(host, tcpPort),
});

/** Null in a build that lacks either native half. */
export const wifiPort = NativeModules.TcpSockets && NativeModules.WifiManager ? createWifiPort(CAMERA_ADDRESS) : null;

export const NO_WIFI_REASON = 'This build of the app has no Wi-Fi remote. Install the development build.';
