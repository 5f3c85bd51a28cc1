import { View, styled } from '@tamagui/core';
import { PAGE_WIDTH, colors, radius, space } from '../theme';
import { Row } from './Layout.styles';

export const backdrop = { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim };
export const content = { gap: space.md, padding: space.lg, paddingTop: space.xs };

export const Panel = styled(View, {
  width: '100%',
  maxWidth: PAGE_WIDTH,
  maxHeight: '88%',
  alignSelf: 'center',
  borderTopLeftRadius: radius.photo,
  borderTopRightRadius: radius.photo,
  backgroundColor: colors.surface,
});

export const Head = styled(Row, { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm });
