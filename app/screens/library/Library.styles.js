import { View, styled } from '@tamagui/core';
import { Column, tappable } from '../../components';
import { TARGET, colors, radius, space } from '../../theme';

export const Inset = styled(Column, { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm });

export const Way = tappable({
  width: '47%',
  flexGrow: 1,
  gap: space.xs,
  padding: 14,
  borderRadius: radius.photo,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.surface,
});

export const LayoutChoice = tappable({ width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' });
export const TextControl = tappable({
  minWidth: 56,
  minHeight: TARGET,
  alignItems: 'center',
  justifyContent: 'center',
});
export const BarAction = tappable({
  flex: 1,
  maxWidth: 140,
  minHeight: 48,
  alignItems: 'center',
  justifyContent: 'center',
});

export const DetailPane = styled(View, {
  width: '38%',
  minWidth: 400,
  maxWidth: 560,
  borderLeftWidth: 1,
  borderColor: colors.hairline,
});
