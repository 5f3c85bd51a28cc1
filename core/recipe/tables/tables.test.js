import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { SEEDED, anyRecipe } from '../../testing/arbitraries.js';
import { needsReference, referencePath } from '../../testing/reference.js';
import {
  RecipeInputError,
  completeRecipe,
  parseRecipeTexts,
  readRecipeFile,
  validateRecipe,
  writeRecipesCsv,
} from '../index.js';
import { settingsIn, statedBy } from '../text/testing/writing.js';
import { KEYS, SHAPES, SPELLINGS, toRecord, writeProfile } from './testing/shapes.js';

const bytesOf = (text) => new TextEncoder().encode(text);
const oneOf = (table) => fc.constantFrom(...Object.values(table));
const linkedRecipe = fc
  .tuple(anyRecipe, fc.nat())
  .map(([recipe, id]) => ({ ...recipe, sourceUrl: `https://example.com/r?id=${id}&v=1` }));
const PLAIN = completeRecipe({
  name: 'Plain',
  baseSim: 'acros',
  grainStrength: 'weak',
  clarity: 4,
  monoWC: 1,
  monoMG: 2,
});

for (const [shape, write] of Object.entries(SHAPES)) {
  test(`any collection reads back, with no flag, from ${shape}`, () => {
    const collections = fc.array(linkedRecipe, { minLength: 1, maxLength: 5 });
    const property = fc.property(collections, oneOf(KEYS), oneOf(SPELLINGS), (recipes, keys, spell) => {
      const text = write(recipes.map((recipe) => toRecord(recipe, keys, spell)));
      const found = parseRecipeTexts(text).map(({ values, uncertain, clamped, unread }) => [
        values.name,
        values.sourceUrl,
        statedBy(values),
        [...uncertain, ...clamped, ...unread],
        validateRecipe(completeRecipe(values)),
      ]);
      assert.deepEqual(
        found,
        recipes.map((recipe) => [recipe.name, recipe.sourceUrl, statedBy(recipe), [], {}]),
        text,
      );
    });
    fc.assert(property, { ...SEEDED, numRuns: 60 });
  });
}

test('any recipe reads back from a profile, without its stale values or the serial number', () => {
  const property = fc.property(anyRecipe, (recipe) => {
    const [reading, ...others] = parseRecipeTexts(writeProfile(recipe));
    assert.deepEqual(reading.values, { ...statedBy(recipe), name: recipe.name, exposureAdvice: '+1/3' });
    assert.deepEqual([others, reading.unread, reading.clamped], [[], [], []]);
    assert.deepEqual(reading.uncertain, statedBy(recipe).dynamicRange === 'auto' ? ['dynamicRange'] : []);
    assert.doesNotMatch(JSON.stringify(reading), /5935/);
  });
  fc.assert(property, SEEDED);
});

test('a profile leaves out what its body lacks, and a white balance that is as shot', () => {
  const [{ values, unread }] = parseRecipeTexts(writeProfile(PLAIN, { device: 'X-T3', WhiteBalance: 'INVALID' }));
  const absent = ['clarity', 'grainSize', 'colorChromeBlue', 'monoMG', 'wbMode', 'wbKelvin'];
  assert.deepEqual([absent.filter((id) => id in values), values.monoWC, unread], [[], 1, []]);
});

test('a profile from a script is read as far as it can be, and the rest is unread', () => {
  const changes = {
    FilmSimulation: 'NEGA',
    DynamicRange: '-auto',
    WhiteBalance: '6300K',
    HighlightTone: '+2',
    Clarity: 'as you like',
  };
  const [{ values, unread }] = parseRecipeTexts(
    `<!-- by a script -->\n${writeProfile({ ...PLAIN, name: 'Salt & Sea' }, changes)}`,
  );
  assert.deepEqual(
    [values.name, values.dynamicRange, values.wbKelvin, values.highlight],
    ['Salt & Sea', 'auto', 6300, 2],
  );
  assert.deepEqual(unread, ['FilmSimulation: NEGA', 'Clarity: as you like']);
});

test('reads real profiles, and names one with no label after its file', needsReference, async () => {
  const folder = referencePath('collections/profiles');
  const files = readdirSync(folder).sort();
  const readings = await Promise.all(files.map((name) => readRecipeFile(readFileSync(`${folder}/${name}`), name)));
  assert.deepEqual(
    readings.map(([{ values, guessed, unread }]) => [values.name, values.baseSim, ...guessed, ...unread]),
    [
      ['20250112_0060', 'classicChrome', 'name'],
      ['DSCF2911', 'eterna', 'name'],
      ['Day', 'acrosR'],
      ['Expired Eterna', 'eterna'],
      ['Monochrome Kodachrome', 'acrosR'],
    ],
  );
});

