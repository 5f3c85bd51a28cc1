import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { cameraName, describeScope, listedBackups } from '../../../../core/camera';
import { Button, Caption, EmptyState, ListRow, Screen } from '../../../components';
import { useBackups } from '../../../stores/backups';
import { useCurrentCamera } from '../../../stores/cameras';
import { space } from '../../../theme';
import { formatMoment } from '../wording';
import BackupSheet from './BackupSheet';
import ScopeSheet from './ScopeSheet';

const LIST_PADDING = { paddingHorizontal: space.lg, paddingBottom: space.lg };
const CAUSES = { send: 'a send', restore: 'a restore', undo: 'an undo' };

function BackupRow({ backup, onPress }) {
  const isManual = backup.purpose === 'manual';
  const name = backup.slots[backup.slot]?.name;
  return (
    <ListRow
      icon={backup.scope === 'full' ? 'camera-outline' : isManual ? 'film-outline' : 'time-outline'}
      label={[describeScope(backup), name].filter(Boolean).join(' · ')}
      detail={`${formatMoment(backup.createdAt)}${isManual ? '' : `, before ${CAUSES[backup.cause] ?? CAUSES.send}`}\n${cameraName(backup)}`}
      onPress={onPress}
    />
  );
}

export default function BackupsScreen({ navigation }) {
  const camera = useCurrentCamera();
  const backups = listedBackups(useBackups((state) => state.list));
  const [opened, setOpened] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const show = (job) => job && navigation.navigate('Transfer', { id: job.id });

  const footer = camera ? (
    <Button kind="primary" icon="archive-outline" label="Back up now" onPress={() => setIsChoosing(true)} />
  ) : (
    <Button kind="primary" icon="bluetooth-outline" label="Pair a camera" onPress={() => navigation.navigate('Pair')} />
  );
  return (
    <Screen title="Backups" scroll={false} footer={footer}>
      {backups.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title="No backups yet"
          text="Keep a copy of one slot or of the whole camera. Each send or restore also adds a copy of what it replaces."
        />
      ) : (
        <FlashList
          data={backups}
          renderItem={({ item }) => <BackupRow backup={item} onPress={() => setOpened(item)} />}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={LIST_PADDING}
          ListFooterComponent={
            <Caption paddingTop={space.md}>
              Backups stay on this device unless you export them. Even a backup of one slot can hold the camera’s serial
              number and Wi-Fi password.
            </Caption>
          }
        />
      )}
      {opened && <BackupSheet backup={opened} camera={camera} onStart={show} onClose={() => setOpened(null)} />}
      {isChoosing && <ScopeSheet camera={camera} onStart={show} onClose={() => setIsChoosing(false)} />}
    </Screen>
  );
}
