import { View, styled } from '@tamagui/core';
import { Column, tappable } from '../../components';
import { colors, radius, space } from '../../theme';

export const FILL = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

export const Stage = styled(View, {
  position: 'relative',
  flex: 1,
  minHeight: 240,
  overflow: 'hidden',
  borderRadius: radius.photo,
  backgroundColor: colors.surface,
});

export const Overlay = styled(Column, {
  position: 'relative',
  flex: 1,
  alignItems: 'center',
  justifyContent: 'center',
  padding: space.xl,
});

export const Hint = styled(View, {
  marginTop: 'auto',
  marginBottom: space.lg,
  paddingHorizontal: space.md,
  paddingVertical: 6,
  borderRadius: radius.control,
  backgroundColor: colors.scrim,
});

const STROKE = 2;
export const Bracket = styled(View, {
  position: 'absolute',
  width: 30,
  height: 30,
  margin: space.lg,
  borderColor: colors.accent,
  variants: {
    corner: {
      topLeft: { top: 0, left: 0, borderTopWidth: STROKE, borderLeftWidth: STROKE, borderTopLeftRadius: 10 },
      topRight: { top: 0, right: 0, borderTopWidth: STROKE, borderRightWidth: STROKE, borderTopRightRadius: 10 },
      bottomLeft: {
        bottom: 0,
        left: 0,
        borderBottomWidth: STROKE,
        borderLeftWidth: STROKE,
        borderBottomLeftRadius: 10,
      },
      bottomRight: {
        bottom: 0,
        right: 0,
        borderBottomWidth: STROKE,
        borderRightWidth: STROKE,
        borderBottomRightRadius: 10,
      },
    },
  },
});

export const Print = styled(View, {
  width: 190,
  gap: 5,
  padding: space.lg,
  marginBottom: space.lg,
  borderRadius: radius.print,
  backgroundColor: colors.paper,
  rotate: '-3deg',
});

export const Way = tappable({ flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2 });

export const Shutter = tappable({
  alignSelf: 'center',
  marginVertical: space.sm,
  width: 74,
  height: 74,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: 27,
  borderWidth: 3,
  borderColor: colors.accent,
});

export const ShutterFace = styled(View, { width: 58, height: 58, borderRadius: 20, backgroundColor: colors.text });

export const Thumb = tappable({
  position: 'relative',
  width: 44,
  height: 56,
  overflow: 'hidden',
  borderRadius: space.sm,
  borderWidth: 2,
  borderColor: colors.hairline,
  variants: { chosen: { true: { borderColor: colors.accent } } },
});