test('no serial number is kept from any format', () => {
  for (const text of [
    '{"FilmMode":"Astia","HighlightTone":1,"InternalSerialNumber":"5935"}',
    'Film,Highlight,Camera serial\nAstia,1,5935',
    '<SerialNumber>5935</SerialNumber>\n<FilmSimulation>Astia</FilmSimulation>',
    writeProfile(PLAIN).replace(/^[^]*<SerialNumber>/, '<SerialNumber>'),
    'Astia\nHighlight: +1\nSerial Number: 5935',
  ]) {
    const readings = parseRecipeTexts(text);
    assert.equal(readings.length, 1, text);
    assert.doesNotMatch(JSON.stringify(readings), /5935/, text);
  }
});

test('a cell that may be a missing setting is unread, and any other is kept in the notes', () => {
  const [reading] = parseRecipeTexts(
    'Name,Film,Highlight,Shadow,Punch,Sensor,Notes,Tags,ISO min,ISO max,Rating\nQuay,Astia,#NAME?,1,+2,X-Trans IV,At dusk,"sea, fog",160,3200,5',
  );
  assert.deepEqual(reading.unread, ['Highlight: #NAME?', 'Punch: +2']);
  assert.deepEqual(reading.values, {
    name: 'Quay',
    baseSim: 'astia',
    shadow: 1,
    isoAdvice: '160 to 3200',
    notes: 'At dusk\nSensor: X-Trans IV\nRating: 5',
    tags: ['sea', 'fog'],
  });
  assert.match(reading.source, /^Name: Quay\nFilm: Astia\n/);
});

test('a row with a cell too many is doubted whole, and a total is no recipe', () => {
  const readings = parseRecipeTexts('Film,Grain,Highlight,Shadow\nVelvia,Weak,1,1\nAstia,Weak, Small,0,2\nTotal,,1,3');
  assert.deepEqual(
    readings.map(({ uncertain }) => uncertain),
    [[], ['baseSim', 'grainStrength', 'shadow']],
  );
});

test('a temperature beside an unknown white balance is not taken on trust', () => {
  const [{ uncertain }] = parseRecipeTexts('Film,White Balance,Kelvin\nAstia,Candle,10000');
  assert.deepEqual(uncertain, ['wbMode']);
});

test('a setting that the page gives for all of a table’s recipes is theirs to look at', () => {
  const readings = parseRecipeTexts(
    'All use these:\nClarity: -2\n\n| Film | Color |\n|---|---|\n| Astia | 1 |\n| Velvia | 2 |',
  );
  assert.deepEqual(
    readings.map(({ unread }) => unread),
    [['Clarity: -2'], ['Clarity: -2']],
  );
});

test('a header alone is no recipe', () => {
  assert.deepEqual(parseRecipeTexts('Name,Film Simulation,White Balance,Kelvin,Highlight\n'), []);
});

const NAMES = ['Grüße aus Köln', 'Café à l’été'];
const SHEET = `Name;Film;Highlight\r\n${NAMES[0]};Astia;-1,5\r\n${NAMES[1]};Velvia;0,5\r\n`;
const SAVED = {
  'UTF-8 with a byte-order mark': bytesOf(`\ufeff${SHEET}`),
  'UTF-16': Buffer.from(`\ufeff${SHEET}`, 'utf16le'),
  'big-endian UTF-16': Buffer.from(`\ufeff${SHEET}`, 'utf16le').swap16(),
  'Excel’s separator line': bytesOf(`sep=;\r\n${SHEET}`),
};

for (const [how, bytes] of Object.entries(SAVED)) {
  test(`reads a sheet saved with ${how}`, async () => {
    const readings = await readRecipeFile(bytes, 'mine.csv');
    assert.deepEqual(
      readings.map(({ values }) => [values.name, values.highlight]),
      [
        [NAMES[0], -1.5],
        [NAMES[1], 0.5],
      ],
    );
  });
}

test('a sheet in a code page is refused with how to save it, and no letter is guessed', async () => {
  await assert.rejects(readRecipeFile(Buffer.from(SHEET, 'latin1'), 'mine.csv'), /CSV UTF-8/);
});

