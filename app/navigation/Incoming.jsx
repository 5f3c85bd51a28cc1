import { useNavigation } from '@react-navigation/native';
import { View, styled } from '@tamagui/core';
import { useEffect, useState } from 'react';
import { EmptyState } from '../components';
import { newId } from '../data/ids';
import { watchIncoming } from '../device/incoming';
import { receive } from '../stores/inbox';
import { colors, radius, space } from '../theme';

const DropZone = styled(View, {
  position: 'absolute',
  top: space.sm,
  right: space.sm,
  bottom: space.sm,
  left: space.sm,
  borderRadius: radius.photo,
  borderWidth: 2,
  borderStyle: 'dashed',
  borderColor: colors.accent,
  backgroundColor: colors.ground,
  pointerEvents: 'none',
});

/** Opens Import for whatever is shared to the app or dropped on it. */
export default function Incoming() {
  const navigation = useNavigation();
  const [isOver, setIsOver] = useState(false);
  useEffect(() => {
    function onArrival(arrival) {
      receive(arrival);
      navigation.navigate('Import');
    }
    return watchIncoming({ onArrival, onHover: setIsOver, newId });
  }, [navigation]);

  return (
    isOver && (
      <DropZone>
        <EmptyState icon="download-outline" title="Drop to import" text="Text, screenshots or files of recipes." />
      </DropZone>
    )
  );
}
