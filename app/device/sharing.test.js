import { shareAsync } from 'expo-sharing';
import { shareFile } from './sharing';

const mockFiles = new Set();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.name = this.uri.split('/').at(-1);
      this.parentDirectory = { create() {} };
    }
    async copy(target) {
      mockFiles.add(target.uri);
    }
  },
}));

test('a file goes out under the name that it was given, since share sheets show the one on disk', async () => {
  await shareFile({ uri: 'file:///tmp/ReactNative/5F1C.jpg', name: 'harbour.jpg' });
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri.split('/').at(-1), mockFiles.has(uri), options.mimeType]).toEqual(['harbour.jpg', true, 'image/jpeg']);
});

test('one that has its name already is not copied', async () => {
  await shareFile({ uri: 'file:///cache/scratch/1/recipes.csv', name: 'recipes.csv' });
  expect(shareAsync.mock.lastCall).toMatchObject(['file:///cache/scratch/1/recipes.csv', { mimeType: 'text/csv' }]);
});
