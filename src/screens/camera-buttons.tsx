import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraSettings } from '../../modules/webcast';
import { Flashlight, FlashlightOff, SwitchCamera } from '../ui/icons';
import { TileButton } from '../ui/tile-button';
import { runWithErrorToast } from '../ui/toast';
import { useApplication, useSetupState } from './application-context';

export function CameraButtons({ torchAvailable = true }: { torchAvailable?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { setup } = useApplication();
  const camera = useSetupState((state) => state.settings.camera);
  const torchOn = useSetupState((state) => state.settings.torchOn) && torchAvailable;

  function saveSettings(changes: Partial<CameraSettings>): void {
    void runWithErrorToast(t('common.settingFailed'), () => setup.saveCameraSettings(changes));
  }

  return (
    <>
      <TileButton
        icon={torchOn ? Flashlight : FlashlightOff}
        label={t('common.torch')}
        checked={torchOn}
        disabled={!torchAvailable}
        onPress={() => saveSettings({ torchOn: !torchOn })}
      />
      <TileButton
        icon={SwitchCamera}
        label={t('common.switchCamera')}
        onPress={() => saveSettings({ camera: camera === 'rear' ? 'front' : 'rear' })}
      />
    </>
  );
}
