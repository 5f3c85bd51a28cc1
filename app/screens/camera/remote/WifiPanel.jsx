import { setStringAsync } from 'expo-clipboard';
import { Body, Button, Caption, Card, Column, Notice, ProgressBar, Strong, attempt, notify } from '../../../components';
import { cameraManager } from '../../../stores/cameraManager';
import { demoBody } from '../../../stores/demo';
import { useWifiState, wifiRemote } from '../../../stores/wifiRemote';

function NetworkDetail({ label, value }) {
  return (
    <Column gap={0}>
      <Caption>{label}</Caption>
      <Strong userSelect="text">{value}</Strong>
    </Column>
  );
}

function JoinByHand({ network: { ssid, password, reason } }) {
  const copy = () => attempt(() => setStringAsync(password).then(() => notify('Password copied')));
  return (
    <Card role="alert">
      <Strong>Join it by hand</Strong>
      <Body tone="quiet">{`${reason} Join it in the phone’s Wi-Fi settings, as a hidden network if it is not listed.`}</Body>
      <NetworkDetail label="Network" value={ssid} />
      <NetworkDetail label="Password" value={password || 'None'} />
      {password ? <Button label="Copy password" icon="copy-outline" onPress={copy} /> : null}
      <Button label="I have joined" onPress={wifiRemote.confirmJoined} />
      <Button kind="plain" label="Cancel" onPress={wifiRemote.end} />
    </Card>
  );
}

function Starting({ camera, step, awaitsOk }) {
  const pressOk = () => demoBody(camera.model).setSwitches({ awaitsOk: false });
  return (
    <Card aria-live="polite">
      {awaitsOk && <Strong>{step.description}</Strong>}
      <ProgressBar label={awaitsOk ? 'Waiting for the camera…' : step.description} value={step.progress} />
      {awaitsOk && camera.demo && <Button label="Press OK on the demo camera" onPress={pressOk} />}
      <Button kind="plain" label="Cancel" onPress={wifiRemote.end} />
    </Card>
  );
}

/** The way to the camera's Wi-Fi, until it is on. */
export default function WifiPanel({ link: { camera, profile }, isShooting }) {
  const { cameraId, phase, step, awaitsOk, network, error } = useWifiState();
  const { wifi: port, noWifiReason } = cameraManager.portsOf(camera);
  const isOwn = cameraId === camera.id;

  if (!port) return <Notice title="Wi-Fi is not available here" text={noWifiReason} />;
  if (isOwn && network) return <JoinByHand network={network} />;
  if (isOwn && phase === 'starting') return <Starting {...{ camera, step, awaitsOk }} />;
  if (isOwn && phase === 'on') return null;
  if (phase !== 'off') return <Button label="Ending Wi-Fi…" busy />;

  const failure = isOwn && error;
  const evidence = camera.demo ? '' : ` Not confirmed on the ${profile.model}.`;
  return (
    <Notice
      tone={failure ? 'danger' : 'info'}
      text={failure || `ISO, aperture and compensation go over the camera’s own Wi-Fi.${evidence}`}
    >
      <Button label="Connect Wi-Fi" icon="wifi" disabled={isShooting} onPress={() => wifiRemote.start(camera.id)} />
    </Notice>
  );
}
