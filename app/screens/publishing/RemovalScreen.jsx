import { validateRemovalRequest } from '../../../core/account';
import { Body, FormFooter, Screen, TextField, confirmDiscard, notify } from '../../components';
import useForm from '../../hooks/useForm';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import { askForRemoval, decide } from '../../stores/curation';
import { useIsCurator } from '../../stores/session';

export default function RemovalScreen({ navigation, route }) {
  const { id } = route.params;
  const isCurator = useIsCurator();
  const form = useForm({ reason: '', contact: '' }, validateRemovalRequest);
  const guard = useLeaveGuard(form.isChanged, confirmDiscard);

  async function send(details) {
    await (isCurator ? decide(id, 'takedown', details.reason) : askForRemoval(id, details));
    guard.release();
    notify(isCurator ? 'Taken down' : 'Sent to the curators');
    navigation.goBack();
  }

  return (
    <Screen
      title={isCurator ? 'Take down' : 'Ask for removal'}
      footer={<FormFooter form={form} label={isCurator ? 'Take down' : 'Send request'} onSubmit={send} />}
    >
      <Body tone="quiet">
        {isCurator
          ? 'The recipe and its photos leave Discover. Its creator is shown your reason.'
          : 'If this recipe or one of its photos is yours, or should not be here, tell the curators why. No account is needed.'}
      </Body>
      <TextField label="Reason" multiline {...form.field('reason')} />
      {!isCurator && (
        <TextField
          label="Your e-mail (optional)"
          hint="Only curators see it."
          inputMode="email"
          autoCapitalize="none"
          {...form.field('contact')}
        />
      )}
    </Screen>
  );
}
