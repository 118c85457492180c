import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAuthStore } from '../../../api/authStore';
import { QueryProvider } from '../../../api/QueryProvider';
import { ToastOutlet } from '../../../components/ui';
import { usePlatform } from '../../../platform';
import { colors, fontAssets } from '../../../theme';
import { useRestoredLogin } from '../../auth/useRestoredLogin';
import { clearDeviceNotifications } from '../../notifications/device';
import { useRememberGuestLinks } from '../pendingHref';
import { STACK_OPTIONS } from './stackOptions';

const FADE = { animation: 'fade' };

SplashScreen.preventAutoHideAsync();

function RootStack() {
  const isLoggedIn = useAuthStore((state) => state.token !== null);
  const platform = usePlatform();
  useRememberGuestLinks();
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => {
    if (!isLoggedIn) clearDeviceNotifications(platform);
  }, [isLoggedIn, platform]);

  // When a guard removes the current screen, the stack falls back to the first one that is left.
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={isLoggedIn}>
        <Stack.Screen name="(app)" options={FADE} />
      </Stack.Protected>
      <Stack.Protected guard={!isLoggedIn}>
        <Stack.Screen name="(auth)" options={FADE} />
      </Stack.Protected>
    </Stack>
  );
}

/** Keeps the splash screen up until the stored login is known, so that Login never flashes. */
export function StartupLayout() {
  const isLoginRestored = useRestoredLogin();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!isLoginRestored || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView testID="app-root" style={styles.root}>
      <StatusBar style="dark" />
      <KeyboardProvider>
        <QueryProvider>
          <BottomSheetModalProvider>
            <RootStack />
          </BottomSheetModalProvider>
        </QueryProvider>
      </KeyboardProvider>
      <ToastOutlet />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
