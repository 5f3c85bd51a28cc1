import { useRef, useState } from 'react';
import { Carousel } from 'react-native-reanimated-carousel';
import { isShotWith } from '../../../core/recipe';
import { Caption, Column, IconButton, RecipePicture } from '../../components';
import ZoomViewer from '../../components/ZoomViewer';
import usePhotoUri from '../../hooks/usePhotoUri';
import { colors } from '../../theme';
import { PhotoControls, Stage, slides } from './Recipe.styles';

const FILM_BOX = { height: 140 };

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

export default function PhotoCarousel({ recipe, photos, onAddPhotos }) {
  const carousel = useRef(null);
  const [position, setPosition] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  const index = Math.min(position, photos.length - 1);
  const uri = usePhotoUri(photos[index], { full: true });
  const labelOf = (at) => `${recipe.name}, photo ${at + 1} of ${photos.length}`;
  const picture = ({ item, index: at }) => (
    <RecipePicture full baseSim={recipe.baseSim} photo={item} label={labelOf(at)} />
  );
  const shape = photos[0]
    ? { aspectRatio: Math.min(1.25, Math.max(0.8, photos[0].width / photos[0].height || 1)) }
    : FILM_BOX;
  const several = photos.length > 1;
  const caption = photos[index] && captionOf(photos[index], recipe);

  return (
    <Column gap={6} marginBottom={-8}>
      <Stage {...shape}>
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
        <PhotoControls>
          {several && (
            <>
              <IconButton
                label="Previous photo"
                repeatable
                icon="chevron-back"
                size={18}
                disabled={index === 0}
                onPress={() => carousel.current.prev()}
              />
              <Caption figures color={colors.text}>{`${index + 1} of ${photos.length}`}</Caption>
              <IconButton
                label="Next photo"
                repeatable
                icon="chevron-forward"
                size={18}
                disabled={index === photos.length - 1}
                onPress={() => carousel.current.next()}
              />
            </>
          )}
          {photos.length > 0 && (
            <IconButton label="Zoom" icon="expand-outline" size={18} disabled={!uri} onPress={() => setZoomed(true)} />
          )}
          {photos.length === 0 && onAddPhotos && (
            <IconButton label="Attach a photo" icon="image-outline" size={18} onPress={onAddPhotos} />
          )}
        </PhotoControls>
      </Stage>
      {caption ? <Caption fontSize={12}>{caption}</Caption> : null}
      {zoomed && <ZoomViewer uri={uri} label={labelOf(index)} onClose={() => setZoomed(false)} />}
    </Column>
  );
}
