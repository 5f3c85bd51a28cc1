import { Button, ChoicePills, Column, IconButton, Notice, Screen, attempt } from '../../components';
import { SCRIPTS } from '../../device/textRecognition';
import useTask from '../../hooks/useTask';
import { setPreference, usePreference } from '../../stores/preferences';
import Invitation from './Invitation';
import KeptLink from './KeptLink';
import PageReview from './PageReview';
import ReviewActions from './ReviewActions';
import { Shutter, ShutterFace, Stage } from './Scan.styles';
import useScanner from './useScanner';
import Viewfinder from './Viewfinder';

export default function PictureScan({ title, wayBar, scan, usesCamera, onPaste }) {
  const script = usePreference('scanScript', SCRIPTS[0].value);
  const { pictures, page, progress, problem } = scan;
  const picture = pictures[page];
  const scanner = useScanner(usesCamera && !picture);
  const taking = useTask();
  const take = () => scan.add(async () => [{ ...(await scanner.capture()), taken: true }]);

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
  const footer = picture ? (
    <ReviewActions scan={scan} picture={picture} onAdd={usesCamera ? () => scan.show(null) : scan.pick} />
  ) : (
    !usesCamera && <Button kind="primary" icon="images-outline" label="Choose screenshots" onPress={scan.pick} />
  );
  const hint = pictures.length > 0 ? 'Frame the rest of the recipe' : 'Fit the settings inside the frame';

  return (
    <Screen title={title} actions={torch} footer={footer}>
      <Column flex={1}>
        {wayBar}
        <KeptLink />
        {problem && (
          <Notice {...problem}>
            {problem.suggestsText && onPaste && <Button label="Paste the text" onPress={onPaste} />}
          </Notice>
        )}
        {!picture && usesCamera && <Viewfinder scanner={scanner} hint={hint} />}
        {!picture && !usesCamera && (
          <Stage>
            <Invitation
              title="From any app or page"
              text="Choose one screenshot, or several of a long recipe or of many. They are read on this device."
            />
          </Stage>
        )}
        <PageReview pictures={pictures} shown={page} disabled={Boolean(progress)} onShow={scan.show} />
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
        {!picture && usesCamera && (
          <Shutter aria-label="Take photo" disabled={!scanner.ready || taking.busy} onPress={() => taking.run(take)}>
            <ShutterFace />
          </Shutter>
        )}
      </Column>
    </Screen>
  );
}
