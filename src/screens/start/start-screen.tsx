import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { hasRequiredPermissions } from '../../permissions/permissions-controller';
import { useApplication, useSessionRunning, useSetupState } from '../application-context';
import { HomeScreen } from '../home/home-screen';
import { PermissionsScreen } from '../permissions/permissions-screen';

/** The bottom of the stack: the Permissions gate or Home. A running session opens over it. */
export function StartScreen(): ReactNode {
  const permitted = useStore(useApplication().permissions.store, hasRequiredPermissions);
  const profile = useSetupState((state) => state.profile);
  const election = useSetupState((state) => state.election);
  const running = useSessionRunning();

  // The gate stays after the last required grant, until the operator presses Continue.
  const [gateVisible, setGateVisible] = useState(false);
  if (!permitted && !gateVisible) setGateVisible(true);

  useFocusEffect(
    useCallback(() => {
      if (running) router.navigate('/broadcast');
    }, [running]),
  );

  function openSetup(): void {
    setGateVisible(false);
    router.navigate('/setup');
  }

  if (running) return null;
  if (gateVisible || !profile || !election) return <PermissionsScreen onContinue={openSetup} />;
  return <HomeScreen profile={profile} election={election} />;
}
