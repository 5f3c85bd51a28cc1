import { button } from './testing/camera.js';
import { expect, storedRecipe, test } from './testing/index.js';
import { cards, seedMine, shooterLibrary } from './testing/library.js';

const NAMES = [
  'Kodachrome 64 Summer Holiday Overexposed',
  'Monochrome',
  'Schwarzweißlandschaftsfotografie',
  'Monochromatic Documentary Push-Process',
  'WARM MEMORIAM MAMMOTH',
  'Портретная плёнка',
  'Tri-X',
];
const SETTINGS = [
  { baseSim: 'monochromeYe', wbMode: 'incandescent' },
  { baseSim: 'monochrome', wbMode: 'fluorescent2' },
  { baseSim: 'eternaBleachBypass', wbMode: 'underwater' },
  { baseSim: 'nostalgicNeg', wbMode: 'autoAmbience' },
];
const { photo } = shooterLibrary(2);
const recipe = NAMES.flatMap((name, index) =>
  [[], ['p0']].map((photoIds, kind) =>
    storedRecipe({ id: `r${index}-${kind}`, name, photoIds, ...SETTINGS[index % 4] }),
  ),
);
const idsOf = (kind) => NAMES.map((_, index) => `r${index}-${kind}`);
const palette = [0, 1].map((kind) => ({
  id: `p${kind}`,
  name: NAMES[2 + kind],
  slots: idsOf(kind),
  updatedAt: '2027-01-01',
}));

/** The words in view that run over two lines. */
const brokenWords = (page) =>
  page.evaluate(() => {
    const broken = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (const { 0: word, index } of node.data.matchAll(/\p{L}+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1) broken.push(word);
      }
    }
    return broken;
  });

async function expectWholeWords(page, landmark) {
  await expect(landmark).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(() => brokenWords(page)).toEqual([]);
}

test.use({ viewport: { width: 320, height: 568 } });

test('at 320 points no word breaks, in any layout, page, comparison or palette', async ({ page }) => {
  await seedMine(page, { recipe, photo, palette });
  await page.goto('/');
  for (const name of ['Large cards', 'Grid', 'List']) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('radio', { name })).toBeChecked();
    await expectWholeWords(page, cards(page).first());
  }
  for (const id of ['r0-0', 'r2-1']) {
    await page.goto(`/recipe/${id}`);
    await button(page, 'Settings').click();
    await expectWholeWords(page, button(page, 'Compare all'));
  }
  for (const kind of [0, 1]) {
    await page.goto(`/compare?ids=${idsOf(kind).slice(0, 4)}`);
    await expectWholeWords(page, cards(page).last());
    await expect(cards(page).last()).toBeInViewport({ ratio: 0.99 });
    await page.goto(`/palette/p${kind}`);
    await expectWholeWords(page, button(page, /^C7/));
  }
  await page.goto('/palettes');
  await expectWholeWords(page, page.getByText('Tri-X').first());
});
