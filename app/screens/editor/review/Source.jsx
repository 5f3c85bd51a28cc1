import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { framesOn, padded, regionOfList } from '../../../../core/import';
import { MAX_PHOTOS } from '../../../../core/recipe';
import { MAX_PAGES } from '../../../../core/scan/limits';
import { Caption, ChoicePills, Column, Icon, Pill, Wrap } from '../../../components';
import ZoomViewer from '../../../components/ZoomViewer';
import { radius } from '../../../theme';
import CoverSheet from './CoverSheet';
import PicturePart from './PicturePart';
import { Badge, Stage } from './Review.styles';
import SourceText from './SourceText';

function SourcePicture({ picture, frames = [], marked = [] }) {
  const [isZoomed, setIsZoomed] = useState(false);
  const region = regionOfList(picture, frames);
  return (
    <>
      <Stage testID="source-picture" aria-label="Enlarge the picture" onPress={() => setIsZoomed(true)}>
        <PicturePart picture={picture} region={region} marked={marked} label="" borderRadius={radius.photo}>
          <Badge>
            <Icon name="expand-outline" size={16} />
          </Badge>
        </PicturePart>
      </Stage>
      {isZoomed && (
        <ZoomViewer uri={picture.uri} label="The picture that was read" onClose={() => setIsZoomed(false)} />
      )}
    </>
  );
}

/** What a draft was read from, with the places in doubt marked. */
export default function Source({ draft, review }) {
  const navigation = useNavigation();
  const { result, pages, photos, source, fileName, onDone } = draft;
  // A picture of a lone recipe is its own, even with no setting on it: it may be the one with the photograph.
  const numbers = onDone ? (result.pages ?? []) : pages.map((_, at) => at);
  const [chosen, setChosen] = useState(result.pages?.[0]);
  const [isCropping, setIsCropping] = useState(false);
  const [cover, setCover] = useState(null);
  const page = pages[chosen];

  const inDoubt = review.questions.map(({ line, id }) => line ?? review.evidence[id]);
  const others = review.photos.filter((photo) => photo !== cover);

  function takeCover(picture) {
    review.setPhotos([picture, ...others]);
    setCover(picture);
    setIsCropping(false);
  }

  return (
    <Column gap={4}>
      {page && (
        <SourcePicture
          picture={page.picture}
          frames={framesOn(chosen, review)}
          marked={framesOn(chosen, review, inDoubt).map((frame) => padded(frame))}
        />
      )}
      {!page && source === 'jpeg' && photos[0] && <SourcePicture picture={photos[0]} />}
      {!page && result.source ? (
        <SourceText source={result.source} evidence={review.evidence} marked={inDoubt.map((place) => place?.text)} />
      ) : null}
      {fileName ? <Caption numberOfLines={1}>{`From ${fileName}`}</Caption> : null}
      {numbers.length > 1 && (
        <ChoicePills
          label="Pages"
          options={numbers.map((value, at) => ({ value, label: `Page ${at + 1}` }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <Wrap rowGap={0}>
        {source === 'scan' && !onDone && !fileName && (
          <Pill
            role="button"
            icon="add-outline"
            label="Add page"
            disabled={pages.length >= MAX_PAGES}
            onPress={() => navigation.push('Scan', { addTo: draft.id })}
          />
        )}
        {page && (
          <Pill
            role="button"
            icon={others.length < review.photos.length ? 'checkmark' : 'crop-outline'}
            label={others.length < review.photos.length ? 'Change cover' : 'Crop a cover'}
            disabled={others.length >= MAX_PHOTOS}
            onPress={() => setIsCropping(true)}
          />
        )}
      </Wrap>
      {isCropping && <CoverSheet page={page} onCrop={takeCover} onClose={() => setIsCropping(false)} />}
    </Column>
  );
}
