import { createFont, createTamagui } from '@tamagui/core';
import { fontFamilies } from './fonts';
import { colors, radius, space } from './tokens';

const font = (family) => createFont({ family, size: { true: 15 } });

export const tamaguiConfig = createTamagui({
  tokens: { space, radius, size: {}, color: {}, zIndex: {} },
  themes: { dark: { background: colors.ground, color: colors.text } },
  fonts: { body: font(fontFamilies.body), strong: font(fontFamilies.strong) },
  settings: { defaultFont: 'body', styleCompat: 'react-native', defaultPosition: 'relative', disableSSR: true },
});
