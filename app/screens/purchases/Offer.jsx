import { Body, Button, Caption, Column, Heading, Notice, notify } from '../../components';
import useTask from '../../hooks/useTask';
import { buyProduct, restorePurchases, usePurchases } from '../../stores/purchases';
import { space } from '../../theme';
import ApprovalSheet from './ApprovalSheet';
import ProFeatures from './ProFeatures';
import { NO_STORE, expiryOf } from './wording';

async function buy(productId) {
  await buyProduct(productId);
  notify('Pro is unlocked');
}

async function restore() {
  const found = await restorePurchases();
  if (found.length === 0) throw new Error('There is no purchase to restore.');
  if (!found.some(({ active }) => active)) throw new Error('The only purchase found has expired.');
  notify('Purchase restored');
}

export default function Offer({ title }) {
  const { products, entitlements, problem } = usePurchases();
  const task = useTask();
  const lapsed = entitlements.find(({ active }) => !active);
  const failure = task.error?.message ?? problem;
  return (
    <Column gap={space.lg}>
      <Column gap={space.xs}>
        <Heading>{title}</Heading>
        <Body tone="quiet">The library, scanning and sending to the camera are free.</Body>
      </Column>
      {lapsed && (
        <Notice
          tone="warning"
          title={`Pro expired on ${expiryOf(lapsed)}`}
          text="Nothing was deleted. Your plans are kept, and are still exported and synced."
        />
      )}
      <ProFeatures />
      {failure ? <Notice tone={task.error?.kind === 'failed' ? 'danger' : 'info'} text={failure} /> : null}
      <Column gap={space.sm}>
        {products.map(({ id, title: name }) => (
          <Button
            key={id}
            kind="primary"
            label={`Unlock ${name}`}
            disabled={task.busy}
            onPress={() => task.run(() => buy(id))}
          />
        ))}
        <Button kind="plain" label="Restore purchases" disabled={task.busy} onPress={() => task.run(restore)} />
        <Caption textAlign="center">{NO_STORE}</Caption>
      </Column>
      {task.busy && <ApprovalSheet />}
    </Column>
  );
}
