import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { PLAN_LIMITS, draftOf, planOf, validateDraft } from '../../../core/light';
import {
  Body,
  Button,
  FieldNote,
  Grow,
  NumberField,
  Row,
  Screen,
  Section,
  TextField,
  confirmDiscard,
} from '../../components';
import { input } from '../../components/Input.styles';
import ClockPicker from '../../device/ClockPicker';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useTask from '../../hooks/useTask';
import { savePlan, usePlans } from '../../stores/plans';
import ChecklistField from './ChecklistField';
import LeaveReminder from './LeaveReminder';
import LightCard from './LightCard';
import LookSetField from './LookSetField';
import PlaceField from './PlaceField';
import PlanGate from './PlanGate';
import { CHECKLISTS } from './wording';

const blankDraft = () => ({
  title: '',
  placeName: '',
  date: format(addDays(Date.now(), 1), 'yyyy-MM-dd'),
  time: '18:00',
  travelMin: 30,
  remind: false,
  shots: [],
  gear: [],
  paletteId: null,
  recipeIds: [],
});

function ClockField({ mode, label, draft, onChange }) {
  return (
    <Grow gap={6} minWidth={150}>
      <Body>{label}</Body>
      <ClockPicker
        mode={mode}
        label={label}
        value={draft[mode]}
        style={input}
        onChange={(value) => onChange({ [mode]: value })}
      />
    </Grow>
  );
}

function PlanForm({ plan, navigation }) {
  const [original] = useState(() => (plan ? draftOf(plan) : blankDraft()));
  const [draft, setDraft] = useState(original);
  const [tried, setTried] = useState(false);
  const saving = useTask();
  const guard = useLeaveGuard(JSON.stringify(draft) !== JSON.stringify(original), confirmDiscard);
  const change = (values) => setDraft((old) => ({ ...old, ...values }));
  const errors = validateDraft(draft);
  const [fault] = Object.values(errors);

  async function save() {
    setTried(true);
    const saved = !fault && (await saving.run(() => savePlan(draft, plan)));
    if (!saved) return;
    guard.release();
    navigation.popTo('Plan', { id: saved.id });
  }

  return (
    <Screen
      title={plan ? 'Edit plan' : 'New plan'}
      footer={
        <>
          <FieldNote error={tried && fault ? `Not saved. ${fault}` : saving.error?.message} />
          <Button kind="primary" label="Save" busy={saving.busy} onPress={save} />
        </>
      }
    >
      <TextField
        label="Title"
        placeholder={draft.placeName || 'Optional'}
        value={draft.title}
        maxLength={PLAN_LIMITS.title}
        onChangeText={(title) => change({ title })}
      />
      <PlaceField place={errors.place ? null : draft} error={tried && errors.place} onChange={change} />
      <Section title="Start (local time)">
        <Row alignItems="flex-start" flexWrap="wrap">
          <ClockField mode="date" label="Date" draft={draft} onChange={change} />
          <ClockField mode="time" label="Time" draft={draft} onChange={change} />
        </Row>
        <FieldNote error={errors.date ?? errors.time} hint={errors.place && 'Choose a place to see its light.'} />
        {!errors.place && !errors.date && (
          <LightCard draft={draft} time={errors.time ? null : draft.time} onPick={change} />
        )}
      </Section>
      <Section title="Getting there">
        <NumberField
          label="Travel minutes"
          value={draft.travelMin}
          min={0}
          max={PLAN_LIMITS.travelMin}
          step={5}
          error={errors.travelMin}
          onChange={(travelMin) => change({ travelMin })}
        />
        <LeaveReminder
          plan={fault ? null : planOf(draft)}
          remind={draft.remind}
          onChange={(remind) => change({ remind })}
        />
      </Section>
      {CHECKLISTS.map((checklist) => (
        <ChecklistField
          key={checklist.list}
          checklist={checklist}
          items={draft[checklist.list]}
          onChange={(items) => change({ [checklist.list]: items })}
        />
      ))}
      <LookSetField draft={draft} onChange={change} />
    </Screen>
  );
}

export default function PlanEditorScreen({ navigation, route }) {
  const id = route.params?.id;
  // Read once: if a sync deletes the plan meanwhile, the edits stay on screen and saving brings it back.
  const [plan] = useState(usePlans((state) => state.byId.get(id)));
  return (
    <PlanGate missing={Boolean(id) && !plan} navigation={navigation}>
      <PlanForm plan={plan} navigation={navigation} />
    </PlanGate>
  );
}
