export { createDemoRaw } from './card-mode.js';
export { createVirtualUsb } from './port.js';
