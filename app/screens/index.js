export * from './about';
export * from './editor';
export * from './library';
export * from './purchases';
export * from './recipe';
