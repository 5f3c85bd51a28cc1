// Opens the samples that this release wrote, with the app's own collections. Every later release must still pass this.
import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fileOf } from '../../core/archive/testing/library';
import { database } from '../data/records';
import { files } from '../testing/memoryFiles';
import { resetApp } from '../testing/renderApp';
import { previewImport } from './archive';
import { loadCollections } from './collection';

const sample = (path) => readFileSync(`samples/${path}`);
const STORED = Object.entries(JSON.parse(sample('device-v1/records.json')));
const recordAt = (key) => {
  const [, kind, id] = key.split(':');
  return database.collections[kind].get(id);
};

beforeEach(resetApp);

test('every version 1 record opens', async () => {
  await AsyncStorage.multiSet(STORED.map(([key, value]) => [key, JSON.stringify(value)]));
  await loadCollections();
  for (const [key, { data }] of STORED) expect(recordAt(key)).toMatchObject(data);
});

test('the version 1 archive imports whole, with its files', async () => {
  const { summary, run } = await previewImport(fileOf(sample('archive-v1.zip')));
  expect([summary.duplicates, summary.leftOut, files.size]).toEqual([0, [], 0]);
  await run();
  const exported = STORED.filter(([key]) => key.includes(':sample-'));
  for (const [key, { data }] of exported) expect(recordAt(key)).toMatchObject(data);
  expect([exported.length, files.size]).toEqual([7, 3]);
  for (const [path, bytes] of files) expect([...bytes]).toEqual([...sample(`device-v1/${path}`)]);
});
