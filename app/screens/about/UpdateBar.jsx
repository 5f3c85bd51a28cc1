import { isActive } from '../../../core/camera';
import { Body, Button, Grow, IconButton, Row, attempt } from '../../components';
import { restartWithUpdate } from '../../device/offlineCopy';
import { useLastJob } from '../../stores/cameraManager';
import { dismissUpdate, useIsUpdateOffered } from '../../stores/update';
import { colors, space } from '../../theme';

/** Offers a new version of the web app. It stands by the tabs, which every form covers, and hides during a camera's job. */
export default function UpdateBar() {
  const isOffered = useIsUpdateOffered();
  const runningJob = useLastJob(isActive);
  if (!isOffered || runningJob) return null;
  return (
    <Row role="status" paddingLeft={space.lg} paddingRight={space.xs} backgroundColor={colors.surface}>
      <Grow>
        <Body>A new version is ready</Body>
      </Grow>
      <Button kind="plain" label="Restart" onPress={() => attempt(restartWithUpdate)} />
      <IconButton label="Not now" icon="close-outline" onPress={dismissUpdate} />
    </Row>
  );
}
