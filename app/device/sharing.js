import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Whether sharing opens the system's sheet. Without one, a file is downloaded and text is only copied. */
export const HAS_SHARE_SHEET = true;

const TYPES = {
  jpg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const shareFile = ({ uri, name }) => shareAsync(uri, TYPES[name.split('.').at(-1)]);

// expo-sharing takes only files.
export const shareText = (message) => Share.share({ message });
