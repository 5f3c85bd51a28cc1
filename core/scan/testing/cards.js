// Seeded recipe cards, drawn as people publish them and then worn as a screenshot or a photograph would be.
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { wordCard } from './cardText.js';
import { seededChoices, seededRecipe } from './seeded.js';

const [WIDTH, HEIGHT, MARGIN] = [1080, 1350, 90];
const FOCAL_LENGTH = 1400;
const DESK_SHADE = 84;
export const PHOTO_FOLDER = new URL('../../../server/starters/photos/', import.meta.url);
export const PHOTOS = readdirSync(PHOTO_FOLDER)
  .filter((name) => /^[a-z-]+\.jpg$/.test(name))
  .sort();

// Where one of these is not installed, the system's nearest font is drawn.
export const FONTS = [
  'DejaVu Sans',
  'DejaVu Serif',
  'DejaVu Sans Mono',
  'Liberation Sans',
  'Liberation Sans Narrow',
  'Liberation Serif',
  'Liberation Mono',
];

const THEMES = {
  light: { ground: '#ffffff', tile: '#eeeeee', label: '#666666', value: '#111111' },
  cream: { ground: '#f3ead8', tile: '#e6dabf', label: '#7a5c3a', value: '#33261a' },
  dark: { ground: '#101010', tile: '#242424', label: '#a0a0a0', value: '#f5f5f5' },
  navy: { ground: '#14213d', tile: '#22335a', label: '#fca311', value: '#ffffff' },
  photo: { ground: '#00000088', tile: '#00000055', label: '#ffffff', value: '#ffffff' },
};

const text = (words, x, y, attributes) =>
  `<text x="${x}" y="${y}" ${attributes}>${words.replaceAll('&', '&amp;')}</text>`;
const rowY = (index, { size }) => 250 + index * Math.min(72, 2 * size);

const tiles = (across) => (rows, style) =>
  rows.map(([label, value], index) => {
    const width = (WIDTH - 2 * MARGIN) / across;
    const [x, y] = [MARGIN + (index % across) * width, 210 + Math.floor(index / across) * 150];
    const fitted = (words, size) => `font-size="${Math.min(size, (width - 44) / (0.62 * words.length))}"`;
    return `<rect x="${x}" y="${y}" width="${width - 12}" height="136" rx="16" fill="${style.tile}"/>
      ${text(label, x + 16, y + 48, `${style.labelInk} ${fitted(label, 0.8 * style.size)}`)}
      ${text(value, x + 16, y + 102, `${style.valueInk} ${fitted(value, style.size)}`)}`;
  });

const LAYOUTS = {
  list: (rows, style) =>
    rows.map(([label, value], index) => text(`${label}: ${value}`, MARGIN, rowY(index, style), style.valueInk)),
  centred: (rows, style) =>
    rows.map(([label, value], index) =>
      text(`${label}: ${value}`, WIDTH / 2, rowY(index, style), `${style.valueInk} text-anchor="middle"`),
    ),
  columns: (rows, style) =>
    rows.map(
      ([label, value], index) =>
        text(label, MARGIN, rowY(index, style), style.labelInk) + text(value, 560, rowY(index, style), style.valueInk),
    ),
  table: (rows, style) =>
    rows.map(([label, value], index) => {
      const y = rowY(index, style);
      return `${text(label, MARGIN, y, style.labelInk)}${text(value, WIDTH - MARGIN, y, `${style.valueInk} text-anchor="end"`)}
        <rect x="${MARGIN}" y="${y + 0.6 * style.size}" width="${WIDTH - 2 * MARGIN}" height="2" fill="${style.tile}"/>`;
    }),
  tiles2: tiles(2),
  tiles3: tiles(3),
};

