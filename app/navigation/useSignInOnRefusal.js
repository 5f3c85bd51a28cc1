import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSession } from '../stores/session';

/** Opens sign-in when the server ends the session. It goes on top, so that the screen beneath keeps its work. */
export default function useSignInOnRefusal() {
  const navigation = useNavigation();
  const wasRefused = useSession((state) => state.wasRefused);
  useEffect(() => {
    if (wasRefused) navigation.navigate('SignIn');
  }, [navigation, wasRefused]);
}
