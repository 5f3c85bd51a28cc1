// Writes collections as people and programs keep them. The wording is kept apart from the readers' vocabulary.
import { dump } from 'js-yaml';
import Papa from 'papaparse';
import { SETTINGS, formatValue } from '../../index.js';

const IDS = SETTINGS.map(({ id }) => id);
const keysOf = (words) =>
  Object.fromEntries(words.split(/, ?/).map((key, index) => [['name', 'sourceUrl', ...IDS][index], key]));
const snakeCase = (text) => text.replace(/([a-z])([A-Z\d])/g, '$1_$2').toLowerCase();

/** A key for the name, the link, and each setting in the menu's order. */
export const KEYS = {
  'menu words': keysOf(
    'Recipe Name, Link, Film Simulation, Monochromatic Color WC, Monochromatic Color MG, Grain Effect, Grain Size, Color Chrome Effect, Color Chrome FX Blue, White Balance, Color Temperature, WB Shift Red, WB Shift Blue, Dynamic Range, D-Range Priority, Highlight, Shadow, Color, Sharpness, High ISO NR, Clarity',
  ),
  snake_case: keysOf(
    'title,source_url,film_sim,bw_warm_cool,bw_magenta_green,grain_roughness,grain_size,colour_chrome,colour_chrome_blue,white_balance_mode,white_balance_kelvin,red_shift,blue_shift,dynamic_range,dr_priority,tone_curve_highlights,tone_curve_shadows,saturation,sharpening,noise_reduction,clarity',
  ),
  "the app's own": keysOf(['name', 'sourceUrl', ...IDS].join()),
  abbreviations: keysOf('Title,URL,Sim,WC,MG,Grain,Size,CCE,CCB,WB,K,R,B,DR,DRP,H,S,Col,Sharp,NR,Clar'),
};

const isChoice = (value) => typeof value === 'string';

/** How a setting's value is spelt. */
export const SPELLINGS = {
  menu: (id, value) => formatValue(id, value),
  identifiers: (id, value) => value,
  constants: (id, value) => (isChoice(value) ? snakeCase(value).toUpperCase() : value),
  'decimal commas': (id, value) =>
    isChoice(value) ? formatValue(id, value) : id === 'wbKelvin' ? value : value.toFixed(1).replace('.', ','),
};

/** What a sheet holds where a recipe has nothing: a value left over from another. */
const STALE = { wbKelvin: 5500, monoWC: 0, monoMG: 0 };

/** A recipe as an object with these keys and spellings. */
export const toRecord = (recipe, keys, spell) =>
  Object.fromEntries(
    Object.entries(keys).map(([id, key]) => [key, IDS.includes(id) ? spell(id, recipe[id] ?? STALE[id]) : recipe[id]]),
  );

const rowsOf = (records) => [Object.keys(records[0]), ...records.map(Object.values)];
const transposed = (rows) => rows[0].map((_, column) => rows.map((row) => row[column]));
const delimited = (delimiter, rows) => Papa.unparse(rows, { delimiter });
const markdown = ([header, ...rows]) =>
  [header, header.map(() => '---'), ...rows].map((row) => `| ${row.join(' | ')} |`).join('\n');
const escapeXml = (value) => String(value).replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
const tagOf = (key) => key.replace(/\W/g, '');
const xmlOf = (writeRecord) => (records) =>
  `<?xml version="1.0"?>\n<recipes>\n${records.map(Object.entries).map(writeRecord).join('\n')}\n</recipes>`;

function withSettingsApart(record, wrap) {
  const [name, link, ...settings] = Object.entries(record);
  return Object.fromEntries([name, link, ['settings', wrap(settings)]]);
}

