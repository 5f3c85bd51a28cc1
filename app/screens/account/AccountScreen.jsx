import { useFocusEffect } from '@react-navigation/native';
import {
  Avatar,
  Body,
  Button,
  Caption,
  Card,
  Column,
  Grow,
  Heading,
  ListRow,
  Row,
  Screen,
  Section,
  attempt,
} from '../../components';
import { refreshSession, useAccount, useSession } from '../../stores/session';
import { signOut } from '../../stores/sync';
import { space } from '../../theme';
import OwnRecipes from './OwnRecipes';
import shareAccountData from './shareAccountData';
import SyncStatus from './SyncStatus';

export default function AccountScreen({ navigation }) {
  const account = useAccount();
  const hasEnded = useSession((state) => Boolean(state.account) && !state.token);
  useFocusEffect(refreshSession);
  const open = (route, params) => () => navigation.navigate(route, params);
  return (
    <Screen title="Account">
      {account ? (
        <>
          <Row gap={space.lg}>
            <Avatar name={account.displayName} photo={{ remoteUrl: account.avatarUrl }} />
            <Grow>
              <Heading>{account.displayName}</Heading>
              <Caption>{account.email}</Caption>
            </Grow>
          </Row>
          <Column gap={0}>
            <SyncStatus />
            <ListRow
              icon="create-outline"
              label="Edit profile"
              detail="Name, bio, picture, anonymous default"
              onPress={open('Profile')}
            />
            <ListRow icon="person-outline" label="Your creator page" onPress={open('Creator', { id: account.id })} />
            {account.curator && (
              <ListRow icon="shield-checkmark-outline" label="Curator queue" onPress={open('ReviewQueue')} />
            )}
          </Column>
          <OwnRecipes key={account.id} accountId={account.id} />
        </>
      ) : (
        <Card>
          <Heading>{hasEnded ? 'Your session has ended' : 'Your recipes live on this device'}</Heading>
          <Body tone="quiet">
            {hasEnded
              ? 'Nothing was lost. Sign in again to go on syncing.'
              : 'Sign in to keep them in step across devices, and to publish your own.'}
          </Body>
          <Button kind="primary" label="Sign in" onPress={open('SignIn')} />
        </Card>
      )}
      <Section title="This app" gap={0}>
        <ListRow
          icon="download-outline"
          label="Export and import"
          detail="All your data, with photos"
          onPress={open('Archive')}
        />
        <ListRow icon="trash-outline" label="Recently deleted" onPress={open('RecentlyDeleted')} />
        <ListRow icon="key-outline" label="Purchases" onPress={open('Purchases')} />
        <ListRow icon="ribbon-outline" label="Verification standard" onPress={open('Standard')} />
        <ListRow
          icon="pulse-outline"
          label="Self-check"
          detail="Tries the app on this device"
          onPress={open('SelfCheck')}
        />
        <ListRow icon="lock-closed-outline" label="Privacy and credits" onPress={open('Privacy')} />
      </Section>
      {account && (
        <Section title="Your account" gap={0}>
          <ListRow
            icon="server-outline"
            label="Download account data"
            detail="All that the server holds, as JSON"
            trailing={false}
            onPress={() => attempt(shareAccountData)}
          />
          <ListRow icon="keypad-outline" label="Change password" onPress={open('Password')} />
          <ListRow
            icon="log-out-outline"
            label="Sign out"
            detail="Your recipes stay on this device"
            trailing={false}
            onPress={() => attempt(signOut)}
          />
          <ListRow icon="trash-outline" label="Delete account" onPress={open('CloseAccount')} />
        </Section>
      )}
    </Screen>
  );
}
