import { View } from '@tamagui/core';
import { colors } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';
import { search } from './Input.styles';

export default function SearchBox({ label, value, onChangeText, autoFocus = false }) {
  return (
    <View position="relative" justifyContent="center">
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        maxLength={100}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={search}
      />
      <View position="absolute" left={14} pointerEvents="none">
        <Icon name="search-outline" size={18} color={colors.caption} />
      </View>
      {value !== '' && (
        <View position="absolute" right={2}>
          <IconButton label="Clear search" icon="close-outline" onPress={() => onChangeText('')} />
        </View>
      )}
    </View>
  );
}
