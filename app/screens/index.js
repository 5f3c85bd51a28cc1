// What a browser loads after its first screen. Reach these through `deferred`.
export { openCameras } from '../stores/cameraManager';
export * from './about';
export * from './account';
export * from './camera';
export * from './editor';
export * from './exchange';
export * from './fromJpeg';
export * from './import';
export * from './palettes';
export * from './plans';
export * from './publishing';
export * from './purchases';
export * from './recipe';
export * from './scan';
export * from './selfCheck';
