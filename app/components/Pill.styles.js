import { styled } from '@tamagui/core';
import { TARGET, colors, radius, space } from '../theme';
import { Row } from './Layout.styles';
import { tappable } from './Tap';

// The outline is slimmer than the target around it.
export const Target = tappable({ minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' });

export const Outline = styled(Row, {
  minHeight: 36,
  justifyContent: 'center',
  gap: 6,
  paddingHorizontal: space.md,
  borderRadius: radius.pill,
  borderWidth: 1,
  borderColor: colors.hairline,
  variants: { on: { true: { borderColor: colors.accent, backgroundColor: colors.accentWash } } },
});
