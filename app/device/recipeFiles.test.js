import { Buffer } from 'node:buffer';
import { readRecipeFile } from '../../core/recipe';

// Expo's TextDecoder, which this test runs with, reads only UTF-8.
test.each([
  ['UTF-8', Buffer.from('Name;Film;Farbe\nGrüße aus Köln;Astia;2\nSüd;Velvia;1')],
  ['UTF-16', Buffer.from('\ufeffName;Film;Farbe\nGrüße aus Köln;Astia;2\nSüd;Velvia;1', 'utf16le')],
])('a phone reads a spreadsheet in %s', async (_, bytes) => {
  const readings = await readRecipeFile(new Uint8Array(bytes), 'mine.csv');
  expect(readings.map(({ values }) => values.name)).toEqual(['Grüße aus Köln', 'Süd']);
});
