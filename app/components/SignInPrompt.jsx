import { useNavigation } from '@react-navigation/native';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Stands in for a screen that needs an account. */
export default function SignInPrompt({ title, text }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState icon="person-circle-outline" title="Sign in first" text={text}>
        <Button kind="primary" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      </EmptyState>
    </Screen>
  );
}
