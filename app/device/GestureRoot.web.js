// Gestures need no root in a browser, and their library would add Reanimated to the first script.
export { View as default } from 'react-native';
