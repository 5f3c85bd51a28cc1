import { useState } from 'react';
import { validateRun } from '../../../../core/camera/jobs/shutter-run';
import { Button, Screen } from '../../../components';
import { startRun, stopRun, useShutterRun } from '../../../stores/remote';
import ExposureControls from './ExposureControls';
import LinkStatus from './LinkStatus';
import QuickSwitch from './QuickSwitch';
import ReleaseForm, { FIRST_RELEASE, describeRelease } from './ReleaseForm';
import RunCounter from './RunCounter';
import useRemoteLink from './useRemoteLink';

export default function RemoteScreen() {
  const link = useRemoteLink();
  const run = useShutterRun((state) => state.run);
  const [release, setRelease] = useState(FIRST_RELEASE);
  const { action, typed, plan } = describeRelease(release);
  const errors = validateRun(typed);
  const canStart = link.canShoot && Object.keys(errors).length === 0;

  const footer = (
    <>
      {run && <RunCounter run={run} />}
      {run?.active ? (
        <Button kind="danger" icon="stop-outline" label="Stop" onPress={stopRun} />
      ) : (
        <Button
          kind="primary"
          icon="aperture-outline"
          label={action}
          disabled={!canStart}
          onPress={() => startRun(plan)}
        />
      )}
    </>
  );
  return (
    <Screen title="Remote" footer={footer}>
      <LinkStatus link={link} />
      <ReleaseForm value={release} errors={errors} disabled={!link.canShoot || run?.active} onChange={setRelease} />
      <ExposureControls link={link} />
      <QuickSwitch link={link} disabled={run?.active} />
    </Screen>
  );
}
