export { FILM_BOXES } from './filmBoxes';
export { FONT_FILES, fontFamilies } from './fonts';
export { SKY } from './sky';
export { PAGE_WIDTH, TARGET, colors, radius, space } from './tokens';