/** A sharp, level card as a PNG. `rows` are `[label, value]`. */
export async function drawCard({
  title,
  rows,
  layout = 'table',
  theme = 'dark',
  font = FONTS[0],
  size = 32,
  bold = false,
  photo,
}) {
  const colors = THEMES[theme];
  const style = {
    ...colors,
    size,
    labelInk: `fill="${colors.label}"`,
    valueInk: `fill="${colors.value}" font-weight="${bold ? 700 : 400}"`,
  };
  const svg =
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="${font}" font-size="${size}">
    <rect width="${WIDTH}" height="${HEIGHT}" fill="${colors.ground}"/>
    ${text(title, MARGIN, 150, `fill="${colors.value}" font-size="58" font-weight="700"`)}
    ${LAYOUTS[layout](rows, style).join('')}</svg>`);
  if (theme !== 'photo') return sharp(svg).png({ compressionLevel: 1 }).toBuffer();
  const backdrop = sharp(fileURLToPath(new URL(photo, PHOTO_FOLDER))).resize(WIDTH, HEIGHT);
  return backdrop
    .composite([{ input: svg }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}

// As a lens sees a card that is turned about its upright axis: one side looms, and the rows fan out.
async function swivel(card, yaw) {
  const { data, info } = await sharp(card).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixels = Buffer.alloc(data.length, DESK_SHADE);
  for (let at = 0; at < WIDTH * HEIGHT; at++) {
    const [u, v] = [(at % WIDTH) - WIDTH / 2, Math.floor(at / WIDTH) - HEIGHT / 2];
    const depth = 1.1 / (1 + (u * Math.tan((yaw * Math.PI) / 180)) / FOCAL_LENGTH);
    const [x, y] = [u * depth + WIDTH / 2, v * depth + HEIGHT / 2];
    if (x < 0 || y < 0 || x >= WIDTH - 1 || y >= HEIGHT - 1) continue;
    for (let channel = 0; channel < 3; channel++) {
      const from = 3 * (Math.floor(y) * WIDTH + Math.floor(x)) + channel;
      const across = (start) => data[start] + (data[start + 3] - data[start]) * (x % 1);
      pixels[3 * at + channel] = across(from) + (across(from + 3 * WIDTH) - across(from)) * (y % 1);
    }
  }
  return sharp(pixels, { raw: { width: info.width, height: info.height, channels: 3 } });
}

/** A card as a JPEG screenshot or photograph. Angles are in degrees. */
export async function wearCard(
  card,
  { tilt = 0, yaw = 0, blur = 0, shade = 0, grain = 0, scale = 1, quality = 80 },
  random = () => 0.5,
) {
  const turned = (yaw ? await swivel(card, yaw) : sharp(card))
    .resize(Math.round(WIDTH * scale))
    .rotate(tilt, { background: '#5a5148' });
  const { data, info } = await (blur ? turned.blur(blur) : turned)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data.length);
  const noise = Array.from({ length: 10_007 }, () => grain * (random() + random() - 1));
  for (let at = 0; at < data.length; at++) {
    const pixel = Math.floor(at / 3);
    const light = 1 - (shade * ((pixel % info.width) / info.width + at / data.length)) / 2;
    pixels[at] = data[at] * light + noise[pixel % noise.length];
  }
  return sharp(pixels, { raw: { width: info.width, height: info.height, channels: 3 } })
    .jpeg({ quality })
    .toBuffer();
}

/** The card of one seed, as `{ id, file, expect, look }`. Half are screenshots and half photographs. */
export async function renderCard(seed) {
  const { random, pick, between } = seededChoices(seed);
  const { rows, expect } = wordCard(seededRecipe(seed), { pick });
  const design = {
    layout: pick(Object.keys(LAYOUTS)),
    theme: pick(Object.keys(THEMES)),
    font: pick(FONTS),
    size: Math.round(between(26, 34)),
    bold: pick([false, true]),
    photo: pick(PHOTOS),
  };
  const worn = pick([
    { tilt: 0, blur: 0, shade: 0, grain: 0, scale: between(0.6, 1), quality: Math.round(between(35, 90)) },
    {
      tilt: between(-7, 7),
      yaw: between(-12, 12),
      blur: between(0.5, 1.4),
      shade: between(0, 0.5),
      grain: between(4, 16),
      scale: between(0.95, 1.3),
      quality: Math.round(between(50, 85)),
    },
  ]);
  const title = `${pick(['Harbour', 'Late', 'Paper', 'Northern'])} ${pick(['Evening', 'Summer', 'Streets', 'Rain'])}`;
  const capitals = pick([false, false, true]);
  const card = await drawCard({
    title,
    rows: rows.map(([label, value]) => [capitals ? label.toUpperCase() : label, value]),
    ...design,
  });
  return { id: `card ${seed}`, file: await wearCard(card, worn, random), expect, look: { ...design, ...worn }, rows };
}
