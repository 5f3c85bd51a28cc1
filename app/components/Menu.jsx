import { useRef, useState } from 'react';
import { View } from 'react-native';
import Popover, { Rect } from 'react-native-popover-view';
import IconButton from './IconButton';
import ListRow from './ListRow';
import { backdrop, panel } from './Menu.styles';

const QUICK = { duration: 120 };

/** An icon button that opens a list of `items`, each the props of a ListRow. */
export default function Menu({ label, icon = 'ellipsis-horizontal', items }) {
  const anchor = useRef(null);
  const chosen = useRef(null);
  const [open, setOpen] = useState(false);
  const [anchorRect, setAnchorRect] = useState(null);
  // Given a ref, the popover goes on measuring it for two seconds, and throws if the screen has closed by then.
  const show = () =>
    anchor.current.measureInWindow((x, y, width, height) => {
      setAnchorRect(new Rect(x, y, width, height));
      setOpen(true);
    });
  const choose = (onPress) => {
    chosen.current = onPress;
    setOpen(false);
  };
  // iOS drops a sheet or an alert that opens while the menu is still closing.
  const runChosen = () => {
    const onPress = chosen.current;
    chosen.current = null;
    onPress?.();
  };
  return (
    <View ref={anchor} collapsable={false}>
      <IconButton label={label} icon={icon} aria-expanded={open} onPress={show} />
      {anchorRect && (
        <Popover
          from={anchorRect}
          isVisible={open}
          placement="bottom"
          // The rectangle, measured edge to edge, already counts the status bar.
          statusBarTranslucent={false}
          animationConfig={QUICK}
          popoverStyle={panel}
          backgroundStyle={backdrop}
          onRequestClose={() => setOpen(false)}
          onCloseComplete={runChosen}
        >
          {items.map(({ onPress, ...item }) => (
            <ListRow key={item.label} {...item} trailing={false} onPress={() => choose(onPress)} />
          ))}
        </Popover>
      )}
    </View>
  );
}
