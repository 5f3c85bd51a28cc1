import { useState } from 'react';
import { View } from '@tamagui/core';
import { validateDecision } from '../../../core/account';
import {
  Button,
  Caption,
  Card,
  FormFooter,
  Grow,
  Heading,
  Notice,
  RecipePicture,
  Row,
  SettingsGrid,
  Sheet,
  TextField,
  notify,
} from '../../components';
import useForm from '../../hooks/useForm';
import useTask from '../../hooks/useTask';
import { decide, isOvertaken } from '../../stores/curation';
import { radius } from '../../theme';

const SUBMISSION = { yes: { decision: 'approve', label: 'Approve' }, no: { decision: 'reject', label: 'Reject' } };
const REMOVAL = { yes: { decision: 'dismiss', label: 'Keep it' }, no: { decision: 'takedown', label: 'Take down' } };

export default function QueueEntry({ recipe }) {
  const { status, removalRequests } = recipe.listing;
  const { yes, no } = status === 'pending' ? SUBMISSION : REMOVAL;
  const [isAsking, setIsAsking] = useState(false);
  const form = useForm({ reason: '' }, validateDecision);
  const { busy, error, run } = useTask();

  async function settle({ decision }, reason) {
    try {
      await decide(recipe.id, decision, reason);
    } catch (failure) {
      if (!isOvertaken(failure)) throw failure;
      // This card is about to leave the queue, and would take the message with it.
      notify(`“${recipe.name}”: ${failure.message}`);
    }
    setIsAsking(false);
  }

  return (
    <Card role="group" aria-label={recipe.name}>
      <View>
        <Heading>{recipe.name}</Heading>
        <Caption>{[`by ${recipe.maker}`, ...recipe.tags.map((tag) => `#${tag}`)].join('  ')}</Caption>
      </View>
      {removalRequests.map(({ reason, contact }) => (
        <Notice
          key={reason + contact}
          tone="warning"
          title="Removal requested"
          text={[reason, contact].filter(Boolean).join('\n')}
        />
      ))}
      {recipe.photos.map((photo, index) => (
        <View
          key={photo.remoteUrl}
          aspectRatio={photo.width / photo.height}
          borderRadius={radius.control}
          overflow="hidden"
        >
          <RecipePicture full baseSim={recipe.baseSim} photo={photo} label={`${recipe.name}, photo ${index + 1}`} />
        </View>
      ))}
      <SettingsGrid recipe={recipe} />
      {status === 'pending' && (
        <Caption>Approve only after shooting it on a real camera, as the verification standard says.</Caption>
      )}
      {error && <Notice tone="danger" text={error.message} />}
      <Row>
        <Grow>
          <Button kind="danger" label={`${no.label}…`} onPress={() => setIsAsking(true)} />
        </Grow>
        <Grow>
          <Button kind="primary" label={yes.label} busy={busy} onPress={() => run(() => settle(yes))} />
        </Grow>
      </Row>
      {isAsking && (
        <Sheet title={`${no.label} “${recipe.name}”`} onClose={() => setIsAsking(false)}>
          <TextField label="Reason" hint="Its creator is shown this." multiline {...form.field('reason')} />
          <FormFooter form={form} kind="danger" label={no.label} onSubmit={({ reason }) => settle(no, reason)} />
        </Sheet>
      )}
    </Card>
  );
}
