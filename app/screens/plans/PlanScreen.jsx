import { View } from '@tamagui/core';
import { draftOf } from '../../../core/light';
import { Body, Button, CheckRow, IconButton, Screen, Section, Title, attempt, notify } from '../../components';
import useLookSet from '../../hooks/useLookSet';
import { deletePlan, markItem, setRemind, usePlans } from '../../stores/plans';
import { space } from '../../theme';
import LeaveReminder from './LeaveReminder';
import LightCard from './LightCard';
import LookPrints from './LookPrints';
import PlanGate from './PlanGate';
import { CHECKLISTS, describeClock, placeUnlessTitle } from './wording';

function Checklist({ plan, checklist }) {
  const items = plan[checklist.list];
  if (items.length === 0) return null;
  return (
    <Section title={checklist.title} gap={0}>
      {items.map((item, index) => (
        <CheckRow
          key={index}
          label={item.text}
          checked={item[checklist.mark]}
          onChange={(value) => attempt(() => markItem(plan.id, checklist, index, value))}
        />
      ))}
    </Section>
  );
}

function PlanView({ plan, navigation }) {
  const draft = draftOf(plan);
  const looks = useLookSet(plan);
  async function remove() {
    const undo = await deletePlan(plan);
    navigation.navigate('Tabs', { screen: 'Plans' }, { pop: true });
    notify('Plan deleted', { label: 'Undo', onPress: () => attempt(undo) });
  }
  const edit = () => navigation.navigate('PlanEditor', { id: plan.id });
  const load = () => navigation.navigate('LoadPalette', looks.loadParams);
  return (
    <Screen
      heading={false}
      actions={
        <>
          <IconButton label="Delete plan" icon="trash-outline" onPress={() => attempt(remove)} />
          <IconButton label="Edit plan" icon="create-outline" onPress={edit} />
        </>
      }
      footer={looks.loadParams && <Button kind="primary" label="Send recipes to camera" onPress={load} />}
    >
      <View gap={space.xs}>
        <Title>{plan.title}</Title>
        <Body tone="quiet" figures>
          {[describeClock(draft), ...placeUnlessTitle(plan)].join(' · ')}
        </Body>
      </View>
      <LightCard draft={draft} time={draft.time} />
      <LeaveReminder plan={plan} remind={plan.remind} onChange={(remind) => setRemind(plan.id, remind)} />
      {CHECKLISTS.map((checklist) => (
        <Checklist key={checklist.list} plan={plan} checklist={checklist} />
      ))}
      {(looks.loadParams || looks.lost) && (
        <Section title="Recipes">
          <LookPrints looks={looks} />
        </Section>
      )}
    </Screen>
  );
}

export default function PlanScreen({ navigation, route }) {
  const plan = usePlans((state) => state.byId.get(route.params?.id));
  return (
    <PlanGate missing={!plan} navigation={navigation}>
      <PlanView plan={plan} navigation={navigation} />
    </PlanGate>
  );
}
