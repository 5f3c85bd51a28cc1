import assert from 'node:assert/strict';
import { test } from 'node:test';
import { needsReference, referencePath } from '../../testing/reference.js';
import { MAX_TEXT_LENGTH, parseRecipeText, parseRecipeTexts } from '../index.js';
import { WRITTEN_CASES, readCases } from './testing/cases.js';
import { settingsIn } from './testing/writing.js';

function checkCase({ id, text, expect, flagged, either = [] }) {
  const result = parseRecipeText(text);
  const scored = (values) =>
    Object.entries(values).filter(
      ([field, value]) => !either.includes(field) && !(field === 'dRangePriority' && value === 'off'),
    );
  assert.deepEqual(Object.fromEntries(scored(settingsIn(result))), Object.fromEntries(scored(expect)), id);
  assert.deepEqual([...result.clamped].sort(), [...flagged].sort(), id);
}

test('reads every invented text', () => WRITTEN_CASES.forEach(checkCase));
test('reads every published text', needsReference, () =>
  readCases(referencePath('scan/real.jsonl')).forEach(checkCase),
);

// A text, what it states, and the fields that must be uncertain.
const READINGS = [
  ['Colour - 4\nSharpness - -3', { color: 4, sharpness: -3 }],
  ['Highlights - 1\nShadows + 2', { highlight: -1, shadow: 2 }],
  ['Colour - 4\nGrain - Weak', { color: 4, grainStrength: 'weak' }, ['color']],
  ['Red -3 Blue +3', { wbShiftR: -3, wbShiftB: 3 }],
  ['-3 Red +3 Blue', { wbShiftR: -3, wbShiftB: 3 }],
  ['AWB -R2 +B5', { wbMode: 'auto', wbShiftR: -2, wbShiftB: 5 }],
  ['AutoWB: WR -3, WB +2', { wbMode: 'auto', wbShiftR: -3, wbShiftB: 2 }],
  ['WB Shift: 2,5\nHighlight: 2,5', { wbShiftR: 2, wbShiftB: 5, highlight: 2.5 }],
  ['WB: 5.600 K\nShadow: 2 1/2', { wbMode: 'kelvin', wbKelvin: 5600, shadow: 2.5 }],
  ['WB: Daylight (5500K)', { wbMode: 'daylight' }],
  ['WB: Kelvin', { wbMode: 'kelvin' }, ['wbKelvin']],
  ['WB: Fluorescent', { wbMode: 'fluorescent1' }, ['wbMode']],
  ['DR: Auto White Balance: Shade', { dynamicRange: 'auto', wbMode: 'shade' }],
  ['Highlight:\nContrast: +2\nShadow: +1', { shadow: 1 }],
  ['Highlight & Shadow: +3', { highlight: 3, shadow: 3 }],
  ['Color/Sharpness/NR: +1/0/-4', { color: 1, sharpness: 0, highIsoNR: -4 }],
  ['H0 S+1 SH-1', { highlight: 0, shadow: 1, sharpness: -1 }],
  ['Color Chrome FX: Weak', { colorChromeEffect: 'weak' }],
  ['Color Chrome: Strong\nColor Chrome FX: Weak', { colorChromeEffect: 'strong', colorChromeBlue: 'weak' }],
  ['Monochrome (+Y, +R, +G)\nColor: 0', { baseSim: 'monochrome', color: 0 }],
  ['Almost Velvia\nClassic Chrome\nColor +4', { baseSim: 'classicChrome', color: 4 }],
  ['Velvia 50\nAstia\nColor +4', { baseSim: 'astia', color: 4 }],
  ['D-Range Priority: Auto\nISO 400\n+1/3 EV', { dRangePriority: 'auto' }],
  ['Highlight: +3 (sometimes +1)', { highlight: 3 }],
  ['Highlight: +1 or +2', { highlight: 1 }, ['highlight']],
  ['Color: +1\nShadow: 0\nColor: +2', { color: 1, shadow: 0 }, ['color']],
  ['Highlight: t2\nShadow: ]\nGolor: +2', { highlight: 2, shadow: 1, color: 2 }, ['highlight', 'shadow', 'color']],
  ['Color: lots\nShadow: +2', { shadow: 2 }, ['color']],
  ['Shadow: +2\nClarity:\nFollow\n75\n4,679', { shadow: 2 }],
  ['Highlight\nShadow\nColor\n+1\n-2', { shadow: 1, color: -2 }, ['shadow', 'color']],
  [
    'WB: Auto, +2\nRed & -4 Blue Color Chrome\nEffect: Weak',
    { wbMode: 'auto', wbShiftR: 2, wbShiftB: -4, colorChromeEffect: 'weak' },
  ],
  [
    'Col. Chr. EffectOffHighlights1Shadows‑1ISO N.R.‑4',
    { colorChromeEffect: 'off', highlight: 1, shadow: -1, highIsoNR: -4 },
  ],
  ['📷 𝗙𝗶𝗹𝗺: 𝗔𝘀𝘁𝗶𝗮\n🔴 Red: +2\n#velvia', { baseSim: 'astia', wbShiftR: 2 }],
  ['{"baseSim":"acrosR","grainStrength":"weak"}', { baseSim: 'acrosR', grainStrength: 'weak' }],
  [
    'Sim: Acros +RWhite Balance: AutoD-Range Priority: Off',
    { baseSim: 'acrosR', wbMode: 'auto', dRangePriority: 'off' },
  ],
  ['Sim: Acros\nFilter: Red\nRed: +1', { baseSim: 'acrosR', wbShiftR: 1 }],
  ['Sim: Monochrome Color: 0', { baseSim: 'monochrome', color: 0 }],
  ['Grain\nEffect: Off | Red -3 Blue\n+3', { grainStrength: 'off', wbShiftR: -3, wbShiftB: 3 }],
  ['Astia (X-Trans III: Provia)\nColor +1', { baseSim: 'astia', color: 1 }, ['baseSim']],
  [
    'Grain\nWeak\nWB\nShade\n-1\nHighlight\n+2\nShadow',
    { grainStrength: 'weak', wbMode: 'shade', highlight: -1, shadow: 2 },
    ['highlight', 'shadow'],
  ],
  ['Saturation +2\nHue 0\nContrast +1\nSharpness -1', {}],
  ['Color: Red\nSize: Large', {}],
  ['Shadows +1\nThree days in the sun', { shadow: 1 }],
  ['Highlights -62\nShadows +41\nClarity +5', {}],
  ['I love the strong grain, and the color of 3 cars.', {}],
  ['<td class="a">Highlight</td><td>&minus;1</td><td>Shadow</td><td>&#8211;2</td>', { highlight: -1, shadow: -2 }],
  ['{"highlight":"\\u22121","shadow":"2"}', { highlight: -1, shadow: 2 }],
  ['Color: ~~+4~~ +2\nShadow: **1**', { color: 2, shadow: 1 }],
  ['Shadow: (-)1\nColor: ⁃2\n高光一1', { shadow: -1, color: -2, highlight: -1 }],
  ['Shadow ~1\nColor: _2\nClarity to 3', { shadow: 1, color: 2, clarity: 3 }, ['shadow', 'color']],
  ['Color ↓1\nClarity: 2 minus', { color: -1, clarity: -2 }, ['color', 'clarity']],
  ['Shadow: -\n1\nColor: +2', { shadow: -1, color: 2 }, ['shadow']],
  ['Highlight: minus one and a half\nShadow: +0,50', { highlight: -1.5, shadow: 0.5 }],
  ['1/250s ISO 640\ns -2 | c +4', { shadow: -2, color: 4 }],
  ['Sim: Red Acros\nWB: Auto (A)', { baseSim: 'acrosR', wbMode: 'autoAmbience' }, ['wbMode']],
  ['Sim: Standard Pro Neg\nWB: Fluorescent (Warm White)', { baseSim: 'proNegStd', wbMode: 'fluorescent2' }],
  ['Blue Color Chrome: Strong\nCC: S', { colorChromeBlue: 'strong', colorChromeEffect: 'strong' }],
  ['+2 Red & -4\nBlue Color Chrome: Weak', { wbShiftR: 2, wbShiftB: -4, colorChromeEffect: 'weak' }],
  ['Color Chrome FX 8lue: Weak', { colorChromeBlue: 'weak' }, ['colorChromeBlue']],
  ['Color: Very High\nShadow: +1', { color: 2, shadow: 1 }, ['color']],
  ['LCD Color: +2\nFace Detail: 2\nShadow: +1', { shadow: 1 }],
  ['Overall Sharpness: 2\nShadow: +1', { sharpness: 2, shadow: 1 }, ['sharpness']],
  ['DR30\nShadow: +1', { shadow: 1 }],
  ['Shadow: --1\nColor: +-2\nClarity: -3', { shadow: -1, color: -2, clarity: -3 }, ['shadow', 'color']],
  ['Shadow: 1O\nColor: -2l\nClarity: 3', { shadow: 1, color: -2, clarity: 3 }, ['shadow', 'color']],
  ['Highlight 1, Shadow 2 (both negative)\nColor 2', { highlight: 1, shadow: 2, color: 2 }, ['highlight', 'shadow']],
  ['Highlight: 1\nShadow: 2\n(both negative)', { highlight: 1, shadow: 2 }, ['highlight', 'shadow']],
  ['Grain: Weak\nColor: +1\nSize: L', { grainStrength: 'weak', color: 1, grainSize: 'large' }, ['grainSize']],
  ['Grain: Weak\nSize: Large', { grainStrength: 'weak', grainSize: 'large' }],
  ['In Lightroom: Clarity +4\nShadow +1', { clarity: 4, shadow: 1 }, ['clarity']],
  ['Lightroom edits:\nClarity +4\n\nShadow +1', { clarity: 4, shadow: 1 }, ['clarity']],
  ['Shadow +1\nColor +2\nEDIT: color is now +3', { shadow: 1, color: 2 }, ['color']],
  ['Shadow :- 1\nGrain :- Weak', { shadow: 1, grainStrength: 'weak' }, ['shadow']],
  ['Shadow:- 1\nColor:- -2', { shadow: 1, color: -2 }],
  ['Shadow:-1\nColor:+2', { shadow: -1, color: 2 }],
  ['Shadow-----1\nColor -- 3\nClarity--2', { shadow: 1, color: 3, clarity: -2 }, ['shadow', 'color']],
  ['Shadow: ±1\nColor: +/-2\nClarity: ±0', { shadow: 1, color: -2, clarity: 0 }, ['shadow', 'color']],
  ['Shift: Red 2, -Blue 4', { wbShiftR: 2, wbShiftB: -4 }, ['wbShiftB']],
  ['Shift: +2, -4 (blue, red)', { wbShiftR: 2, wbShiftB: -4 }, ['wbShiftR', 'wbShiftB']],
  ['Shadow: +1 or\n+2', { shadow: 1 }, ['shadow']],
  ['FX Blue: Strong (X-Trans IV),\nWeak (X-Trans V)', { colorChromeBlue: 'strong' }, ['colorChromeBlue']],
  ['Sim: Acros (orange)\nWB: Auto warm', { baseSim: 'acros', wbMode: 'auto' }, ['baseSim', 'wbMode']],
  ['Sim: Acros+R (or +G)', { baseSim: 'acrosR' }, ['baseSim']],
  ['[b]Highlight:[/b] -1 [b]Color:[/b] 3', { highlight: -1, color: 3 }],
  ['WB: Auto (2,5)', { wbMode: 'auto', wbShiftR: 2, wbShiftB: 5 }],
  ['Highlight, Shadow: -1, +2', { highlight: -1, shadow: 2 }],
  ['Highlights, shadows and color at +1', { highlight: 1, shadow: 1, color: 1 }],
];

