// What a phone would refuse or ignore in a rendered tree, though Jest and a browser accept it.
import { StyleSheet } from 'react-native';
import STYLES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';
import { FONT_FILES } from '../theme';

// Those that the app may use, from ReactCommon's accessibilityPropsConversions.h. Any other stops a development build.
const ROLES =
  `alert button checkbox dialog group heading img link list listitem main progressbar radio radiogroup status
  summary switch tab tablist timer`.split(/\s+/);
const FONTS = [...Object.keys(FONT_FILES), 'ionicons'];
const HOLDS_TEXT = ['Text', 'TextInput'];
const LENGTH = /^(gap|top|right|bottom|left|fontSize|lineHeight|flexBasis)$|(Gap|Radius|idth|eight)$|^(margin|padding)/;

function styleFaults(style) {
  const faults = Object.entries(style).flatMap(([name, value]) => {
    if (value === undefined) return [];
    const isLength = LENGTH.test(name) && name !== 'fontWeight';
    const isUnreadable = isLength && !Number.isFinite(value) && !/^(auto|-?[\d.]+%)$/.test(value);
    return !STYLES[name] || isUnreadable ? `the style ${name}: ${value}` : [];
  });
  if (style.lineHeight < style.fontSize) faults.push(`a line height of ${style.lineHeight}`);
  if (style.fontFamily && !FONTS.includes(style.fontFamily)) faults.push(`the font ${style.fontFamily}`);
  return faults;
}

/** Takes `screen.toJSON()`. */
export function phoneFaults(tree) {
  return [tree].flat().flatMap(function faultsOf({ type, props, children }) {
    const words = (children ?? []).filter((child) => typeof child === 'string');
    const faults = [
      ...styleFaults(StyleSheet.flatten(props.style) ?? {}),
      ...(props.role && !ROLES.includes(props.role) ? [`the role ${props.role}`] : []),
      // Tamagui passes on as a prop whatever it does not take for a style.
      ...(['View', 'Text'].includes(type) ? Object.keys(props) : [])
        .filter((name) => STYLES[name] && props[name] !== undefined && name !== 'pointerEvents')
        .map((name) => `${name} as a prop`),
      ...(HOLDS_TEXT.includes(type) ? [] : words.map((text) => `the bare text “${text}”`)),
    ];
    const views = (children ?? []).filter((child) => typeof child !== 'string');
    return [...faults.map((fault) => `${type} has ${fault}`), ...views.flatMap(faultsOf)];
  });
}
