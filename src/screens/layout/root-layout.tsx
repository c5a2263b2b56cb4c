import { NavigationBar } from 'expo-navigation-bar';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { hasRequiredPermissions } from '../../permissions/permissions-controller';
import { colors } from '../../ui/theme';
import { ToastHost } from '../../ui/toast';
import { useApplication, useSessionRunning, useSetupState } from '../application-context';
import { useNoticeToasts } from './use-notice-toasts';

export function RootLayout(): ReactNode {
  const permitted = useStore(useApplication().permissions.store, hasRequiredPermissions);
  const profileSaved = useSetupState((state) => state.profile !== null);
  const running = useSessionRunning();
  useNoticeToasts();

  return (
    <>
      <StatusBar style="light" hidden={running} />
      <NavigationBar style="light" hidden={running} />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Screen name="index" />
        <Stack.Screen name="broadcast" />
        <Stack.Protected guard={permitted && profileSaved}>
          <Stack.Screen name="preflight" />
        </Stack.Protected>
        <Stack.Protected guard={permitted && !running}>
          <Stack.Screen name="setup" />
          <Stack.Screen name="summary/[sessionId]" />
          <Stack.Screen name="recordings" />
          <Stack.Screen name="day/[sessionId]" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </>
  );
}
