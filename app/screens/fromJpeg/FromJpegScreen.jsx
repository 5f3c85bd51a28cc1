import { MAX_MATCHED_PHOTOS, groupPhotos } from '../../../core/recipe';
import { Button, EmptyState, Notice, ProgressBar, Screen, notify } from '../../components';
import { startDraft } from '../../stores/drafts';
import { useRecipes } from '../../stores/recipes';
import Matches from './Matches';
import { sampleOf } from './photoFiles';
import SkippedFiles from './SkippedFiles';
import useCameraPhotos from './useCameraPhotos';

async function draftOf(photo) {
  const sample = await sampleOf(photo);
  if (!sample) notify('The settings were read, but the picture could not be attached.');
  return startDraft({ result: photo.result, source: 'jpeg', photos: sample ? [sample] : [] });
}

/** One photo that is like nothing in Mine leaves nothing to choose. */
function isOneNewRecipe({ photos, versions, withoutRecipe, unreadable }) {
  const isAlone = photos.length === 1 && withoutRecipe.length + unreadable.length === 0;
  return isAlone && groupPhotos(photos, useRecipes.all(), versions)[0].kind === 'new';
}

export default function FromJpegScreen({ navigation }) {
  const { batch, progress, busy, error, choose } = useCameraPhotos();

  async function openIfOneNewRecipe(read) {
    if (!isOneNewRecipe(read)) return false;
    const draft = await draftOf(read.photos[0]);
    if (navigation.isFocused()) navigation.replace('RecipeEditor', draft);
    return true;
  }
  const chooseAgain = () => choose(openIfOneNewRecipe);

  if (batch?.photos.length > 0) {
    const saveAsNew = async (photo) => navigation.navigate('RecipeEditor', await draftOf(photo));
    return <Matches batch={batch} error={error} onChoose={chooseAgain} onSaveAsNew={saveAsNew} />;
  }

  const footer = (
    <>
      {progress !== null && <ProgressBar label="Reading the photos…" value={progress} />}
      <Button kind="primary" label="Choose photos" busy={busy} onPress={chooseAgain} />
    </>
  );
  return (
    <Screen title="From JPEG" footer={footer}>
      {error && <Notice tone="danger" text={error.message} />}
      {batch && <SkippedFiles batch={batch} />}
      <EmptyState
        icon="image-outline"
        title="Which recipe was this?"
        text={`Choose up to ${MAX_MATCHED_PHOTOS} JPEG, HEIF or RAF files straight from your Fujifilm camera. They are read on this device.`}
      />
    </Screen>
  );
}
