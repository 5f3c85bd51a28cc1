import { Platform } from 'react-native';
import { storage } from './storage';

const onAndroid = Platform.OS === 'android' ? test : test.skip;

onAndroid('a record that Android could not read back is refused, and the old one stays', async () => {
  await storage.write([['draft:1', 'short']]);
  await expect(storage.write([['draft:1', '桜'.repeat(700_000)]])).rejects.toThrow(/too large/);
  expect(await storage.read(['draft:1'])).toEqual([['draft:1', 'short']]);
});

test('a large record within the limit is stored', async () => {
  const text = 'x'.repeat(1_500_000);
  await storage.write([['draft:2', text]]);
  expect((await storage.read(['draft:2']))[0][1]).toHaveLength(text.length);
});
