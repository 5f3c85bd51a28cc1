import { useRef, useState } from 'react';
import { Carousel } from 'react-native-reanimated-carousel';
import { isShotWith } from '../../../core/recipe';
import { Caption, Grow, IconButton, RecipePicture, Row } from '../../components';
import ZoomViewer from '../../components/ZoomViewer';
import usePhotoUri from '../../hooks/usePhotoUri';
import { View } from '@tamagui/core';
import { Stage, slides } from './Recipe.styles';

function captionOf(photo, recipe) {
  const { illustration, credit } = photo;
  const parts = [
    illustration && 'Illustration, not shot with this recipe',
    isShotWith(photo, recipe) && 'Shot with this recipe',
    credit && `Photo: ${credit.photographer}, ${credit.licence}`,
  ];
  return parts.filter(Boolean).join('\n');
}

// Sideways only, so that a vertical drag on a photo still scrolls the page.
const sidewaysOnly = (gesture) => gesture.activeOffsetX([-10, 10]);

export default function PhotoCarousel({ recipe, photos }) {
  const carousel = useRef(null);
  const [position, setPosition] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  const index = Math.min(position, photos.length - 1);
  const uri = usePhotoUri(photos[index], { full: true });
  const labelOf = (at) => `${recipe.name}, photo ${at + 1} of ${photos.length}`;
  const picture = ({ item, index: at }) => (
    <RecipePicture full baseSim={recipe.baseSim} photo={item} label={labelOf(at)} />
  );
  const shape = photos[0] ? Math.min(1.25, Math.max(0.8, photos[0].width / photos[0].height || 1)) : 2.4;
  const several = photos.length > 1;

  return (
    <View marginBottom={photos.length > 0 ? -12 : 0}>
      <Stage aspectRatio={shape}>
        {several ? (
          <Carousel
            key={photos.length}
            ref={carousel}
            data={photos}
            defaultIndex={index}
            loop={false}
            renderItem={picture}
            style={slides}
            onSnapToItem={setPosition}
            onConfigurePanGesture={sidewaysOnly}
          />
        ) : (
          picture({ item: photos[0], index: 0 })
        )}
      </Stage>
      {photos.length > 0 && (
        <Row gap={0} marginTop={4}>
          <Grow>
            <Caption fontSize={12}>{captionOf(photos[index], recipe)}</Caption>
          </Grow>
          {several && (
            <>
              <IconButton
                label="Previous photo"
                repeatable
                icon="chevron-back"
                disabled={index === 0}
                onPress={() => carousel.current.prev()}
              />
              <Caption figures>{`${index + 1} of ${photos.length}`}</Caption>
              <IconButton
                label="Next photo"
                repeatable
                icon="chevron-forward"
                disabled={index === photos.length - 1}
                onPress={() => carousel.current.next()}
              />
            </>
          )}
          <IconButton label="Zoom" icon="expand-outline" disabled={!uri} onPress={() => setZoomed(true)} />
        </Row>
      )}
      {zoomed && <ZoomViewer uri={uri} label={labelOf(index)} onClose={() => setZoomed(false)} />}
    </View>
  );
}
