import { Image } from 'expo-image';
import { View } from '@tamagui/core';
import usePhotoUri from '../hooks/usePhotoUri';
import { colors, radius } from '../theme';
import { Strong } from './Type.styles';

const SIZE = { width: 64, height: 64 };

/** A creator's picture, or their initial. */
export default function Avatar({ name, photo }) {
  const uri = usePhotoUri(photo);
  return (
    <View
      {...SIZE}
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius={radius.pill}
      backgroundColor={colors.raised}
      aria-hidden
    >
      {uri ? (
        <Image source={{ uri }} accessibilityLabel="" style={SIZE} />
      ) : (
        <Strong fontSize={24}>{[...name][0]?.toUpperCase()}</Strong>
      )}
    </View>
  );
}
