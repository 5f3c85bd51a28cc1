export * from './about';
export * from './library';
