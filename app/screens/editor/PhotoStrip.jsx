import { ActivityIndicator } from 'react-native';
import { MAX_PHOTOS } from '../../../core/recipe';
import { Caption, Column, FieldNote, Icon, IconButton, RecipePicture, Wrap } from '../../components';
import { shrinkPicture } from '../../device/pictures';
import { pickOriginalPhotos } from '../../device/scratchFiles';
import useTask from '../../hooks/useTask';
import { colors } from '../../theme';
import { AddTile, Corner, Thumb } from './Editor.styles';

export default function PhotoStrip({ baseSim, photos, onChange, onPreparing }) {
  const { busy, error, run } = useTask();
  const room = MAX_PHOTOS - photos.length;

  /** Adds each picture that opens, while there is room. Resolves to a sentence for each that was left out. */
  async function attach(picked) {
    const problems = [];
    let added = 0;
    for (const { uri, name } of picked) {
      // A browser's picker has no limit of its own.
      if (added === room) return [...problems, `A recipe holds ${MAX_PHOTOS} photos, so the rest were left out.`];
      const picture = await shrinkPicture(uri).catch(() => null);
      if (!picture) {
        problems.push(`“${name}” could not be opened as a picture. Choose a JPEG or PNG.`);
        continue;
      }
      added += 1;
      onChange((before) => [...before, picture]);
    }
    return problems;
  }

  async function add() {
    // From the tap on, since a picker closes long before it hands over large photos.
    onPreparing(true);
    const problems = await pickOriginalPhotos(room)
      .then((picked) => attach(picked).finally(() => picked.forEach((file) => file.discard())))
      .finally(() => onPreparing(false));
    if (problems.length > 0) throw new Error(problems.join(' '));
  }

  return (
    <Column gap={6}>
      <Wrap>
        {photos.map((photo, index) => (
          <Thumb key={photo.id ?? photo.uri}>
            <RecipePicture baseSim={baseSim} photo={photo} label={`Photo ${index + 1}`} />
            <Corner>
              <IconButton
                label={`Remove photo ${index + 1}`}
                icon="close-outline"
                onPress={() => onChange((before) => before.filter((other) => other !== photo))}
              />
            </Corner>
          </Thumb>
        ))}
        {room > 0 && (
          <AddTile disabled={busy} onPress={() => run(add)}>
            {busy ? <ActivityIndicator color={colors.accent} aria-hidden /> : <Icon name="image-outline" size={26} />}
            <Caption textAlign="center">Add photos</Caption>
          </AddTile>
        )}
      </Wrap>
      <FieldNote error={error?.message} hint={`Up to ${MAX_PHOTOS} photos. The first is the cover.`} />
    </Column>
  );
}
