import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useStore } from 'zustand';

import {
  hasAllPermissions,
  hasRequiredPermissions,
} from '../../permissions/permissions-controller';
import {
  useApplication,
  useSessionRunning,
  useSessionStatus,
  useSetupState,
} from '../application-context';
import { HomeScreen } from '../home/home-screen';
import { PermissionsScreen } from '../permissions/permissions-screen';

/** The bottom of the stack: the Permissions gate or Home. A running session opens over it. */
export function StartScreen(): ReactNode {
  const { permissions } = useApplication();
  const permitted = useStore(permissions.store, hasRequiredPermissions);
  const profile = useSetupState((state) => state.profile);
  const election = useSetupState((state) => state.election);
  const running = useSessionRunning();
  const crashed = useSessionStatus((status) => status.recovery !== null);

  // An optional permission opens the gate only at launch, and not during a session or after a crash.
  const [gateVisible, setGateVisible] = useState(
    () => !hasAllPermissions(permissions.store.getState()) && !running && !crashed,
  );
  // The gate stays after the last required grant, until the operator presses Continue.
  if (!permitted && !gateVisible) setGateVisible(true);

  useFocusEffect(
    useCallback(() => {
      if (running) router.navigate('/broadcast');
    }, [running]),
  );

  function leaveGate(): void {
    setGateVisible(false);
    // A crash ends a one-time permission. Home, with Resume, then follows the gate.
    const resumable = profile !== null && election !== null && crashed;
    if (!resumable) router.navigate('/setup');
  }

  if (running) return null;
  if (gateVisible || !profile || !election) return <PermissionsScreen onContinue={leaveGate} />;
  return <HomeScreen profile={profile} election={election} />;
}
