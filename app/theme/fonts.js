import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Platform } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold };

// The web draws its first screen before the font files arrive.
const family = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fontFamilies = { body: family('Inter_400Regular'), strong: family('Inter_600SemiBold') };

// A little over the mean width of a letter of Inter SemiBold, as a share of its size.
const LETTER_WIDTH = 0.62;
// Chinese and Japanese break between any two characters.
const WORD_BREAK = /[\s\u3040-\u30ff\u3400-\u9fff-]/;
const SMALLEST_TYPE = 8;

/** The type size, at most `largest`, at which no word of `text` has to break in a box of `width`. */
export function fitFontSize(text, width, largest) {
  const longestWord = Math.max(1, ...text.split(WORD_BREAK).map((word) => word.length));
  return Math.floor(Math.max(SMALLEST_TYPE, Math.min(largest, width / (longestWord * LETTER_WIDTH))));
}
