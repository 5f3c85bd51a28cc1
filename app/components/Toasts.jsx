import { Toast, toast } from '@tamagui/toast';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../device/keyboard';
import useAnnouncement from '../hooks/useAnnouncement';
import { TARGET, colors, radius, space } from '../theme';
import Button from './Button';
import { Grow, Row } from './Layout.styles';
import { Body } from './Type.styles';

/** How long a message with an action, or a failure, stays. */
export const LONG_TOAST_MS = 8000;

/** A passing message, with an optional `action` of `{ label, onPress }`. */
export const notify = (text, action) => toast(text, { data: { action }, duration: action ? LONG_TOAST_MS : 3000 });

/** Runs work that has no place of its own for an error, and shows the failure. Resolves to undefined then. */
export async function attempt(work) {
  try {
    return await work();
  } catch (error) {
    toast.error(error.message, { duration: LONG_TOAST_MS });
  }
}

const ON_PHONES = Platform.select({
  native: {
    // The toasts hang above a viewport of no height, where TalkBack cannot find them. A tap on it would fan them out and
    // stop their timers.
    viewport: { height: 200, onPress: () => {} },
    // As one element, a toast would hide its action from VoiceOver.
    item: { tabIndex: -1 },
  },
  default: {},
});

function Message({ toast: message, index, handleClose }) {
  useAnnouncement(message.title);
  const action = message.data?.action;
  const act = () => {
    handleClose();
    action.onPress();
  };
  return (
    <Toast.Item
      toast={message}
      index={index}
      borderRadius={radius.control}
      backgroundColor={colors.raised}
      {...ON_PHONES.item}
    >
      <Row minHeight={TARGET + space.sm} paddingLeft={space.lg} paddingRight={space.sm}>
        <Grow paddingVertical={space.sm}>
          <Body tone={message.type === 'error' ? 'danger' : undefined}>{message.title}</Body>
        </Grow>
        {action && <Button kind="plain" label={action.label} onPress={act} />}
      </Row>
    </Toast.Item>
  );
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // Above the tab bar and the footers, which hold the next thing to press.
  const offset = { bottom: Math.max(insets.bottom, keyboardHeight) + 144, left: space.lg, right: space.lg };
  return (
    <Toast position="bottom-center" visibleToasts={2}>
      <Toast.Viewport offset={offset} {...ON_PHONES.viewport}>
        <Toast.List renderItem={(props) => <Message {...props} />} />
      </Toast.Viewport>
    </Toast>
  );
}
