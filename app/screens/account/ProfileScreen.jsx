import { useState } from 'react';
import { ACCOUNT_LIMITS, validateProfile } from '../../../core/account';
import {
  Avatar,
  Button,
  CheckRow,
  FormFooter,
  Screen,
  SignInPrompt,
  TextField,
  Wrap,
  attempt,
  confirmDiscard,
  notify,
} from '../../components';
import { pickPictures, shrinkPicture } from '../../device/pictures';
import useForm from '../../hooks/useForm';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import { updateProfile, useSession } from '../../stores/session';

const TITLE = 'Edit profile';

export default function ProfileScreen({ navigation }) {
  // Not `useAccount`: what was typed stays through a session that ends.
  const account = useSession((state) => state.account);
  return account ? (
    <ProfileForm key={account.id} account={account} onDone={navigation.goBack} />
  ) : (
    <SignInPrompt title={TITLE} />
  );
}

function ProfileForm({ account: newest, onDone }) {
  // Only what differs from the profile as it was opened is saved, so that changes from another device stay.
  const [account] = useState(newest);
  const form = useForm({ displayName: account.displayName, bio: account.bio }, validateProfile);
  const [anonymousDefault, setAnonymousDefault] = useState(account.anonymousDefault);
  const [avatar, setAvatar] = useState({ remoteUrl: account.avatarUrl });
  const isChanged =
    form.isChanged || anonymousDefault !== account.anonymousDefault || avatar.remoteUrl !== account.avatarUrl;
  const guard = useLeaveGuard(isChanged, confirmDiscard);

  async function chooseAvatar() {
    const [picked] = await pickPictures(1);
    if (picked) setAvatar(await shrinkPicture(picked.uri));
  }

  async function save(values) {
    const changed = Object.entries({ ...values, anonymousDefault }).filter(([key, value]) => value !== account[key]);
    const isNewAvatar = avatar.remoteUrl !== account.avatarUrl;
    await updateProfile({ ...Object.fromEntries(changed), ...(isNewAvatar && { avatar: avatar.uri ? avatar : null }) });
    guard.release();
    notify('Profile saved');
    onDone();
  }

  return (
    <Screen title={TITLE} footer={<FormFooter form={form} label="Save" onSubmit={save} />}>
      <Wrap>
        <Avatar name={form.values.displayName} photo={avatar} />
        <Button label="Choose picture" onPress={() => attempt(chooseAvatar)} />
        {Boolean(avatar.uri ?? avatar.remoteUrl) && (
          <Button kind="plain" label="Remove" onPress={() => setAvatar({ remoteUrl: null })} />
        )}
      </Wrap>
      <TextField label="Display name" {...form.field('displayName')} />
      <TextField label="Bio" multiline hint={`Up to ${ACCOUNT_LIMITS.bio.max} characters.`} {...form.field('bio')} />
      <CheckRow
        label="Publish anonymously by default"
        detail="You can still choose each time."
        checked={anonymousDefault}
        onChange={setAnonymousDefault}
      />
    </Screen>
  );
}
