import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NetworkType } from '../../../modules/webcast';
import { formatGigabytes } from '../../i18n/format';
import type { UploadQuality } from '../../session/types';
import {
  BatteryCharging,
  BatteryMedium,
  EthernetPort,
  type Icon,
  RadioTower,
  Wifi,
  WifiOff,
} from '../../ui/icons';
import { Text } from '../../ui/text';
import { colors, sizes, spacing, type Tone, tones } from '../../ui/theme';
import { useSessionStatus } from '../application-context';
import { Readout } from './readout';
import { SignalBars } from './signal-bars';

const NETWORK_ICONS: Record<NetworkType, Icon> = {
  wifi: Wifi,
  cellular: RadioTower,
  ethernet: EthernetPort,
  none: WifiOff,
};

const QUALITY_TONES: Record<UploadQuality, Tone> = {
  good: 'success',
  fair: 'warning',
  poor: 'danger',
  none: 'neutral',
};

/** The only component that subscribes to `metrics`. */
export function MetricsReadouts(): ReactNode {
  const { t } = useTranslation();
  const metrics = useSessionStatus((status) => status.metrics);
  if (!metrics) return null;

  const NetworkIcon = NETWORK_ICONS[metrics.networkType];
  const network = t(`common.network.${metrics.networkType}`);
  const uploadMbps = (metrics.uploadKbps / 1000).toFixed(1);
  return (
    <View style={styles.readouts}>
      <Readout
        label={network}
        accessibleName={t('broadcast.signal', { network, bars: metrics.signalBars })}
        minWidth={44}
      >
        <NetworkIcon size={sizes.iconSmall} color={colors.text} />
        <SignalBars barCount={metrics.signalBars} />
      </Readout>
      <Readout
        label={t('broadcast.upload')}
        value={t('units.megabitsPerSecond', { value: uploadMbps })}
        minWidth={96}
      >
        <QualityChip quality={metrics.quality} />
      </Readout>
      <Readout
        label={t('broadcast.cpu')}
        value={t('units.percent', { value: Math.round(metrics.cpuPct) })}
        minWidth={28}
      />
      <Readout
        label={t('broadcast.memory')}
        value={t('units.megabytes', { value: Math.round(metrics.memMb) })}
        minWidth={48}
      />
      <Readout
        label={t('broadcast.freeDisk')}
        value={formatGigabytes(t, metrics.freeDiskBytes)}
        minWidth={48}
      />
      <Readout
        label={t(metrics.charging ? 'broadcast.charging' : 'broadcast.battery')}
        value={t('units.percent', { value: Math.round(metrics.batteryPct) })}
        minWidth={52}
      >
        {metrics.charging ? (
          <BatteryCharging size={sizes.iconSmall} color={tones.success.text} />
        ) : (
          <BatteryMedium size={sizes.iconSmall} color={colors.text} />
        )}
      </Readout>
    </View>
  );
}

function QualityChip({ quality }: { quality: UploadQuality }): ReactNode {
  const { t } = useTranslation();
  const { fill, onFill } = tones[QUALITY_TONES[quality]];
  return (
    <Text
      testID="upload-quality"
      variant="micro"
      bold
      color={onFill}
      style={[styles.chip, { backgroundColor: fill }]}
    >
      {t(`broadcast.quality.${quality}`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  readouts: {
    flexGrow: 1,
    maxWidth: 760,
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: spacing.sm,
  },
  chip: { paddingHorizontal: spacing.xs, borderRadius: sizes.radius },
});