/** Each turns records into a file's text. */
export const SHAPES = {
  CSV: (records) => delimited(',', rowsOf(records)),
  'CSV with semicolons, under a title': (records) =>
    `My recipes;;\r\n;;\r\n${delimited(';', rowsOf(records))}\r\n;x;\r\n`,
  TSV: (records) => delimited('\t', rowsOf(records)),
  'CSV with a column for each recipe': (records) => delimited(',', transposed(rowsOf(records))),
  Markdown: (records) => `# Mine\n\n${markdown(rowsOf(records))}\n\nThanks for reading.`,
  JSON: (records) => JSON.stringify(records),
  'JSON under a key, with nested settings': (records) =>
    JSON.stringify(
      { version: 2, recipes: records.map((record) => withSettingsApart(record, Object.fromEntries)) },
      null,
      2,
    ),
  'JSON with labels and values': (records) =>
    JSON.stringify(
      records.map((record) =>
        withSettingsApart(record, (settings) => settings.map(([label, value]) => ({ label, value }))),
      ),
    ),
  'JSON Lines': (records) => records.map((record) => JSON.stringify(record)).join('\n'),
  'source code': (records) => `export const RECIPES = ${JSON.stringify(records, null, 2).replace(/"(\w+)":/g, '$1:')};`,
  YAML: (records) => dump({ recipes: records }),
  'XML elements': xmlOf(
    (entries) =>
      `<recipe>${entries.map(([key, value]) => `<${tagOf(key)}>${escapeXml(value)}</${tagOf(key)}>`).join('')}</recipe>`,
  ),
  'XML attributes': xmlOf(
    (entries) => `<recipe ${entries.map(([key, value]) => `${tagOf(key)}="${escapeXml(value)}"`).join(' ')}/>`,
  ),
};

const wordsOf = (text) => Object.fromEntries(text.split(' ').map((pair) => pair.split('=')));
const PROFILE_WORDS = {
  baseSim: wordsOf(
    'provia=Provia velvia=Velvia astia=Astia classicChrome=Classic realaAce=Reala proNegHi=NEGAhi proNegStd=NEGAStd classicNeg=ClassicNEGA nostalgicNeg=NostalgicNEGA eterna=Eterna eternaBleachBypass=BleachBypass acros=Acros acrosYe=AcrosYe acrosR=AcrosR acrosG=AcrosG monochrome=BW monochromeYe=BYe monochromeR=BR monochromeG=BG sepia=Sepia',
  ),
  wbMode: wordsOf(
    'auto=Auto autoWhite=Auto_White autoAmbience=Auto_Ambience daylight=Daylight shade=Shade fluorescent1=FLight1 fluorescent2=FLight2 fluorescent3=FLight3 incandescent=Incand underwater=UWater kelvin=Temperature custom1=Custom1 custom2=Custom2 custom3=Custom3',
  ),
  dRangePriority: wordsOf('off=0 weak=P1 strong=P2 auto=Auto'),
};

/** An X RAW Studio profile, with a stale value in each element that the recipe does not use. `changes` replaces elements. */
export function writeProfile(recipe, { device = 'X-T5', ...changes } = {}) {
  const elements = {
    SerialNumber: '5935373131',
    ImageSize: 'L3x2',
    ExposureBias: 'P0P33',
    DynamicRange: recipe.dynamicRange.replace(/DR|auto/, ''),
    WideDRange: PROFILE_WORDS.dRangePriority[recipe.dRangePriority],
    FilmSimulation: PROFILE_WORDS.baseSim[recipe.baseSim],
    BlackImageTone: recipe.monoWC ?? -18,
    MonochromaticColor_RG: recipe.monoMG ?? 3,
    GrainEffect: recipe.grainStrength.toUpperCase(),
    GrainEffectSize: recipe.grainSize.toUpperCase(),
    ChromeEffect: recipe.colorChromeEffect.toUpperCase(),
    ColorChromeBlue: recipe.colorChromeBlue.toUpperCase(),
    WhiteBalance: PROFILE_WORDS.wbMode[recipe.wbMode],
    WBShiftR: recipe.wbShiftR,
    WBShiftB: recipe.wbShiftB,
    WBColorTemp: `${recipe.wbKelvin ?? 10000}K`,
    HighlightTone: recipe.highlight,
    ShadowTone: recipe.shadow,
    Color: recipe.color,
    Sharpness: recipe.sharpness,
    NoisReduction: recipe.highIsoNR,
    Clarity: recipe.clarity,
    RejectedValue: '<Color>-3</Color>',
    ...changes,
  };
  const lines = Object.entries(elements).map(([name, value]) => `    <${name}>${value}</${name}>`);
  const group = `<PropertyGroup device="${device}" version="${device}_0100" label="${recipe.name}">`;
  return `<?xml version="1.0" encoding="utf-8"?>\n<ConversionProfile application="XRFC">\n  ${group}\n${lines.join('\n')}\n  </PropertyGroup>\n</ConversionProfile>`;
}
