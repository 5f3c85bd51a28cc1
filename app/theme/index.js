export { FILM_BOXES } from './filmBoxes';
export { FONT_FILES, fitFontSize, fontFamilies } from './fonts';
export { SKY } from './sky';
export { PAGE_WIDTH, TARGET, WIDE_WINDOW, colors, radius, space } from './tokens';
