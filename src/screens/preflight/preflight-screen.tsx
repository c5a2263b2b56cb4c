import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { Radio } from '../../ui/icons';
import { Page } from '../../ui/page';
import { runWithErrorToast } from '../../ui/toast';
import { useApplication, useSessionRunning, useSetupState } from '../application-context';
import { CameraButtons } from '../camera-buttons';
import { CameraPreview } from './camera-preview';
import { Checklist } from './checklist';
import { PictureSettings } from './picture-settings';

export function PreflightScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useApplication();
  const { profile, election, settings } = useSetupState((state) => state);
  const running = useSessionRunning();
  const focused = useIsFocused();
  const [starting, setStarting] = useState(false);

  // The session starts in an effect, after the render that releases the preview's camera.
  useEffect(() => {
    if (!starting) return;
    void runWithErrorToast(t('preflight.startFailed'), () => session.startSession()).then(() =>
      setStarting(false),
    );
  }, [starting, session, t]);

  useEffect(() => {
    if (running) router.replace('/broadcast');
  }, [running]);

  if (!profile || !election) return null;
  return (
    <Page
      title={t('preflight.title')}
      onBack={router.back}
      actions={
        <>
          <CameraButtons />
          <Button
            variant="danger"
            icon={Radio}
            label={t(starting ? 'preflight.starting' : 'preflight.start')}
            busy={starting}
            onPress={() => setStarting(true)}
          />
        </>
      }
    >
      <Columns
        rightFlex={0.72}
        left={
          <>
            <CameraPreview
              cameraActive={focused && !starting && !running}
              settings={settings}
              election={election}
              resolution={profile.resolution}
            />
            <PictureSettings antiFlicker={settings.antiFlicker} resolution={profile.resolution} />
          </>
        }
        right={<Checklist settings={settings} targetBitrateKbps={profile.targetBitrateKbps} />}
      />
    </Page>
  );
}
