import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { HoldButton } from '../../ui/hold-button';
import { runWithErrorToast } from '../../ui/toast';
import { useApplication } from '../application-context';

const HOLD_DURATION_MS = 2000;
/** Long enough for TalkBack to read the dialog and reach its buttons. */
const IDLE_TIMEOUT_MS = 20_000;

/** A change of `onClose` restarts the idle timeout. */
export function StopConfirmation({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useApplication();
  const [holdCount, setHoldCount] = useState(0);

  useEffect(() => {
    const timer = setTimeout(onClose, IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [onClose, holdCount]);

  function stopSession(): void {
    onClose();
    void runWithErrorToast(t('broadcast.stopFailed'), () => session.stopSession());
  }

  return (
    <Dialog
      title={t('broadcast.stopConfirmation.title')}
      body={t('broadcast.stopConfirmation.body')}
      onDismiss={onClose}
      actions={
        <>
          <Button label={t('broadcast.stopConfirmation.keep')} onPress={onClose} />
          <HoldButton
            label={t('broadcast.stopConfirmation.hold')}
            accessibilityHint={t('broadcast.stopConfirmation.holdHint')}
            durationMs={HOLD_DURATION_MS}
            onHoldStart={() => setHoldCount((count) => count + 1)}
            onHoldComplete={stopSession}
          />
        </>
      }
    />
  );
}
