// The phone's own camera. Everywhere else in the app, "camera" is the Fujifilm body.
export { CameraView as ScannerView, useCameraPermissions as useScannerPermission } from 'expo-camera';
