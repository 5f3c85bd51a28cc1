// What other apps share to this one.
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import { copyToScratch } from './scratchFiles.js';

/** expo-sharing opens the app with this link, which names no page. */
export const isShareLink = (url) => /^[\w+.-]+:\/+expo-sharing$/.test(url ?? '');

// Android calls a shared CSV file text too, and gives its address in place of words.
const isFile = ({ value, shareType }) => /^content:\/\/\S+$/.test(value) || !['text', 'url'].includes(shareType);

async function takeShared(newId) {
  // The resolved payloads would fetch a shared link.
  const payloads = getSharedPayloads();
  const arrival = { files: [], problems: [] };
  for (const [at, { value }] of payloads.filter(isFile).entries()) {
    await copyToScratch(newId(), value).then(
      (file) => arrival.files.push(file),
      () => arrival.problems.push({ name: `File ${at + 1}`, message: 'The other app did not hand it over.' }),
    );
  }
  // This deletes the system's copies, so it comes after ours are made.
  clearSharedPayloads();
  const words = payloads.filter((payload) => !isFile(payload));
  const link = words.length > 1 ? words.find(({ shareType }) => shareType === 'url') : undefined;
  const text = words.flatMap((payload) => (payload === link ? [] : payload.value)).join('\n');
  return { ...arrival, text, link: link?.value };
}

/** Calls `onArrival({ text, link, files, problems })` for the share that opened the app, and for each later one. */
export function watchIncoming({ onArrival, newId }) {
  const take = (url) => isShareLink(url) && takeShared(newId).then(onArrival);
  Linking.getInitialURL().then(take);
  const subscription = Linking.addEventListener('url', ({ url }) => take(url));
  return () => subscription.remove();
}
