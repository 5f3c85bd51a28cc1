import { ListRow } from '../../components';
import { syncNow, useSync } from '../../stores/sync';

const STATES = {
  idle: 'Waiting',
  running: 'Syncing…',
  synced: 'Up to date',
  partial: 'Some records could not be opened here. Updating the app may help.',
};

export default function SyncStatus() {
  const { state, error } = useSync();
  const detail = STATES[state] ?? `${error.message} Your changes are kept, and sync will try again.`;
  return (
    <ListRow
      icon={state === 'failed' ? 'cloud-offline-outline' : 'sync-outline'}
      label="Sync now"
      detail={detail}
      trailing={false}
      onPress={syncNow}
    />
  );
}
