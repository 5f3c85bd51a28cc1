import AsyncStorage from '@react-native-async-storage/async-storage';
import { files } from '../testing/memoryFiles';
import { loadCollections } from './collection';
import { usePhotos } from './photos';
import { saveRecipe, useRecipes } from './recipes';

const PICTURE = { uri: 'file:///cache/picture.jpg', width: 3, height: 2 };
const names = () => useRecipes.all().map(({ name }) => name);
let first;

beforeEach(async () => {
  files.clear();
  await AsyncStorage.clear();
  await loadCollections();
  first = await saveRecipe({ name: 'First' }, { photos: [PICTURE] });
  await saveRecipe({ name: 'Second' });
});

test('a truncated record is kept aside and reported, and the others stay', async () => {
  const cut = (await AsyncStorage.getItem(`record:recipe:${first.id}`)).slice(0, 50);
  await AsyncStorage.setItem(`record:recipe:${first.id}`, cut);
  await useRecipes.load();
  expect(names()).toEqual(['Second']);
  expect(useRecipes.getState().problems).toEqual([{ id: first.id, fault: 'aside' }]);
  expect(await AsyncStorage.getItem(`damaged:recipe:${first.id}`)).toBe(cut);
});

test('a record that fails to read is reported, cannot be overwritten, and returns with the next read', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big'));
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big'));
  await useRecipes.load();
  expect(names()).toEqual(['Second']);
  expect(useRecipes.getState().problems).toEqual([{ id: first.id, fault: 'unread' }]);
  await expect(useRecipes.save({ ...first, name: 'Other' })).rejects.toThrow('could not be read');
  await useRecipes.load();
  expect(names()).toEqual(['First', 'Second']);
});

test('a save after storage failed to open erases nothing', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('Database is locked'));
  await useRecipes.load();
  expect(useRecipes.getState().status).toBe('failed');
  await saveRecipe({ name: 'Third' });
  expect(names()).toEqual(['First', 'Second', 'Third']);
});

test('a record from a later release is left as it is', async () => {
  const later = JSON.stringify({ format: 2, data: { id: first.id } });
  await AsyncStorage.setItem(`record:recipe:${first.id}`, later);
  await useRecipes.load();
  await expect(useRecipes.save(first)).rejects.toThrow('Not saved');
  expect(await AsyncStorage.getItem(`record:recipe:${first.id}`)).toBe(later);
});

test('a full disk rejects with its cause, and leaves the recipe and its photo as they were', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full (code 13 SQLITE_FULL)'));
  await expect(saveRecipe({ name: 'Renamed' }, { id: first.id, photos: [] })).rejects.toThrow('storage is full');
  await loadCollections();
  expect(useRecipes.get(first.id)).toEqual(first);
  expect(files.has(usePhotos.get(first.photoIds[0]).localUri)).toBe(true);
});
