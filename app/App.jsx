import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TamaguiProvider } from '@tamagui/core';
import { ConfirmHost, EmptyState, ToastHost } from './components';
import { queryClient } from './data/queries';
import { doubleTapGuard } from './device/doubleTap';
import GestureRoot from './device/GestureRoot';
import Navigator from './navigation/Navigator';
import { startDeferred } from './screens/deferred';
import { startUp } from './stores/startup';
import { FONT_FILES, colors } from './theme';
import { tamaguiConfig } from './theme/tamagui';

const ROOT = { flex: 1, backgroundColor: colors.ground };

// A browser keeps random ids, Bluetooth, USB and the camera from a page on plain HTTP.
const IS_INSECURE = Platform.OS === 'web' && !window.isSecureContext;
const NEEDS_HTTPS = {
  icon: 'lock-open-outline',
  title: 'This address is not secure',
  text: 'Open the app over HTTPS, or as localhost on the computer that serves it.',
};

export default function App() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [recordsRead, setRecordsRead] = useState(false);
  useEffect(() => {
    startUp().then(() => {
      startDeferred();
      setRecordsRead(true);
    });
  }, []);

  const canDraw = recordsRead && (fontsLoaded || Boolean(fontError) || Platform.OS === 'web');
  return (
    <GestureRoot style={ROOT} {...doubleTapGuard}>
      <SafeAreaProvider>
        <TamaguiProvider config={tamaguiConfig} defaultTheme="dark">
          <StatusBar style="light" />
          <ToastHost>
            <QueryClientProvider client={queryClient}>
              {canDraw && (IS_INSECURE ? <EmptyState {...NEEDS_HTTPS} /> : <Navigator />)}
            </QueryClientProvider>
            <ConfirmHost />
          </ToastHost>
        </TamaguiProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
