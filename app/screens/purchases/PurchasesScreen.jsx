import { Button, Caption, Column, Notice, Screen, attempt } from '../../components';
import useEntitled from '../../hooks/useEntitled';
import { switchOffPurchases, usePurchases } from '../../stores/purchases';
import Offer from './Offer';
import ProFeatures from './ProFeatures';
import { NO_STORE, expiryOf } from './wording';

function Unlocked() {
  const entitlement = usePurchases((state) => state.entitlements.find(({ active }) => active));
  return (
    <>
      <Notice
        tone="success"
        title={entitlement.expiresAt ? `Pro is active until ${expiryOf(entitlement)}` : 'Pro is active'}
        text={NO_STORE}
      />
      <ProFeatures />
      <Column>
        <Button label="Lock on this device" onPress={() => attempt(switchOffPurchases)} />
        <Caption textAlign="center">Nothing is deleted, and Restore purchases unlocks it again.</Caption>
      </Column>
    </>
  );
}

export default function PurchasesScreen() {
  const entitled = useEntitled();
  return <Screen title="Purchases">{entitled ? <Unlocked /> : <Offer title="Three more tools with Pro" />}</Screen>;
}
