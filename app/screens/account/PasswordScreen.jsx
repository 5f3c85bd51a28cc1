import { validatePasswordChange } from '../../../core/account';
import { Caption, FormFooter, Screen, SignInPrompt, TextField, notify } from '../../components';
import useForm from '../../hooks/useForm';
import { changePassword, useAccount } from '../../stores/session';
import { CURRENT_PASSWORD, NEW_PASSWORD } from './inputs';

const TITLE = 'Change password';

export default function PasswordScreen({ navigation }) {
  const account = useAccount();
  const form = useForm({ password: '', newPassword: '' }, validatePasswordChange);
  if (!account) return <SignInPrompt title={TITLE} />;

  async function change(passwords) {
    await changePassword(passwords);
    notify('Password changed');
    navigation.goBack();
  }

  return (
    <Screen title={TITLE} footer={<FormFooter form={form} label={TITLE} onSubmit={change} />}>
      <TextField label="Current password" {...CURRENT_PASSWORD} {...form.field('password')} />
      <TextField label="New password" {...NEW_PASSWORD} {...form.field('newPassword')} />
      <Caption>Your other devices will be signed out.</Caption>
    </Screen>
  );
}
