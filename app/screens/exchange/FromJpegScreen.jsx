import { useState } from 'react';
import { Button, EmptyState, Notice, Screen, notify } from '../../components';
import { pickFile, pickOriginalPhoto } from '../../device/scratchFiles';
import useTask from '../../hooks/useTask';
import { startDraft } from '../../stores/drafts';
import { readPhoto } from './readPhoto';

export default function FromJpegScreen({ navigation }) {
  const { busy, error, run } = useTask();
  const [hasNoRecipe, setHasNoRecipe] = useState(false);

  const choose = (pick) => () =>
    run(async () => {
      const file = await pick();
      if (!file) return;
      setHasNoRecipe(false);
      const { result, photo } = await readPhoto(file);
      if (!result) return setHasNoRecipe(true);
      if (!photo) notify('The settings were read, but the picture could not be attached.');
      navigation.replace('RecipeEditor', startDraft({ result, source: 'jpeg', photos: photo ? [photo] : [] }));
    });

  const footer = (
    <>
      <Button kind="primary" label="Choose a photo" busy={busy} onPress={choose(pickOriginalPhoto)} />
      <Button label="Choose a JPEG or RAF file" disabled={busy} onPress={choose(pickFile)} />
    </>
  );
  return (
    <Screen title="From JPEG" footer={footer}>
      {error && <Notice tone="danger" text={error.message} />}
      {hasNoRecipe && (
        <Notice
          tone="danger"
          title="No recipe data in this file."
          text="Photo editors and messaging apps drop the camera’s settings, and screenshots never had them. Choose the original from the camera, or scan a picture that shows the recipe in words."
        >
          <Button icon="scan-outline" label="Scan instead" onPress={() => navigation.replace('Scan')} />
        </Notice>
      )}
      <EmptyState
        icon="image-outline"
        title="Every frame remembers its recipe"
        text="Choose a photo straight from your Fujifilm camera. Its settings are read on this device, and the photo is attached without its location or serial number."
      />
    </Screen>
  );
}
