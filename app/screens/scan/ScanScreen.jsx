import { useState } from 'react';
import { MAX_PAGES, NOT_A_PICTURE } from '../../../core/scan/limits';
import { Caption, ChoicePills, Column, Icon, IconButton, Notice, Screen, attempt } from '../../components';
import { pickPictures } from '../../device/pictures';
import { SCRIPTS } from '../../device/textRecognition';
import useTask from '../../hooks/useTask';
import { setPreference, usePreference } from '../../stores/preferences';
import PageReview from './PageReview';
import ReviewActions from './ReviewActions';
import { Controls, Shutter, ShutterFace, Way } from './Scan.styles';
import usePictureScan from './usePictureScan';
import useScanner from './useScanner';
import Viewfinder from './Viewfinder';

export default function ScanScreen({ navigation }) {
  const script = usePreference('scanScript', SCRIPTS[0].value);
  const scan = usePictureScan(script);
  const { pictures, progress, problem } = scan;
  // The picture on show, or null while the next is being framed.
  const [shown, setShown] = useState(null);
  const page = progress?.page ?? shown;
  const reviewing = pictures[page] !== undefined;
  const scanner = useScanner(!reviewing);
  const taking = useTask();

  async function take() {
    const all = await scan.add(async () => [{ ...(await scanner.capture()), taken: true }]);
    if (all) setShown(all.length - 1);
  }

  async function pick() {
    const all = await scan.add(() =>
      pickPictures(MAX_PAGES - pictures.length).catch((cause) => {
        throw new Error(NOT_A_PICTURE, { cause });
      }),
    );
    if (!all) return;
    setShown(all.length - 1);
    await scan.read(all);
  }

  function retake() {
    scan.remove(page);
    setShown(null);
  }

  const torch = scanner.live && (
    <IconButton
      label="Torch"
      role="switch"
      aria-checked={scanner.lit}
      icon={scanner.lit ? 'flash' : 'flash-off-outline'}
      active={scanner.lit}
      onPress={scanner.toggleTorch}
    />
  );
  const hint = pictures.length > 0 ? 'Frame the rest of the recipe' : 'Fit the settings inside the frame';

  return (
    <Screen
      title="Scan a recipe"
      actions={torch}
      footer={
        reviewing && (
          <ReviewActions scan={scan} picture={pictures[page]} onRetake={retake} onAdd={() => setShown(null)} />
        )
      }
    >
      <Column flex={1}>
        {problem && <Notice {...problem} />}
        {!reviewing && <Viewfinder scanner={scanner} hint={hint} />}
        <PageReview pictures={pictures} shown={page} disabled={Boolean(progress)} onShow={setShown} />
        {SCRIPTS.length > 1 && (
          <Column alignItems="center">
            <ChoicePills
              label="Script"
              options={SCRIPTS}
              value={script}
              disabled={Boolean(progress)}
              onChange={(value) => attempt(() => setPreference('scanScript', value))}
            />
          </Column>
        )}
        {!reviewing && (
          <Controls>
            <Way onPress={pick}>
              <Icon name="images-outline" size={26} />
              <Caption>Screenshots</Caption>
            </Way>
            <Shutter aria-label="Take photo" disabled={!scanner.ready || taking.busy} onPress={() => taking.run(take)}>
              <ShutterFace />
            </Shutter>
            <Way onPress={() => navigation.navigate('ScanText')}>
              <Icon name="clipboard-outline" size={26} />
              <Caption>Paste text</Caption>
            </Way>
          </Controls>
        )}
      </Column>
    </Screen>
  );
}
