import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import Popover from 'react-native-popover-view';
import { IconButton, ListRow } from '../../components';
import { behindMenu, menu } from './Library.styles';
import { WAYS_TO_CREATE } from './waysToCreate';

const QUICK = { duration: 120 };

export default function NewRecipeMenu() {
  const navigation = useNavigation();
  const anchor = useRef(null);
  const [open, setOpen] = useState(false);
  const choose = (route) => {
    setOpen(false);
    navigation.navigate(route);
  };
  return (
    <View ref={anchor} collapsable={false}>
      <IconButton label="New recipe" icon="add" aria-expanded={open} onPress={() => setOpen(true)} />
      <Popover
        from={anchor}
        isVisible={open}
        placement="bottom"
        // Otherwise it adds the status bar to a position that, edge to edge, already counts it.
        statusBarTranslucent={false}
        animationConfig={QUICK}
        popoverStyle={menu}
        backgroundStyle={behindMenu}
        onRequestClose={() => setOpen(false)}
      >
        {WAYS_TO_CREATE.map(({ route, ...way }) => (
          <ListRow key={route} {...way} trailing={false} onPress={() => choose(route)} />
        ))}
      </Popover>
    </View>
  );
}
