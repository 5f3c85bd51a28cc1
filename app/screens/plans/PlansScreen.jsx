import { FlashList } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import { draftOf, shownZone } from '../../../core/light';
import { Body, Button, Caption, EmptyState, Screen } from '../../components';
import useEntitled from '../../hooks/useEntitled';
import useNow from '../../hooks/useNow';
import { usePlans } from '../../stores/plans';
import { space } from '../../theme';
import { Paywall } from '../purchases';
import LightTimeline from './LightTimeline';
import { PlanFrame } from './Plans.styles';
import { CHECKLISTS, FEATURE, describeClock, placeUnlessTitle } from './wording';

const LIST_PADDING = { paddingHorizontal: space.lg, paddingTop: space.sm };

// A shoot that has begun stays among the coming ones for the rest of its day.
const STILL_CURRENT_MS = 12 * 3_600_000;

function PlanCard({ plan, isPast, onPress }) {
  const { lat, lng, date, time } = draftOf(plan);
  const progress = CHECKLISTS.filter(({ list }) => plan[list].length > 0).map(
    ({ list, mark }) => `${plan[list].filter((item) => item[mark]).length} of ${plan[list].length} ${mark}`,
  );
  const details = [...placeUnlessTitle(plan), ...progress].join(' · ');
  return (
    <PlanFrame onPress={onPress}>
      <View gap={2}>
        <Caption figures>{`${isPast ? 'Past · ' : ''}${describeClock({ date, time })}`}</Caption>
        <Body fontFamily="strong" fontSize={18} tone={isPast ? 'quiet' : undefined} numberOfLines={2}>
          {plan.title}
        </Body>
        {details ? <Caption numberOfLines={2}>{details}</Caption> : null}
      </View>
      <LightTimeline compact day={{ lat, lng, date, timeZone: shownZone(plan) }} time={time} />
    </PlanFrame>
  );
}

function PlanList({ onOpen }) {
  const { list, status } = usePlans();
  const now = useNow();
  if (status === 'failed') {
    return (
      <EmptyState icon="warning-outline" title="Your plans could not be read" text="Nothing was deleted.">
        <Button label="Try again" onPress={() => usePlans.load()} />
      </EmptyState>
    );
  }
  if (list.length === 0) {
    return (
      <EmptyState
        icon="sunny-outline"
        title="No shoots planned"
        text="Pick a place and a day to see its golden and blue hours, and when to leave."
      />
    );
  }
  const isPast = (plan) => Date.parse(plan.start) + STILL_CURRENT_MS < now;
  const byStart = [...list].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  return (
    <FlashList
      data={[...byStart.filter((plan) => !isPast(plan)), ...byStart.filter(isPast).reverse()]}
      keyExtractor={(plan) => plan.id}
      renderItem={({ item }) => <PlanCard plan={item} isPast={isPast(item)} onPress={() => onOpen(item.id)} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_PADDING}
    />
  );
}

export default function PlansScreen({ navigation }) {
  const entitled = useEntitled();
  const create = (
    <Button kind="primary" icon="add" label="New plan" onPress={() => navigation.navigate('PlanEditor')} />
  );
  return (
    <Screen title="Plans" scroll={!entitled} footer={entitled && create}>
      <Paywall feature={FEATURE}>
        <PlanList onOpen={(id) => navigation.navigate('Plan', { id })} />
      </Paywall>
    </Screen>
  );
}
