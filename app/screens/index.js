export * from './about';
export * from './account';
export * from './editor';
export * from './library';
export * from './purchases';
export * from './publishing';
export * from './recipe';
