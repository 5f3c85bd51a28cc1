import { Body, Button, Sheet } from '../../components';
import { usePurchases } from '../../stores/purchases';
import { NO_STORE } from './wording';

/** Where a store would show its payment sheet. */
export default function ApprovalSheet() {
  const approval = usePurchases((state) => state.approval);
  if (!approval) return null;
  const { product, answer } = approval;
  return (
    <Sheet title={product.title} onClose={() => answer(false)}>
      <Body tone="quiet">{`${NO_STORE} It does not renew.`}</Body>
      <Button kind="primary" label="Confirm" onPress={() => answer(true)} />
      <Button kind="plain" label="Cancel" onPress={() => answer(false)} />
    </Sheet>
  );
}
