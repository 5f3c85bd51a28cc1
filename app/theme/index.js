export { FILM_BOXES } from './filmBoxes';
export { fitText } from './fitText';
export { FONT_FILES, fontFamilies } from './fonts';
export { SKY } from './sky';
export { PAGE_WIDTH, TARGET, WIDE_WINDOW, colors, radius, space } from './tokens';
