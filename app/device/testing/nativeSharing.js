// The receiving side of expo-sharing, after SimpleShareIntentDataParser.kt and ShareIntoViewController.swift.
import { Platform } from 'react-native';
import { disk } from './nativeFileSystem';

const APP_GROUP = 'file:///group/Library/Caches/expo-sharing';
let payloads = [];

function androidPayloads(files) {
  // A single text/plain share is read from EXTRA_TEXT, which a file leaves empty.
  if (files.length === 1 && files[0].mimeType === 'text/plain') return [];
  return files.map(({ mimeType }, at) => ({
    value: `content://media/external/${at}`,
    shareType: /^(?:image|text)(?=\/)/.exec(mimeType)?.[0] ?? 'file',
    mimeType,
  }));
}

const iosPayloads = (files) =>
  files.map(({ name, mimeType }, at) => ({
    value: `${APP_GROUP}/${at}/${name}`,
    shareType: mimeType.startsWith('image/') ? 'image' : 'file',
    mimeType,
  }));

/** Another app shares `text`, or `files` of `{ name, mimeType, bytes }`. */
export function shareToApp({ text, files = [] }) {
  payloads = (Platform.OS === 'ios' ? iosPayloads : androidPayloads)(files);
  payloads.forEach(({ value }, at) => disk.set(value, files[at].bytes));
  if (text) payloads.push({ value: text, shareType: /^https?:\S+$/.test(text) ? 'url' : 'text' });
}

export const nativeSharing = {
  getSharedPayloads: () => payloads,
  clearSharedPayloads() {
    payloads = [];
    for (const uri of disk.keys()) if (uri.startsWith(APP_GROUP)) disk.delete(uri);
  },
};
