export { default as LoadPaletteScreen } from './LoadPaletteScreen';
export { default as SendScreen } from './SendScreen';
export { default as TransferBar } from './TransferBar';
export { default as TransferScreen } from './TransferScreen';
export { default as UpdateSlotButtons } from './UpdateSlotButtons';
