import { View, styled } from '@tamagui/core';
import { colors, radius, space } from '../theme';
import { Body, Strong } from './Type.styles';

export const paper = {
  width: '100%',
  maxWidth: 400,
  alignSelf: 'center',
  gap: space.md,
  padding: space.lg,
  backgroundColor: colors.paper,
};

export const WINDOW_RATIO = 3 / 2;
export const Window = styled(View, {
  aspectRatio: WINDOW_RATIO,
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  borderRadius: radius.print,
  backgroundColor: colors.ink,
});

export const Name = styled(Strong, { lineHeight: 1.25, color: colors.ink });
export const Print = styled(Body, { fontSize: 11, color: colors.ink });
export const SoftPrint = styled(Print, { color: colors.inkSoft });
export const Rule = styled(View, { height: 1, backgroundColor: colors.inkSoft, opacity: 0.3 });
