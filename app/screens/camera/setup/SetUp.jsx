import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { describeJob, layoutLimits, profileOf } from '../../../../core/camera';
import { Body, Button, CameraDrawing, Column, Heading, ListRow, Notice, Screen, attempt } from '../../../components';
import { useConnection } from '../../../stores/cameraManager';
import { shareLayout } from '../../../stores/layouts';
import Failure from './Failure';
import Start from './Start';

/** A camera whose layout has been learned. */
export default function SetUp({ camera, job, frame, onStart }) {
  const navigation = useNavigation();
  const { isOnCable } = useConnection(camera);
  const [isRedoing, setIsRedoing] = useState(false);
  if (isRedoing) return <Start {...{ camera, job, frame, onStart }} offer={{ need: 'learn', candidate: null }} />;

  const limits = layoutLimits(profileOf(camera));
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs'));
  return (
    <Screen {...frame} footer={<Button kind="primary" label="Done" onPress={leave} />}>
      <Column alignItems="center" gap={4} paddingTop={8}>
        <CameraDrawing width={180} lit />
        <Heading fontSize={24} marginTop={16} aria-live="polite">
          Ready to send
        </Heading>
        <Body tone="quiet" textAlign="center">
          {job?.state === 'done'
            ? describeJob(job)
            : `Set up on this ${camera.model}, for firmware ${camera.firmware}.`}
        </Body>
      </Column>
      <Failure job={job} camera={camera} />
      {isOnCable && (
        <Notice text={`Unplug the cable, and switch the camera off and on.${camera.pairing ? '' : ' Then pair it.'}`} />
      )}
      {limits.length > 0 && <Notice tone="warning" text={limits.join('\n')} />}
      <Column gap={0}>
        <ListRow
          icon="share-outline"
          label="Share this layout"
          detail={`Saves other ${camera.model} owners work. Offsets only: no serial, names or settings`}
          trailing={false}
          onPress={() => attempt(() => shareLayout(camera))}
        />
        <ListRow icon="refresh-outline" label="Set up again" onPress={() => setIsRedoing(true)} />
      </Column>
    </Screen>
  );
}
