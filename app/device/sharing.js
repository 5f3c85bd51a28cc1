import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Whether sharing opens the system's sheet. Without one, a file is downloaded and text is only copied. */
export const HAS_SHARE_SHEET = true;

const TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

// A share sheet shows the name that the file has on disk.
async function withName(uri, name) {
  const file = new File(uri);
  if (file.name === name) return uri;
  const copy = new File(Paths.cache, 'scratch', 'shared', name);
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  await file.copy(copy, { overwrite: true });
  return copy.uri;
}

export const shareFile = async ({ uri, name }) => shareAsync(await withName(uri, name), TYPES[name.split('.').at(-1)]);

// expo-sharing takes only files.
export const shareText = (message) => Share.share({ message });
