export * from './about';
export * from './account';
export * from './editor';
export * from './library';
export * from './publishing';
export * from './plans';
export * from './purchases';
export * from './recipe';