for (const [text, stated, uncertain = []] of READINGS) {
  test(`reads ${JSON.stringify(text)}`, () => {
    const result = parseRecipeText(text);
    assert.deepEqual([settingsIn(result), result.uncertain], [stated, uncertain]);
  });
}

test('reads the title, the maker and the advice', () => {
  const { values } = parseRecipeText(
    'Summer Haze by Jo\nAstia\nISO: Auto, up to ISO 6400\nExposure: +1/3 to +1\nColor +1',
  );
  assert.deepEqual(
    [values.name, values.maker, values.isoAdvice, values.exposureAdvice],
    ['Summer Haze', 'Jo', 'Auto, up to ISO 6400', '+1/3 to +1'],
  );
});

test('reads advice that stands under its label, or after a longer one', () => {
  const { values } = parseRecipeText('1. Harbour\nAstia\nISO\nAuto up to ISO 1600\nEV suggestion: -1/3');
  assert.deepEqual([values.name, values.isoAdvice, values.exposureAdvice], ['Harbour', 'Auto up to ISO 1600', '-1/3']);
});

test('gives the words, the alternatives and the value before clamping', () => {
  const { values, clamped, evidence } = parseRecipeText('Clarity: 9\nFX Blue: Strong (X-Trans IV), Weak (X-Trans V)');
  assert.deepEqual([values.clarity, clamped, evidence.clarity], [5, ['clarity'], { text: 'Clarity: 9', original: 9 }]);
  assert.deepEqual(evidence.colorChromeBlue.alternatives, ['weak']);
  assert.match(evidence.colorChromeBlue.reason, /sensor/);
  assert.equal(evidence.colorChromeBlue.text, 'FX Blue: Strong (X-Trans IV), Weak (X-Trans V)');
  assert.equal(parseRecipeText('Color +1\nColour: +2').evidence.color.text, 'Colour: +2 … Color +1');
});

