import { KeyboardAvoidingView, Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from '@tamagui/core';
import IconButton from './IconButton';
import { Grow } from './Layout.styles';
import Scroller from './Scroller';
import { Head, Panel, backdrop, content } from './Sheet.styles';
import { ToastDock } from './Toasts';
import { Heading } from './Type.styles';

/** A panel over the screen, shown while it is mounted. With `scroll={false}` it is tall and the children fill it. */
export default function Sheet({ title, onClose, scroll = true, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={backdrop}>
        <View flex={1} onPress={onClose} aria-hidden />
        <Panel paddingBottom={insets.bottom} height={scroll ? undefined : '88%'}>
          <Head>
            <Grow>
              <Heading>{title}</Heading>
            </Grow>
            <IconButton label="Close" icon="close-outline" onPress={onClose} />
          </Head>
          {scroll ? <Scroller contentContainerStyle={content}>{children}</Scroller> : <Grow>{children}</Grow>}
          <ToastDock />
        </Panel>
      </KeyboardAvoidingView>
    </Modal>
  );
}
