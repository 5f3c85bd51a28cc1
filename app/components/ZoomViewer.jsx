import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from '@tamagui/core';
import { colors, radius, space } from '../theme';
import IconButton from './IconButton';

const FILL = { flex: 1, backgroundColor: colors.ground };

/** One picture over the whole screen, with pinch and double-tap zoom. */
export default function ZoomViewer({ uri, label, onClose }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal animationType="fade" aria-label={label} onRequestClose={onClose}>
      <GestureHandlerRootView style={FILL}>
        <Zoomable maxScale={8} isDoubleTapEnabled>
          {/* Phones would otherwise decode only as many pixels as the screen has, and zoom into those. */}
          <Image
            source={{ uri }}
            allowDownscaling={false}
            cachePolicy="none"
            contentFit="contain"
            accessibilityLabel={label}
            style={FILL}
          />
        </Zoomable>
        <View
          position="absolute"
          top={insets.top + space.sm}
          right={space.sm}
          borderRadius={radius.pill}
          backgroundColor={colors.scrim}
        >
          <IconButton label="Close" icon="close-outline" onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
