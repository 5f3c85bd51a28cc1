export const colors = {
  ground: '#000000',
  surface: '#151515',
  raised: '#232323',
  hairline: '#303030',
  outline: '#666666',
  text: '#f5f5f5',
  caption: '#a7a7a7',
  accent: '#ffaa00',
  accentWash: '#2a1d02',
  danger: '#ff7a6b',
  dangerWash: '#2b1210',
  success: '#6fd08c',
  successWash: '#0e2215',
  paper: '#f7f4ec',
  ink: '#25231f',
  inkSoft: '#625d53',
  scrim: 'rgba(0,0,0,0.72)',
  clear: 'rgba(0,0,0,0)',
  shiftRed: '#e5574a',
  shiftBlue: '#4f8cf0',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { print: 4, control: 12, photo: 19, pill: 999 };

/** The smallest thing that a thumb can hit. */
export const TARGET = 44;

/** On tablets and desktops, content stays in a column of this width. */
export const PAGE_WIDTH = 720;

/** From this width the tabs become a side rail, and a recipe opens beside its list. */
export const WIDE_WINDOW = 900;
