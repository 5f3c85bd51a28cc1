// Writes recipes as people do. The wording is kept apart from the parser's vocabulary, so that each checks the other.
import { SETTINGS, applies, formatValue } from '../../index.js';

const ENTRIES =
  'baseSim wbMode wbShift dynamicRange dRangePriority highlight shadow color sharpness highIsoNR clarity grain colorChromeEffect colorChromeBlue mono'.split(
    ' ',
  );
const WORDS = 'off weak strong small large auto daylight shade red blue'.split(' ');

function language(labels, words) {
  const named = (keys, text) => Object.fromEntries(text.split(', ').map((word, index) => [keys[index], word]));
  return { labels: named(ENTRIES, labels), words: named(WORDS, words) };
}

export const WORDINGS = {
  english: language(
    'Film Simulation, White Balance, WB Shift, Dynamic Range, D-Range Priority, Highlight, Shadow, Color, Sharpness, High ISO NR, Clarity, Grain Effect, Color Chrome Effect, Color Chrome FX Blue, Monochromatic Color',
    'Off, Weak, Strong, Small, Large, Auto, Daylight, Shade, Red, Blue',
  ),
  shorthand: language(
    'Sim, WB, Shift, DR, DRP, HL, STone, Colour, Sharp, NR, Clarity, Grain, CCE, CCB, Toning',
    'none, weak, strong, small, large, auto, sunny, cloudy, R, B',
  ),
  japanese: language(
    'フィルムシミュレーション, ホワイトバランス, WBシフト, ダイナミックレンジ, Dレンジ優先, ハイライト, シャドウ, カラー, シャープネス, 高感度ノイズ低減, 明瞭度, グレイン・エフェクト, カラークローム・エフェクト, カラークローム ブルー, モノクロームカラー',
    'オフ, 弱, 強, 小, 大, オート, 晴れ, 日陰, R, B',
  ),
  chinese: language(
    '胶片模拟, 白平衡, 白平衡偏移, 动态范围, D范围优先级, 高光, 阴影, 色彩, 锐度, 降噪, 清晰度, 颗粒效果, 色彩效果, 彩色FX蓝色, 黑白调整',
    '关, 弱, 强, 小, 大, 自动, 日光, 阴天, 红, 蓝',
  ),
  korean: language(
    '필름 시뮬레이션, 화이트 밸런스, WB 시프트, 다이나믹 레인지, D 레인지 우선, 하이라이트, 섀도우, 색농도, 샤프니스, 노이즈 감소, 명료도, 그레인 효과, 컬러 크롬 효과, 컬러 크롬 FX 블루, 모노크롬 컬러',
    '끔, 약, 강, 소, 대, 자동, 맑은 날, 그늘, 레드, 블루',
  ),
  german: language(
    'Filmsimulation, Weißabgleich, WA verschieben, Dynamikbereich, D-Bereichspriorität, Spitzlichter, Schatten, Farbe, Schärfe, Rauschminderung, Klarheit, Körnungseffekt, Farbe Chrome-Effekt, Farbe Chrom FX Blau, Monochrome Farbe',
    'aus, schwach, stark, klein, groß, Auto, Tageslicht, bewölkt, Rot, Blau',
  ),
  french: language(
    'Simulation de film, Balance des blancs, Décalage, Plage dynamique, Priorité plage dynamique, Hautes lumières, Ombres, Couleur, Netteté, Réduction du bruit, Clarté, Effet de grain, Effet couleur chrome, Couleur chrome FX bleu, Couleur monochrome',
    'désactivé, faible, fort, petit, gros, Auto, Ensoleillé, Nuageux, Rouge, Bleu',
  ),
  spanish: language(
    'Simulación de película, Balance de blancos, Desplazamiento, Rango dinámico, Prioridad de rango dinámico, Altas luces, Sombras, Color, Nitidez, Reducción de ruido, Claridad, Efecto granulado, Efecto Color Chrome, Color Chrome FX Azul, Color monocromático',
    'desactivado, débil, fuerte, pequeño, grande, Automático, Luz de día, Nublado, Rojo, Azul',
  ),
  portuguese: language(
    'Simulação de filme, Balanço de branco, Desvio, Alcance dinâmico, Prioridade de alcance dinâmico, Realces, Sombras, Cor, Nitidez, Redução de ruído, Claridade, Efeito de grão, Efeito Color Chrome, Color Chrome FX Azul, Cor monocromática',
    'desligado, fraco, forte, pequeno, grande, Automático, Luz do dia, Nublado, Vermelho, Azul',
  ),
  italian: language(
    'Simulazione pellicola, Bilanciamento del bianco, Spostamento, Gamma dinamica, Priorità gamma dinamica, Alte luci, Ombre, Colore, Nitidezza, Riduzione rumore, Chiarezza, Effetto grana, Effetto Color Chrome, Color Chrome FX Blu, Colore monocromatico',
    'off, debole, forte, piccolo, grande, Automatico, Luce diurna, Nuvoloso, Rosso, Blu',
  ),
};

