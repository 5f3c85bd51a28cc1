import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRecipeTexts, readRecipeFile } from './index.js';
import { HARD_CASES } from './text/testing/cases.js';
import { settingsIn } from './text/testing/writing.js';

const bytesOf = (text) => new TextEncoder().encode(text);

for (const { kind, text, expect } of HARD_CASES) {
  test(`avoids the misreading: ${kind}`, async () => {
    const readings = parseRecipeTexts(text);
    assert.deepEqual(
      readings.map(settingsIn),
      expect.map((values) => settingsIn({ values })),
    );
    expect.forEach((values, index) => {
      for (const [field, value] of Object.entries(values))
        assert.deepEqual(readings[index].values[field] ?? null, value);
      assert.deepEqual(readings[index].unread, []);
    });
    assert.deepEqual(await readRecipeFile(bytesOf(text)), readings);
  });
}
