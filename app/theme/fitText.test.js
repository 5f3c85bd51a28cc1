import { fitText } from './fitText';

const PRINT = { width: 62, largest: 11, smallest: 9, lines: 2 };

test('type shrinks until the longest word, and then the whole text, fits', () => {
  expect(fitText('Deep Pines', PRINT)).toEqual({ fontSize: 11, numberOfLines: 2 });
  expect(fitText('Kodachrome', PRINT)).toEqual({ fontSize: 9, numberOfLines: 2 });
  const card = { width: 100, largest: 16, smallest: 10, lines: 3 };
  expect(fitText('Gold on a wet day in the old port at dusk', card).fontSize).toBeLessThan(16);
});

test('a word that cannot fit ends in an ellipsis on one line, and text with no spaces wraps where its script allows', () => {
  expect(fitText('Schwarzweißfotografie', PRINT).numberOfLines).toBe(1);
  expect(fitText('東京の夜景と雨の街角', PRINT)).toEqual({ fontSize: 11, numberOfLines: 2 });
  expect(fitText('', PRINT)).toEqual({ fontSize: 11, numberOfLines: 2 });
});
