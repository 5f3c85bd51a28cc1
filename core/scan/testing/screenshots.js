import { chromium } from '@playwright/test';
import { PHONE, launchOptions } from '../../../e2e/testing/browser.js';
import { FONTS, PHOTOS } from './cards.js';
import { wordCard } from './cardText.js';
import { seededChoices, seededRecipe } from './seeded.js';
import { LAYOUTS, SHADOWS, THEMES, heading, phonePage, prose, sideBySide } from './webPages.js';

// Phones' screens are mostly set in a face like Inter.
const PAGE_FONTS = [...FONTS, 'Inter', 'Inter', 'Inter'];

/** A browser that turns HTML into a phone's JPEG screenshot, 1170 pixels wide. */
export async function startScreenshots() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 3 });
  return {
    async take(html) {
      await page.setContent(html);
      await page.evaluate('document.fonts.ready.then(() => true)');
      return page.screenshot({ type: 'jpeg', quality: 80, fullPage: true });
    },
    close: () => browser.close(),
  };
}

const titleFrom = (pick) =>
  `${pick(['Harbour', 'Late', 'Paper', 'Northern'])} ${pick(['Evening', 'Summer', 'Streets', 'Rain'])}`;

/** Half of all authors give the shift on the line of the white balance, which is the line that wraps. */
function wordRecipe(seed, choices) {
  const { rows, expect } = wordCard(seededRecipe(seed), choices);
  const shift = rows.findIndex(([label]) => label.endsWith('Shift'));
  if (choices.pick([true, false])) rows[shift - 1][1] += `, ${rows.splice(shift, 1)[0][1]}`;
  return { title: titleFrom(choices.pick), rows, expect };
}

function plainDesign({ pick, between }) {
  return {
    font: pick(PAGE_FONTS),
    theme: pick(Object.keys(THEMES)),
    size: Math.round(between(13, 18)),
    leading: between(1.2, 1.7),
    spacing: pick([0, 0, 4, 8]),
    align: pick(['left', 'left', 'left', 'center']),
    width: between(50, 80),
    gap: Math.round(between(10, 24)),
    separator: pick([' · ', ' | ', '; ', ', ']),
    valueAlign: pick(['left', 'right']),
    cellAlign: pick(['top', 'middle']),
    across: pick([2, 2, 3]),
    isValueFirst: pick([false, false, true]),
    isBoxed: pick([false, true]),
  };
}

const single = (layout, { title, rows, expect }, design) => ({
  html: phonePage(heading(title) + LAYOUTS[layout](rows, design), design),
  expect: [expect],
  design: { layout, ...design },
});

/** Seeded pages of each kind, as `{ html, expect, design }`. `expect` has the values of each recipe on the page. */
export const PAGE_KINDS = {
  wrapped(seed) {
    const choices = seededChoices(seed);
    const layout = choices.pick([...Object.keys(LAYOUTS), 'tiles', 'twoColumns']);
    return single(layout, wordRecipe(seed, choices), plainDesign(choices));
  },

  sideBySide(seed) {
    const choices = seededChoices(seed);
    const design = { ...plainDesign(choices), width: 100, size: Math.round(choices.between(10, 13)) };
    const layout = choices.pick(['list', 'list', 'table']);
    const recipes = [seed, -seed].map((each) => wordRecipe(each, choices));
    const columns = recipes.map(({ title, rows }) => heading(title) + LAYOUTS[layout](rows, design));
    const html = phonePage(sideBySide(columns, design.gap + 6), design);
    return { html, expect: recipes.map(({ expect }) => expect), design: { layout, ...design } };
  },

  amongProse(seed) {
    const choices = seededChoices(seed);
    const { title, rows, expect } = wordRecipe(seed, choices);
    const design = { font: choices.pick(PAGE_FONTS), size: 14, leading: 1.3, top: 0 };
    const html = phonePage(heading(title) + prose(7) + LAYOUTS.list(rows, {}) + prose(8), design);
    return { html, expect: [expect], design };
  },

  overPhoto(seed) {
    const choices = seededChoices(seed);
    const { pick, between } = choices;
    const shadow = pick([...Object.keys(SHADOWS), 'soft']);
    const design = {
      font: pick(PAGE_FONTS),
      photo: pick(PHOTOS),
      shadow,
      // White with no shadow is only ever set on a darkened photograph.
      dimming: shadow === 'none' ? between(0.2, 0.4) : pick([0, 0, 0, 0.15]),
      size: Math.round(between(14, 19)),
      weight: pick([400, 400, 700]),
      leading: between(1.35, 1.8),
      align: pick(['left', 'left', 'center']),
      top: between(60, 220),
    };
    return single('list', wordRecipe(seed, choices), design);
  },
};