test('a damaged file is refused with its cause', async () => {
  const refusals = [
    ['PK\x03\x04abc', /Save it as CSV/],
    ['%PDF-1.7', /PDF/],
    ['\x01\x02\x03\x04\x05\x06\x07', /not UTF-8 text/],
    ['Name,Film,Color\nA,Astia,1\n"B,Velvia,2\nC,Provia,3', /Row 3 .* quotation mark/],
    ['[{"film":"Astia","color":1},{"film":"Velvia","color":2},{"film":"Pro', /ends in the middle/],
    [writeProfile(PLAIN).slice(0, 600), /ends before its last setting/],
    [
      `a_a: &a [x, x]\n${[...'bcdefghijklmnopqrstu'].map((key, at) => `${key}_a: &${key} [*${'abcdefghijklmnopqrst'[at]}, *${'abcdefghijklmnopqrst'[at]}]`).join('\n')}`,
      /repeated too deeply/,
    ],
  ];
  for (const [text, cause] of refusals) await assert.rejects(readRecipeFile(bytesOf(text), 'file'), cause);
});

test('a file with pieces cut out or put in gives valid recipes, or a refusal', () => {
  const texts = fc.tuple(fc.array(linkedRecipe, { minLength: 1, maxLength: 2 }), oneOf(KEYS), oneOf(SHAPES));
  const edits = fc.array(
    fc.tuple(fc.nat(), fc.nat(30), fc.string({ unit: fc.constantFrom(...'"\',;:{}[]()<>/\n\t |#-=&x1') })),
    { maxLength: 4 },
  );
  const property = fc.property(texts, edits, ([recipes, keys, write], changes) => {
    const whole = write(recipes.map((recipe) => toRecord(recipe, keys, SPELLINGS.menu)));
    const text = changes.reduce(
      (all, [at, cut, put]) => all.slice(0, at % all.length) + put + all.slice((at % all.length) + cut),
      whole,
    );
    try {
      for (const { values } of parseRecipeTexts(text))
        assert.deepEqual(validateRecipe({ ...values, ...completeRecipe({ name: 'File', ...values }) }), {});
    } catch (error) {
      if (!(error instanceof RecipeInputError)) throw error;
    }
  });
  fc.assert(property, { ...SEEDED, numRuns: 500 });
});

const awkward = (maxLength, ...more) =>
  fc
    .array(fc.constantFrom(...`=+-@'",;#|é夏x`, 'SUM(A1)', 'Velvia', ' Color +2', ...more), { minLength: 1, maxLength })
    .map((parts) => parts.join('').trim())
    .filter((text) => text !== '' && text !== '-');
const ownRecipe = fc
  .tuple(
    linkedRecipe,
    fc.record({
      name: awkward(4),
      maker: awkward(4),
      isoAdvice: awkward(4),
      exposureAdvice: awkward(4),
      notes: awkward(12, '\n', '\t'),
    }),
    fc.uniqueArray(awkward(2), { minLength: 1, maxLength: 3 }),
  )
  .map(([recipe, words, tags]) => ({ ...recipe, ...words, tags }));

test('exported recipes import back equal, and no cell can run as a formula', async () => {
  const property = fc.asyncProperty(fc.array(ownRecipe, { minLength: 1, maxLength: 3 }), async (recipes) => {
    const csv = writeRecipesCsv(recipes);
    const readings = await readRecipeFile(bytesOf(csv), 'mine.csv');
    const expected = recipes.map(({ name, maker, isoAdvice, exposureAdvice, notes, sourceUrl, tags, ...settings }) => ({
      ...{ name, maker, isoAdvice, exposureAdvice, notes, sourceUrl, tags },
      ...statedBy(settings),
    }));
    assert.deepEqual(
      readings.map(({ values }) => values),
      expected,
      csv,
    );
    assert.deepEqual(
      readings.flatMap(({ uncertain, unread, guessed }) => [...uncertain, ...unread, ...guessed]),
      [],
    );
    const runs = (cell) => /^\s*[=+@-]/.test(cell) && !/^-\d(\.5)?$/.test(cell);
    for (const delimiter of ',;') assert.deepEqual(Papa.parse(csv, { delimiter }).data.flat().filter(runs), []);
  });
  await fc.assert(property, SEEDED);
  assert.deepEqual(settingsIn(parseRecipeTexts(writeRecipesCsv([PLAIN]))[0]), statedBy(PLAIN));
});

test('a note that states a setting with no column is unread, and stays a note', () => {
  const notes = ['grain large', 'Clarity -2 indoors', 'Strong sun suits it', 'Was Shadow +2'];
  const rows = notes.map((note, index) => `Recipe ${index},Astia,Weak,-1,+1,${note}`);
  const readings = parseRecipeTexts(['Name,Simulation,Grain,Highlight,Shadow,Notes', ...rows].join('\n'));
  assert.deepEqual(
    readings.map(({ values }) => values.notes),
    notes,
  );
  assert.deepEqual(
    readings.map(({ unread }) => unread.length),
    [1, 1, 0, 0],
  );
});