/** The settings that apply, which is what a written recipe states. */
export const statedBy = (recipe) =>
  Object.fromEntries(SETTINGS.filter(({ id }) => applies(id, recipe)).map(({ id }) => [id, recipe[id]]));

/** A result's values that are camera settings. */
export const settingsIn = ({ values }) =>
  Object.fromEntries(Object.entries(values).filter(([field]) => SETTINGS.some(({ id }) => id === field)));

/** A recipe as `[label, value]` entries. */
export function entriesOf(recipe, { labels, words }) {
  const stated = statedBy(recipe);
  const say = (id) => (id in stated ? (words[stated[id]] ?? formatValue(id, stated[id])) : undefined);
  const values = {
    wbMode: say('wbKelvin') ?? say('wbMode'),
    wbShift: `${words.red} ${say('wbShiftR')} ${words.blue} ${say('wbShiftB')}`,
    grain: [say('grainStrength'), say('grainSize')].filter(Boolean).join(' '),
    mono: say('monoWC') && `WC ${say('monoWC')} MG ${say('monoMG')}`,
  };
  return ENTRIES.map((id) => [labels[id], values[id] ?? say(id)]).filter(([, value]) => value);
}

const joined = (inside, between) => (entries) => entries.map((entry) => entry.join(inside)).join(between);
const swapped = (entries) => entries.map(([label, value]) => [value, label]);
const side = (entries, index) => entries.map((entry) => entry[index]);
const inThrees = (entries) => entries.flatMap((_, at) => (at % 3 === 0 ? [entries.slice(at, at + 3)] : []));

const lineAt = (text, left, top) => ({ text, frame: { left, top, width: text.length * 9, height: 20 } });
const tilesOf = (entries) =>
  entries.flatMap((entry, at) =>
    entry.map((text, line) => lineAt(text, (at % 3) * 400, Math.floor(at / 3) * 90 + line * 28)),
  );

/** Each turns entries into the parser's input. */
export const LAYOUTS = {
  'label: value': joined(': ', '\n'),
  spaces: joined(' ', '\n'),
  tabs: joined('\t', '\n'),
  equals: joined(' = ', '\n'),
  dashes: joined(' - ', '\n'),
  slashes: joined(' / ', '\n'),
  'dot leaders': joined(' ...... ', '\n'),
  commas: joined(' ', ', '),
  pipes: joined(': ', ' | '),
  'one line': joined(': ', ' '),
  'label above': joined('\n', '\n'),
  'value first': (entries) => joined(' ', '\n')(swapped(entries)),
  'value above': (entries) => joined('\n', '\n')(swapped(entries)),
  'two columns': (entries) => ['9:41', ...side(entries, 0), ...side(entries, 1), '87%'].join('\n'),
  tiles: (entries) =>
    inThrees(entries)
      .map((row) => `${side(row, 0).join('\t')}\n${side(row, 1).join('\t')}`)
      .join('\n'),
  markdown: (entries) => entries.map(([label, value]) => `| **${label}** | ${value} |`).join('\n'),
  numbered: (entries) => entries.map(([label, value], at) => `${at + 1}. ${label}: ${value}`).join('\n'),
  json: (entries) => JSON.stringify(Object.fromEntries(entries), null, 2),
  'framed columns': (entries) =>
    [0, 1].flatMap((column) =>
      side(entries, column).map((text, row) => lineAt(text, column * 400, row * 40 + column * 3)),
    ),
  'framed tiles': tilesOf,
  'framed tiles, value above': (entries) => tilesOf(swapped(entries)),
};
