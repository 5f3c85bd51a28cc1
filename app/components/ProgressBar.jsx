import { Platform } from 'react-native';
import { View } from '@tamagui/core';
import { colors, radius } from '../theme';
import { Column } from './Layout.styles';
import { Caption } from './Type.styles';

// A phone's screen reader ignores the role and value of a view that is not marked so.
const READ_AS_ONE = Platform.select({ native: { accessible: true } });

/** `value` runs from 0 to 1. */
export default function ProgressBar({ label, value }) {
  const percent = Math.round(value * 100);
  return (
    <Column
      gap={6}
      role="progressbar"
      {...READ_AS_ONE}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Caption>{label}</Caption>
      <View height={4} borderRadius={radius.pill} backgroundColor={colors.hairline} overflow="hidden">
        <View height={4} width={`${percent}%`} backgroundColor={colors.accent} />
      </View>
    </Column>
  );
}
