import { validateSignIn } from '../../../core/account';
import { FormFooter, Notice, Screen, SignInPrompt, TextField, notify } from '../../components';
import useForm from '../../hooks/useForm';
import { useAccount } from '../../stores/session';
import { deleteAccount } from '../../stores/sync';
import { CURRENT_PASSWORD } from './inputs';

const TITLE = 'Delete account';

export default function CloseAccountScreen({ navigation }) {
  const account = useAccount();
  const form = useForm({ password: '' }, ({ password }) => validateSignIn({ email: account?.email, password }));
  if (!account) return <SignInPrompt title={TITLE} />;

  async function close({ password }) {
    await deleteAccount(password);
    notify('Account deleted');
    navigation.goBack();
  }

  return (
    <Screen title={TITLE} footer={<FormFooter form={form} kind="danger" label="Delete my account" onSubmit={close} />}>
      <Notice
        tone="warning"
        title="This cannot be undone"
        text="Your creator page, published recipes and synced data are deleted from the server. Everything on this device stays."
      />
      <TextField label="Password" {...CURRENT_PASSWORD} {...form.field('password')} />
    </Screen>
  );
}
