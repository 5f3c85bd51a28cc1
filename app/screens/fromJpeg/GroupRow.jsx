import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { MAX_PHOTOS } from '../../../core/recipe';
import { Caption, Column, Grow, Icon, Pill, RecipePicture, Row, Strong, Wrap } from '../../components';
import { colors } from '../../theme';
import { Print } from './FromJpeg.styles';
import { thumbnailOf } from './photoFiles';
import { describeGroup, listFrames } from './wording';

function useThumbnail(photo) {
  const [made, setMade] = useState(null);
  useEffect(() => {
    let isWanted = true;
    thumbnailOf(photo, () => isWanted).then((picture) => isWanted && setMade({ photo, picture }));
    return () => {
      isWanted = false;
    };
  }, [photo]);
  return made?.photo === photo ? made.picture : null;
}

function SampleAction({ group, samples }) {
  if (samples.canAdd(group)) {
    return <Pill role="button" label="Add as samples" disabled={samples.busy} onPress={() => samples.add([group])} />;
  }
  return <Caption>{samples.isAdded(group) ? 'Samples added' : `Has its ${MAX_PHOTOS} photos`}</Caption>;
}

/** One group of photos: its first picture, its recipe, and what can be done with it. */
export default function GroupRow({ group, samples, onSaveAsNew }) {
  const navigation = useNavigation();
  const { kind, recipe, photos } = group;
  const thumbnail = useThumbnail(photos[0]);
  const { title, lines } = describeGroup(group);
  const open = (route) => () => navigation.navigate(route, { id: recipe?.id });
  return (
    <Row testID="photo-group" alignItems="flex-start" gap={12} paddingVertical={8}>
      <Print
        aria-label={recipe ? `Open ${recipe.name}` : `Review ${photos[0].file.name}`}
        onPress={recipe ? open('Recipe') : onSaveAsNew}
      >
        <RecipePicture photo={thumbnail} fallback={<Icon name="image-outline" color={colors.caption} />} />
      </Print>
      <Grow>
        <Column gap={2}>
          <Strong numberOfLines={2}>{title}</Strong>
          {lines.map((line) => (
            <Caption key={line}>{line}</Caption>
          ))}
          <Caption fontSize={12} numberOfLines={3} userSelect="text">
            {listFrames(photos.map(({ file }) => file.name))}
          </Caption>
          <Wrap rowGap={0}>
            {kind === 'same' && <SampleAction group={group} samples={samples} />}
            {kind === 'earlier' && <Pill role="button" label="Versions" onPress={open('Versions')} />}
            {['close', 'new'].includes(kind) && <Pill role="button" label="Save as new" onPress={onSaveAsNew} />}
          </Wrap>
        </Column>
      </Grow>
    </Row>
  );
}
