import { useNavigation } from '@react-navigation/native';
import { Button, Column, Grow, Icon, IconButton, ListRow, Row, Sheet, attempt, confirm } from '../../components';
import { forgetCamera, switchCamera } from '../../stores/cameraChoice';
import { cameraName, useCameras } from '../../stores/cameras';
import { colors } from '../../theme';
import { formatMoment } from './send/wording';

export default function CameraList({ current, onClose }) {
  const navigation = useNavigation();
  const cameras = useCameras((state) => state.list);
  const closeThen = (work) => () => {
    onClose();
    attempt(work);
  };
  async function forget(camera) {
    const bond =
      camera.pairing && !camera.demo
        ? ' Before pairing it again, forget it in the phone’s Bluetooth settings too.'
        : '';
    const message = `Its slots stay as they are, and so do its backups.${bond}`;
    if (await confirm({ title: `Forget ${cameraName(camera)}?`, message, action: 'Forget', destructive: true }))
      await forgetCamera(camera);
  }
  return (
    <Sheet title="Your cameras" onClose={onClose}>
      <Column gap={0}>
        {cameras.map((camera) => {
          const isCurrent = camera.id === current.id;
          return (
            <Row key={camera.id}>
              <Grow>
                <ListRow
                  role="radio"
                  aria-checked={isCurrent}
                  leading={
                    <Icon
                      name={isCurrent ? 'radio-button-on' : 'radio-button-off'}
                      color={isCurrent ? colors.accent : colors.caption}
                    />
                  }
                  label={cameraName(camera)}
                  detail={`Last seen ${formatMoment(camera.lastSeen)}`}
                  trailing={false}
                  onPress={closeThen(() => switchCamera(camera.id))}
                />
              </Grow>
              <IconButton
                label={`Forget ${cameraName(camera)}`}
                icon="trash-outline"
                onPress={closeThen(() => forget(camera))}
              />
            </Row>
          );
        })}
      </Column>
      <Button icon="add-outline" label="Pair another camera" onPress={closeThen(() => navigation.navigate('Pair'))} />
    </Sheet>
  );
}
