import { Alert } from 'react-native';

/** Asks a yes-or-no question; resolves to true when the user picks `action`. */
export function confirm({ title, message, action, cancel = 'Cancel', destructive = false }) {
  return new Promise((resolve) => {
    const decline = () => resolve(false);
    const buttons = [
      { text: cancel, style: 'cancel', onPress: decline },
      { text: action, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: decline });
  });
}

/** Phones draw the question themselves. */
export const ConfirmHost = () => null;
