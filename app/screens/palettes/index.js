export { default as PaletteScreen } from './PaletteScreen';
export { default as PalettesScreen } from './PalettesScreen';
export { default as AddToPalette } from './AddToPalette';
