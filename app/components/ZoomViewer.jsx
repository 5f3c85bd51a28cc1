import { ImageZoom } from '@likashefqet/react-native-image-zoom';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';
import { colors, radius, space } from '../theme';
import IconButton from './IconButton';

const FILL = { flex: 1, backgroundColor: colors.ground };

/** One picture over the whole screen, with pinch and double-tap zoom. */
export default function ZoomViewer({ uri, label, onClose }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal animationType="fade" aria-label={label} onRequestClose={onClose}>
      <GestureHandlerRootView style={FILL}>
        <ImageZoom uri={uri} accessibilityLabel={label} maxScale={8} isDoubleTapEnabled />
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
