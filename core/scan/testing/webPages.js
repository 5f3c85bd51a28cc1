// Recipes as web pages and apps set them. A browser breaks their lines, so values wrap where they really would.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PHOTO_FOLDER } from './cards.js';

const escape = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const each = (rows, draw) => rows.map(([label, value]) => draw(escape(label), escape(value))).join('');
const lines = (rows) => each(rows, (label, value) => `<p><span class="label">${label}:</span> ${value}</p>`);
const halves = (rows) => [rows.slice(0, Math.ceil(rows.length / 2)), rows.slice(Math.ceil(rows.length / 2))];

export const sideBySide = (parts, gap = 16) =>
  `<div style="display:grid;grid-template-columns:repeat(${parts.length},1fr);gap:${gap}px">
  ${parts.map((part) => `<div>${part}</div>`).join('')}</div>`;

const table = (rows, { valueAlign = 'left', cellAlign = 'top' }) =>
  `<table>${each(
    rows,
    (label, value) => `<tr style="vertical-align:${cellAlign}"><td class="label">${label}</td>
    <td style="text-align:${valueAlign};padding-left:12px">${value}</td></tr>`,
  )}</table>`;

function tiles(rows, { across = 2, isValueFirst = false, isBoxed = false, gap = 12 }) {
  const tile = (label, value) => {
    const parts = [`<div class="caption">${label}</div>`, `<div style="font-weight:700">${value}</div>`];
    return `<div class="${isBoxed ? 'box' : ''}">${(isValueFirst ? parts.reverse() : parts).join('')}</div>`;
  };
  return `<div style="display:grid;grid-template-columns:repeat(${across},1fr);gap:${gap}px;line-height:1.25">
    ${each(rows, tile)}</div>`;
}

/** A phone's own settings screen: grey values at the right edge of a panel. */
const settingsPanel = (rows) =>
  `<div class="box" style="padding:0 14px;text-align:left;line-height:1.2">${each(
    rows,
    (
      label,
      value,
    ) => `<div style="display:flex;gap:20px;justify-content:space-between;align-items:center;padding:8px 0">
    <span>${label}</span><span style="text-align:right;opacity:0.55">${value}</span></div>`,
  )}</div>`;

const chips = (rows) =>
  `<div style="display:flex;flex-wrap:wrap;gap:8px">${each(
    rows,
    (label, value) => `<span class="box" style="border-radius:20px;padding:5px 12px">${label} <b>${value}</b></span>`,
  )}</div>`;

/** Each takes rows of `[label, value]` and a design, and gives HTML. */
export const LAYOUTS = {
  list: (rows, { width = 100 }) => `<div style="display:inline-block;width:${width}%">${lines(rows)}</div>`,
  bullets: (rows, { width = 100 }) =>
    `<ul style="width:${width - 10}%;text-align:left">${each(rows, (label, value) => `<li>${label}: ${value}</li>`)}</ul>`,
  paragraph: (rows, { separator = ' · ' }) =>
    `<p>${escape(rows.map(([label, value]) => `${label}: ${value}`).join(separator))}</p>`,
  twoColumns: (rows, { gap }) => sideBySide(halves(rows).map(lines), gap),
  table,
  twoTables: (rows, design) =>
    `<div style="font-size:0.75em">${sideBySide(
      halves(rows).map((half) => table(half, design)),
      20,
    )}</div>`,
  tiles,
  settingsPanel,
  chips,
};

export const heading = (title) => `<h2>${escape(title)}</h2>`;

/** One column of labels, and one of values for each of `recipes`: `[{ title, rows }]`, with the same labels. */
export function comparison(recipes) {
  const row = (cells) =>
    `<tr>${cells.map((cell) => `<td style="padding-right:12px">${escape(cell)}</td>`).join('')}</tr>`;
  const body = recipes[0].rows.map(([label], at) => row([label, ...recipes.map(({ rows }) => rows[at][1])]));
  return `<table style="font-size:0.8em">${row(['', ...recipes.map(({ title }) => title)])}${body.join('')}</table>`;
}

const SENTENCES = [
  'We left the harbour before the ferries had started, and walked up through the old town.',
  'The streets were still wet from the night, and the bakers were the only people about.',
  'I have carried the same small camera for three years, and it has the scratches to prove it.',
  'By noon the clouds had gone, so we sat under the plane trees and waited for the evening.',
  'None of these pictures has been edited, apart from a little straightening here and there.',
];

/** Running text with no setting in it. */
export const prose = (count) =>
  `<p style="margin:8px 0">${Array.from({ length: count }, (_, at) => SENTENCES[at % SENTENCES.length]).join(' ')}</p>`;

export const THEMES = {
  light: { ground: '#ffffff', box: '#f0f0f0', label: '#555555', ink: '#111111' },
  cream: { ground: '#f3eee6', box: '#e6dccb', label: '#6b6258', ink: '#222222' },
  dark: { ground: '#101010', box: '#262626', label: '#a8a8a8', ink: '#f5f5f5' },
};

export const SHADOWS = {
  soft: '0 1px 3px rgba(0,0,0,0.8)',
  wide: '0 1px 6px rgba(0,0,0,0.7)',
  faint: '0 1px 2px rgba(0,0,0,0.55)',
  hard: '1px 1px 1px #000',
  none: 'none',
};

function photoTheme({ photo, dimming = 0 }) {
  const bytes = readFileSync(new URL(photo, PHOTO_FOLDER)).toString('base64');
  const veil = `rgba(0,0,0,${dimming})`;
  const ground = `linear-gradient(${veil},${veil}),url(data:image/jpeg;base64,${bytes}) center/cover`;
  return { ground, box: '#00000033', label: '#ffffff', ink: '#ffffff' };
}

const interFace = (weight, folder) => {
  const file = createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${folder}/Inter_${folder}.ttf`);
  return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${readFileSync(file, 'base64')}) }`;
};

/** A phone's screen around some HTML. With `design.photo`, the text is white over that photograph. */
export function phonePage(content, design = {}) {
  const { font = 'Liberation Sans', size = 15, weight = 400, leading = 1.45, spacing = 0, top = 30 } = design;
  const { align = 'left', shadow = 'none', theme = 'light' } = design;
  const colors = design.photo ? photoTheme(design) : THEMES[theme];
  return `<!doctype html><meta charset="utf-8"><style>
    ${font === 'Inter' ? interFace(400, '400Regular') + interFace(700, '700Bold') : ''}
    body { margin: 0; padding: 12px 20px; min-height: 820px; background: ${colors.ground}; color: ${colors.ink};
      font: ${weight} ${size}px/${leading} '${font}'; text-align: ${align}; text-shadow: ${SHADOWS[shadow]} }
    h2 { font-size: 1.4em; margin: 10px 0 }
    p, li { margin: 0 0 ${spacing}px }
    ul { padding-left: 20px }
    table { width: 100%; table-layout: fixed; border-collapse: collapse; text-align: left; line-height: 1.25 }
    td { padding: ${3 + spacing}px 0; border-bottom: 1px solid ${colors.box} }
    .label, .caption { color: ${colors.label} }
    .caption { font-size: 0.7em; letter-spacing: 0.08em; text-transform: uppercase; margin: 2px 0 }
    .box { background: ${colors.box}; border-radius: 8px; padding: 8px }
  </style>
  <div style="display:flex;justify-content:space-between;font-size:14px;margin-bottom:${top}px"><b>9:41</b><b>5G 87%</b></div>
  ${content}`;
}
