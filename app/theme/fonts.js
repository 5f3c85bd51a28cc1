import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Platform } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold };

// The web draws its first screen before the font files arrive.
const family = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const fontFamilies = { body: family('Inter_400Regular'), strong: family('Inter_600SemiBold') };
