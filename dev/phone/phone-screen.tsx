import './phone.css';

import { router } from 'expo-router';
import { type ReactNode, use, useEffect, useState } from 'react';

import type { Application } from '../../src/application';
import { Root } from '../../src/root';
import { LAUNCH_PATH, restartProcess, useDisconnectReason } from './app-process';
import { CAMERA_VIEWS } from './camera-views';
import { deviceEvents } from './device';
import { addPhoneCommandListener } from './phone-commands';
import { closeSystemDialog, isSystemDialogOpen, SystemDialog } from './system-dialog';
import { useSystemState } from './system-state';

/** The content of the phone's iframe. Leaving the app unmounts every screen, as a swipe-away does. */
export function PhoneScreen(props: { application: Promise<Application> }): ReactNode {
  const application = use(props.application);
  const disconnectReason = useDisconnectReason();
  const [foreground, setForeground] = useState(true);

  useEffect(() => {
    function leaveApp(): void {
      if (!useSystemState.getState().screenPinned) setForeground(false);
    }
    return addPhoneCommandListener(({ name }) => {
      if (name === 'pressHome') leaveApp();
      if (name === 'pressBack' && foreground) handleBackPress(leaveApp);
    });
  }, [foreground]);

  function reopenApp(): void {
    history.replaceState(null, '', LAUNCH_PATH);
    setForeground(true);
    deviceEvents.emitEvent('foregrounded', {});
  }

  if (disconnectReason !== null)
    return <Launcher message={disconnectReason} onOpen={restartProcess} />;
  if (!foreground) return <Launcher message="The app is in the background." onOpen={reopenApp} />;
  return (
    <>
      <Root application={application} cameraViews={CAMERA_VIEWS} />
      <SystemDialog />
    </>
  );
}

function Launcher({ message, onOpen }: { message: string; onOpen(): void }): ReactNode {
  return (
    <div className="launcher">
      <p>{message}</p>
      <button onClick={onOpen}>Open Election Webcast</button>
    </div>
  );
}

function handleBackPress(leaveApp: () => void): void {
  if (isSystemDialogOpen()) {
    closeSystemDialog(null);
  } else if (document.querySelector('[aria-modal]')) {
    // react-native-web calls a Modal's `onRequestClose` on Escape, as Android does on Back.
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
  } else if (router.canGoBack()) {
    router.back();
  } else {
    leaveApp();
  }
}
