import { describeRecord } from '../../../core/records';
import { Button, Caption, Column, Grow, ListRow, Row, attempt, confirm } from '../../components';
import { dropPhoto } from '../../stores/photos';
import { syncNow, useSync } from '../../stores/sync';
import { space } from '../../theme';

const NAMED_AT_MOST = 5;

const REASONS = {
  unsent: 'Syncs next time.',
  unopened: 'It cannot be opened here. Updating the app may help.',
  absent: 'It is neither here nor on the server. Sync the device that has it.',
};

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

function summarise({ state, error, waiting, photosLeft }) {
  if (state === 'running') return photosLeft > 1 ? `Syncing… ${counted(photosLeft, 'photo')} to go` : 'Syncing…';
  if (state === 'failed') return `${error.message} Your changes are kept, and sync will try again.`;
  if (state !== 'partial') return state === 'synced' ? 'Up to date' : 'Waiting';
  const noun = waiting.every(({ kind }) => kind === 'photo') ? 'photo' : 'item';
  return `${counted(waiting.length, noun)} not synced`;
}

async function confirmDrop({ id, name }) {
  const message = 'It is removed on every device, also on one that still has it.';
  if (!(await confirm({ title: `Remove the photo from “${name}”?`, message, action: 'Remove', destructive: true })))
    return;
  await dropPhoto(id);
}

function WaitingRow({ item }) {
  return (
    <Row>
      <Grow>
        <Caption>{`${describeRecord(item)}: ${item.message ?? REASONS[item.reason]}`}</Caption>
      </Grow>
      {item.reason === 'absent' && (
        <Button
          kind="plain"
          label="Remove"
          aria-label={`Remove the missing photo of ${item.name}`}
          onPress={() => attempt(() => confirmDrop(item))}
        />
      )}
    </Row>
  );
}

export default function SyncStatus() {
  const sync = useSync();
  const { state, waiting } = sync;
  return (
    <>
      <ListRow
        icon={['failed', 'partial'].includes(state) ? 'cloud-offline-outline' : 'sync-outline'}
        label="Sync now"
        detail={summarise(sync)}
        trailing={false}
        onPress={syncNow}
      />
      {state !== 'failed' && waiting.length > 0 && (
        <Column gap={space.sm} paddingVertical={space.sm}>
          {waiting.slice(0, NAMED_AT_MOST).map((item) => (
            <WaitingRow key={`${item.kind} ${item.id}`} item={item} />
          ))}
          {waiting.length > NAMED_AT_MOST && <Caption>{`And ${waiting.length - NAMED_AT_MOST} more.`}</Caption>}
        </Column>
      )}
    </>
  );
}
