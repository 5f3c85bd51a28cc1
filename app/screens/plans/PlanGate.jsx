import { Button, EmptyState, Screen } from '../../components';
import useEntitled from '../../hooks/useEntitled';
import { Paywall } from '../purchases';
import { FEATURE } from './wording';

/** Its children are a whole screen, shown when planning is unlocked and the plan is not `missing`. */
export default function PlanGate({ missing, navigation, children }) {
  const entitled = useEntitled();
  if (entitled && !missing) return children;
  return (
    <Screen title="Plan">
      <Paywall feature={FEATURE}>
        <EmptyState icon="sunny-outline" title="This plan is not on this device" text="It may have been deleted.">
          <Button label="Open plans" onPress={() => navigation.navigate('Tabs', { screen: 'Plans' }, { pop: true })} />
        </EmptyState>
      </Paywall>
    </Screen>
  );
}
