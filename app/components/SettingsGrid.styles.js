import { View, styled } from '@tamagui/core';
import { TARGET, space } from '../theme';
import { tappable } from './Tap';

const CELL = { width: '50%', minHeight: TARGET, gap: 1, paddingRight: space.xs };

export const PlainCell = styled(View, CELL);
export const PressableCell = tappable(CELL);
