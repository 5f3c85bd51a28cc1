import { View, styled } from '@tamagui/core';
import { PAGE_WIDTH, colors, radius, space } from '../theme';
import { Row } from './Layout.styles';

export const backdrop = { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim };
export const centred = { justifyContent: 'center' };
export const content = { gap: space.md, padding: space.lg, paddingTop: space.xs };

export const Outside = styled(View, { position: 'absolute', inset: 0 });

export const Panel = styled(View, {
  position: 'relative',
  width: '100%',
  maxWidth: PAGE_WIDTH,
  maxHeight: '88%',
  alignSelf: 'center',
  borderTopLeftRadius: radius.photo,
  borderTopRightRadius: radius.photo,
  backgroundColor: colors.surface,
  variants: {
    wide: { true: { maxWidth: 560, borderBottomLeftRadius: radius.photo, borderBottomRightRadius: radius.photo } },
  },
});

export const Head = styled(Row, { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm });
