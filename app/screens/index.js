export * from './about';
export * from './library';
export * from './purchases';
