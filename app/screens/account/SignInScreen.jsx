import { useState } from 'react';
import { validateRegistration, validateSignIn } from '../../../core/account';
import { Button, Caption, FormFooter, Notice, Screen, TextField } from '../../components';
import useForm from '../../hooks/useForm';
import { register, signIn, useSession } from '../../stores/session';
import { CURRENT_PASSWORD, EMAIL, NEW_PASSWORD } from './inputs';

export default function SignInScreen({ navigation }) {
  const ended = useSession(({ account, token }) => (token ? null : account));
  const [isNew, setIsNew] = useState(false);
  const form = useForm(
    { email: ended?.email ?? '', password: '', displayName: '' },
    isNew ? validateRegistration : validateSignIn,
  );
  const title = isNew ? 'Create account' : 'Sign in';

  async function enter(values) {
    await (isNew ? register : signIn)(values);
    navigation.goBack();
  }

  return (
    <Screen title={title} footer={<FormFooter form={form} label={title} onSubmit={enter} />}>
      {ended && (
        <Notice
          tone="warning"
          title="Your session has ended"
          text="Your work is kept on this device, and is sent once you sign in again."
        />
      )}
      {isNew && (
        <TextField
          label="Display name"
          hint="Shown on what you publish."
          autoComplete="name"
          {...form.field('displayName')}
        />
      )}
      <TextField label="E-mail" {...EMAIL} {...form.field('email')} />
      <TextField
        label="Password"
        {...(isNew ? NEW_PASSWORD : CURRENT_PASSWORD)}
        onSubmitEditing={() => form.submit(enter)}
        {...form.field('password')}
      />
      <Button
        kind="plain"
        label={isNew ? 'I already have an account' : 'I am new here'}
        onPress={() => setIsNew(!isNew)}
      />
      <Caption>
        Recipes, photos, palettes and plans on this device are synced to the account, but those of another account are
        put away until it signs in again. If you forget your password, whoever runs the server can reset it.
      </Caption>
    </Screen>
  );
}
