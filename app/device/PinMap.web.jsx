// react-native-maps has no web half, and the app uses no tile service. The pin's coordinates are typed instead.
export const HAS_MAP = false;
export const PinMap = () => null;