test('gives each recipe of a page its own title, advice and opening settings', () => {
  const text = 'Harbour\nEterna\nColor +2\nShadow +1\nISO 800\n\nMarket\nClarity +1\nVelvia\nColor -3\nShadow 0';
  assert.deepEqual(
    parseRecipeTexts(text).map(({ values }) => values),
    [
      { name: 'Harbour', baseSim: 'eterna', color: 2, shadow: 1, isoAdvice: '800' },
      { name: 'Market', clarity: 1, baseSim: 'velvia', color: -3, shadow: 0 },
    ],
  );
});

test('refuses a text past the limit, and input that is no text', () => {
  assert.throws(() => parseRecipeText('x'.repeat(MAX_TEXT_LENGTH + 1)), /larger than 5 MB/);
  assert.throws(() => parseRecipeText([{ text: 'x'.repeat(100001) }]), /100,000 characters/);
  assert.throws(() => parseRecipeText(null), /Give a string/);
});

const line = (text, left, top, rest) => ({ text, frame: { left, top, width: text.length * 10, height: 20 }, ...rest });

test('doubts a recognised number with no sign, unless the picture rules one out', () => {
  const { uncertain, evidence } = parseRecipeText([
    line('NR 4', 0, 0),
    line('Color 2', 0, 30, { signsChecked: true }),
    line('Shadow 0', 0, 60),
    line('Clarity -2', 0, 90, { doubtful: true }),
  ]);
  assert.deepEqual(uncertain, ['highIsoNR', 'clarity']);
  assert.deepEqual(evidence.highIsoNR.alternatives, [-4]);
  assert.deepEqual(parseRecipeText([{ text: 'NR 4' }]).uncertain, ['highIsoNR']);
});

