export { default as BodiesScreen } from './BodiesScreen';
export { default as CameraScreen } from './CameraScreen';
export { default as DemoScreen } from './DemoScreen';
export { default as PairScreen } from './PairScreen';
export * from './backups';
export * from './raw';
export * from './remote';
export * from './send';
export * from './setup';
