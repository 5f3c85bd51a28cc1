import { View } from '@tamagui/core';
import { CameraDrawing, InstantPrint } from '../../components';
import useListing from '../../hooks/useListing';

const FAN = [
  { slot: 1, baseSim: 'velvia', left: 6, top: 30, turn: '-11deg' },
  { slot: 3, baseSim: 'acros', left: 166, top: 30, turn: '11deg' },
  { slot: 2, baseSim: 'classicChrome', left: 86, top: 4, turn: '0deg' },
];

/** Three recipes on their way into a camera: the library's, or film boxes until it answers. */
export default function PrintFan() {
  const { recipes } = useListing({});
  return (
    <View width={288} height={280} alignSelf="center" alignItems="center" justifyContent="flex-end" aria-hidden>
      {FAN.map(({ slot, baseSim, left, top, turn }, index) => {
        const recipe = recipes?.at(index);
        return (
          <View key={slot} position="absolute" width={116} left={left} top={top} rotate={turn}>
            <InstantPrint label={`C${slot}`} baseSim={recipe?.baseSim ?? baseSim} photo={recipe?.photos[0]} />
          </View>
        );
      })}
      <View zIndex={1}>
        <CameraDrawing width={170} lit />
      </View>
    </View>
  );
}
