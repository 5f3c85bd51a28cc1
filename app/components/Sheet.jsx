import { KeyboardAvoidingView, Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useIsWide from '../hooks/useIsWide';
import IconButton from './IconButton';
import { Grow } from './Layout.styles';
import { Footer } from './Screen.styles';
import Scroller from './Scroller';
import { Head, Outside, Panel, backdrop, centred, content } from './Sheet.styles';
import { ToastDock } from './Toasts';
import { Heading } from './Type.styles';

const HEAD_HEIGHT = 60;

/**
 * A panel over the screen, shown while it is mounted: at the foot of a phone, in the middle of a wide window. Its `footer`
 * stays in view. With `scroll={false}` the children fill it, and it is as tall as it can be, or as its `listHeight` needs.
 */
export default function Sheet({ title, onClose, scroll = true, listHeight, footer, children }) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const fullHeight = listHeight ? listHeight + HEAD_HEIGHT + insets.bottom : '88%';
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[backdrop, isWide && centred]}>
        <Outside onPress={onClose} aria-hidden />
        <Panel wide={isWide} paddingBottom={insets.bottom} height={scroll ? undefined : fullHeight}>
          <Head>
            <Grow>
              <Heading>{title}</Heading>
            </Grow>
            <IconButton label="Close" icon="close-outline" onPress={onClose} />
          </Head>
          {scroll ? <Scroller contentContainerStyle={content}>{children}</Scroller> : <Grow>{children}</Grow>}
          <ToastDock />
          {footer ? <Footer>{footer}</Footer> : null}
        </Panel>
      </KeyboardAvoidingView>
    </Modal>
  );
}