test('gives the frame around a label and its value', () => {
  const { evidence } = parseRecipeText([line('-1', 200, 12, { page: 1 }), line('Shadow', 0, 10, { page: 1 })]);
  assert.deepEqual(evidence.shadow.frame, { left: 0, top: 10, width: 220, height: 22, page: 1 });
});

test('joins a label that wraps inside its tile, but not two rows of a table', () => {
  const tiles = [
    line('Color Chrome', 0, 0),
    line('Color', 200, 0),
    line('FX Blue', 0, 24),
    line('Weak', 0, 50),
    line('+2', 200, 50),
  ];
  assert.deepEqual(settingsIn(parseRecipeText(tiles)), { colorChromeBlue: 'weak', color: 2 });
  const table = [line('Color Chrome', 0, 0), line('Off', 200, 0), line('FX Blue', 0, 24), line('Weak', 200, 24)];
  assert.deepEqual(settingsIn(parseRecipeText(table)), { colorChromeEffect: 'off', colorChromeBlue: 'weak' });
});

test('reads overlapping screenshots as one recipe', () => {
  const page = (number, texts) => texts.map((text, row) => line(text, 0, row * 30, { page: number }));
  const results = parseRecipeTexts([
    ...page(0, ['Astia', 'Highlight -1', 'Shadow +1', 'Color +2']),
    ...page(1, ['Highlight -1', 'Shadow +1', 'Color +2', 'Clarity -3']),
  ]);
  assert.deepEqual(results.map(settingsIn), [{ baseSim: 'astia', highlight: -1, shadow: 1, color: 2, clarity: -3 }]);
  assert.deepEqual(results[0].uncertain, []);
});

test('restores a decimal point that the picture lost, with a doubt', () => {
  const { values, uncertain } = parseRecipeText([line('Shadow: -15', 0, 0)]);
  assert.deepEqual([values.shadow, uncertain], [-1.5, ['shadow']]);
});
