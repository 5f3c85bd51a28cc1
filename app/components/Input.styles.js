import { TARGET, colors, fontFamilies, radius, space } from '../theme';

// Plain style objects: Tamagui's own input drops React Native's keyboard props on the web.
export const input = {
  minHeight: TARGET + 2,
  minWidth: 0,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderRadius: radius.control,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.surface,
  color: colors.text,
  fontFamily: fontFamilies.body,
  fontSize: 16,
};
export const tall = { minHeight: 132, paddingVertical: space.md, textAlignVertical: 'top' };
export const invalid = { borderColor: colors.danger };
export const locked = { color: colors.caption };
export const figure = { width: 76, paddingHorizontal: 0, textAlign: 'center', fontVariant: ['tabular-nums'] };
export const search = { paddingLeft: 40, paddingRight: TARGET, borderRadius: radius.pill };
