import { useFocusEffect } from '@react-navigation/native';
import { isActive } from '../../../../core/camera';
import { validateRun } from '../../../../core/camera/jobs/shutter-run';
import { Button, Screen } from '../../../components';
import { cameraManager } from '../../../stores/cameraManager';
import { startRun, useRelease, useShutterRun } from '../../../stores/remote';
import { holdWifi, useWifiState } from '../../../stores/wifiRemote';
import ExposureControls from './ExposureControls';
import LinkStatus from './LinkStatus';
import QuickSwitch from './QuickSwitch';
import ReleaseForm, { describeRelease } from './ReleaseForm';
import RunCounter from './RunCounter';
import useRemoteLink from './useRemoteLink';

export default function RemoteScreen() {
  useFocusEffect(holdWifi);
  const link = useRemoteLink();
  const run = useShutterRun(link.camera);
  const isRunning = Boolean(run) && isActive(run);
  const release = useRelease();
  const { action, title, typed, plan } = describeRelease(release);
  const errors = validateRun(typed);
  // A press would wait behind the handover, and fire long after it was meant.
  const isHandingOver = useWifiState(({ phase }) => phase === 'starting' || phase === 'ending');
  const canStart = link.can.shutter.isReady && !isHandingOver && Object.keys(errors).length === 0;

  const footer = (
    <>
      {run && <RunCounter run={run} />}
      {isRunning ? (
        <Button kind="danger" icon="stop-outline" label="Stop" onPress={() => cameraManager.cancelJob(run.id)} />
      ) : (
        <Button
          kind="primary"
          icon="aperture-outline"
          label={action}
          disabled={!canStart}
          onPress={() => startRun(link.camera, { title, plan })}
        />
      )}
    </>
  );
  return (
    <Screen title="Remote" footer={footer}>
      <LinkStatus link={link} isShooting={isRunning} />
      <ReleaseForm
        value={release}
        errors={errors}
        disabled={!link.can.shutter.isReady || isRunning}
        onChange={(next) => useRelease.setState(next)}
      />
      <ExposureControls link={link} isShooting={isRunning} />
      <QuickSwitch link={link} disabled={isRunning || isHandingOver} />
    </Screen>
  );
}
