import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text } from 'react-native';
import { colors } from '../theme';

const COMPACT = { alignSelf: 'flex-start', minHeight: 44 };

/**
 * The system's picker for a `mode` of date ('YYYY-MM-DD') or time ('HH:mm'). It runs in UTC, so that the phone's own
 * zone and its daylight saving cannot shift what is picked. `style` is that of a text input.
 */
export default function ClockPicker({ mode, label, value, onChange, style }) {
  const isDate = mode === 'date';
  const options = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange: (_, picked) =>
      onChange(isDate ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
        style={COMPACT}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      style={({ pressed }) => pressed && { opacity: 0.6 }}
      onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour: true })}
    >
      <Text style={[style, { textAlignVertical: 'center' }]}>{value}</Text>
    </Pressable>
  );
}
