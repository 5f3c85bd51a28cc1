import { Image } from 'expo-image';
import { Wrap } from '../../components';
import { FILL, Stage, Thumb } from './Scan.styles';

/** The picture on show, if any, above thumbnails of the scan's others. */
export default function PageReview({ pictures, shown, disabled, onShow }) {
  const picture = pictures[shown];
  return (
    <>
      {picture && (
        <Stage>
          <Image
            source={{ uri: picture.uri }}
            accessibilityLabel="The picture to read"
            contentFit="contain"
            style={FILL}
          />
        </Stage>
      )}
      {pictures.length > (picture ? 1 : 0) && (
        <Wrap role="radiogroup" aria-label="Pictures" justifyContent="center" gap={4}>
          {pictures.map(({ uri }, index) => (
            <Thumb
              key={index}
              role="radio"
              aria-label={`Picture ${index + 1}`}
              aria-checked={index === shown}
              chosen={index === shown}
              disabled={disabled}
              onPress={() => onShow(index)}
            >
              <Image source={{ uri }} accessibilityLabel="" style={FILL} />
            </Thumb>
          ))}
        </Wrap>
      )}
    </>
  );
}
