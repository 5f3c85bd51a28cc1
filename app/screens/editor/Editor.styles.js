import { View, styled } from '@tamagui/core';
import { tappable } from '../../components';
import { colors, radius, space } from '../../theme';

export const sections = { gap: space.xxl };

const TILE = { width: 96, height: 96, borderRadius: radius.control, overflow: 'hidden' };
export const Thumb = styled(View, { ...TILE, position: 'relative', backgroundColor: colors.surface });
export const Corner = styled(View, {
  position: 'absolute',
  top: 0,
  right: 0,
  borderBottomLeftRadius: radius.control,
  backgroundColor: colors.scrim,
});
export const AddTile = tappable({
  ...TILE,
  alignItems: 'center',
  justifyContent: 'center',
  borderWidth: 1,
  borderStyle: 'dashed',
  borderColor: colors.outline,
});

export const dial = { height: 52, borderRadius: radius.control, overflow: 'hidden', backgroundColor: colors.surface };
export const grid = { alignSelf: 'center', marginTop: space.md };
