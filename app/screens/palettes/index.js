export { default as PaletteScreen } from './PaletteScreen';
export { default as PalettesScreen } from './PalettesScreen';
