import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SMALLEST_COVER, WHOLE_PICTURE, coverCrop, likelyCover } from '../../../../core/scan/cover';
import { Button, Column, FieldNote, Grow, IconButton, Row, Sheet } from '../../../components';
import GestureRoot from '../../../device/GestureRoot';
import { cropPicture } from '../../../device/pictures';
import useTask from '../../../hooks/useTask';
import { space } from '../../../theme';
import PicturePart, { placeIn } from './PicturePart';
import { Mark, Shade } from './Review.styles';

const CENTRED = { flex: 1, alignItems: 'center', justifyContent: 'center' };
const NUDGE = 0.05;

// The way for keyboards and screen readers.
const STEPS = [
  { label: 'Move left', icon: 'arrow-back-outline', x: -NUDGE },
  { label: 'Move up', icon: 'arrow-up-outline', y: -NUDGE },
  { label: 'Move down', icon: 'arrow-down-outline', y: NUDGE },
  { label: 'Move right', icon: 'arrow-forward-outline', x: NUDGE },
  { label: 'Smaller', icon: 'remove-outline', size: -2 * NUDGE },
  { label: 'Larger', icon: 'add-outline', size: 2 * NUDGE },
];

/** The four parts of the picture around a crop. */
const around = ({ left, top, width, height }) => [
  { ...WHOLE_PICTURE, height: top },
  { ...WHOLE_PICTURE, top: top + height, height: 1 - top - height },
  { left: 0, top, width: left, height },
  { left: left + width, top, width: 1 - left - width, height },
];

/** Cuts a cover from a scanned page. It starts on the tallest band with no text. */
export default function CoverSheet({ page: { picture, lines }, onCrop, onClose }) {
  const [focus, setFocus] = useState(() =>
    likelyCover(
      picture,
      lines.map(({ frame }) => frame),
    ),
  );
  const [room, setRoom] = useState(null);
  const { busy, error, run } = useTask();
  const crop = coverCrop(picture, focus);
  const scale = room ? Math.min(room.width / picture.width, room.height / picture.height) : 0;
  const shown = { width: picture.width * scale, height: picture.height * scale };

  // From where the frame is, not from where it was dragged past an edge.
  const move = ({ x = 0, y = 0, size = 0 }) =>
    setFocus((old) => {
      const { left, top, width, height } = coverCrop(picture, old);
      const nextSize = Math.min(1, Math.max(SMALLEST_COVER, old.size + size));
      return { x: left + width / 2 + x, y: top + height / 2 + y, size: nextSize };
    });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => move({ x: changeX / shown.width, y: changeY / shown.height }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => move({ size: scaleChange - 1 }));

  return (
    <Sheet title="Crop a cover" scroll={false} onClose={onClose}>
      <Column flex={1} gap={space.xs} padding={space.lg} paddingTop={space.xs}>
        <Grow onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
          <GestureRoot style={CENTRED}>
            <GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>
              <View testID="cover-area" collapsable={false} style={shown}>
                <PicturePart picture={picture} region={{ ...picture, left: 0, top: 0 }} label="" pointerEvents="none">
                  {around(crop).map((part, index) => (
                    <Shade key={index} {...placeIn(WHOLE_PICTURE, part)} />
                  ))}
                  <Mark testID="cover-frame" {...placeIn(WHOLE_PICTURE, crop)} />
                </PicturePart>
              </View>
            </GestureDetector>
          </GestureRoot>
        </Grow>
        <Row justifyContent="center" gap={0}>
          {STEPS.map(({ label, icon, ...step }) => (
            <IconButton key={label} label={label} icon={icon} repeatable onPress={() => move(step)} />
          ))}
        </Row>
        <FieldNote error={error?.message} />
        <Button
          kind="primary"
          label="Use as cover"
          busy={busy}
          onPress={() => run(async () => onCrop(await cropPicture(picture.uri, crop)))}
        />
      </Column>
    </Sheet>
  );
}
