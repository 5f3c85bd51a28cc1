import { styled } from 'tamagui';
import { Column, Row, tappable } from '../../components';
import { TARGET, colors, radius, space } from '../../theme';

export const Inset = styled(Column, { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.sm });
export const pills = { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs };

export const Tabs = styled(Row, { gap: 0, borderRadius: radius.pill, backgroundColor: colors.surface });
export const Tab = tappable({
  minHeight: TARGET,
  justifyContent: 'center',
  paddingHorizontal: 14,
  borderRadius: radius.pill,
  variants: { on: { true: { backgroundColor: colors.raised } } },
});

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

export const menu = {
  width: 264,
  paddingHorizontal: space.lg,
  paddingVertical: space.xs,
  borderRadius: radius.control,
  backgroundColor: colors.raised,
};
export const behindMenu = { backgroundColor: colors.scrim };
