import { Text, styled } from '@tamagui/core';
import { colors } from '../theme';

// A line height without a unit is a ratio in Tamagui.
export const Body = styled(Text, {
  fontFamily: 'body',
  fontSize: 15,
  lineHeight: 1.4,
  color: colors.text,
  flexShrink: 1,
  textAlign: 'left',
  variants: {
    tone: {
      quiet: { color: colors.caption },
      accent: { color: colors.accent },
      danger: { color: colors.danger },
      success: { color: colors.success },
    },
    figures: { true: { fontVariant: ['tabular-nums'] } },
  },
});

export const Strong = styled(Body, { fontFamily: 'strong' });
export const Caption = styled(Body, { fontSize: 13, color: colors.caption });
export const Heading = styled(Strong, { role: 'heading', 'aria-level': 2, fontSize: 18, lineHeight: 1.3 });
export const Title = styled(Strong, {
  role: 'heading',
  'aria-level': 1,
  fontSize: 26,
  lineHeight: 1.2,
  letterSpacing: -0.4,
});
