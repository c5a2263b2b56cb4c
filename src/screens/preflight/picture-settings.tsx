import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AntiFlicker } from '../../../modules/webcast';
import type { Resolution } from '../../setup/types';
import { SegmentedControl } from '../../ui/segmented-control';
import { spacing } from '../../ui/theme';
import { runWithErrorToast } from '../../ui/toast';
import { useApplication } from '../application-context';

const ANTI_FLICKER_MODES: AntiFlicker[] = ['off', '50', '60', 'auto'];
const RESOLUTIONS: Resolution[] = ['720p', '1080p'];

interface PictureSettingsProps {
  antiFlicker: AntiFlicker;
  resolution: Resolution;
}

export function PictureSettings({ antiFlicker, resolution }: PictureSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { setup } = useApplication();
  const errorTitle = t('common.settingFailed');
  return (
    <View style={styles.row}>
      <View style={styles.antiFlicker}>
        <SegmentedControl
          label={t('preflight.antiFlicker')}
          note={t('preflight.antiFlickerHint')}
          options={ANTI_FLICKER_MODES.map((value) => ({
            value,
            label: t(`preflight.antiFlickerModes.${value}`),
          }))}
          value={antiFlicker}
          onChange={(value) =>
            runWithErrorToast(errorTitle, () => setup.saveCameraSettings({ antiFlicker: value }))
          }
        />
      </View>
      <View style={styles.resolution}>
        <SegmentedControl
          label={t('preflight.resolution')}
          options={RESOLUTIONS.map((value) => ({ value, label: value }))}
          value={resolution}
          onChange={(value) => runWithErrorToast(errorTitle, () => setup.saveResolution(value))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  antiFlicker: { flexGrow: 2, flexShrink: 1 },
  resolution: { flexGrow: 1 },
});
