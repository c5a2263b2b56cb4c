import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatElapsedTime } from '../../i18n/format';
import { Text } from '../../ui/text';
import { colors, sizes, spacing, tones } from '../../ui/theme';
import { useSessionStatus } from '../application-context';
import { useClock } from '../use-clock';
import { Badge } from './badge';

export function RecordingBadge(): ReactNode {
  const { t } = useTranslation();
  const recording = useSessionStatus((status) => status.recording);
  const startedAtMs = useSessionStatus((status) => status.startedAtMonotonicMs);
  const { monotonicMs } = useClock();
  if (!recording || startedAtMs === null) {
    return <Badge tone="neutral" label={t('broadcast.badge.notRecording')} />;
  }

  return (
    <View accessible style={styles.badge}>
      <View style={styles.dot} />
      <View>
        <Text variant="caption" bold>
          {t('broadcast.badge.recording')}
        </Text>
        <Text variant="micro">{formatElapsedTime((monotonicMs - startedAtMs) / 1000)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: sizes.radius,
  },
  dot: {
    width: sizes.icon,
    height: sizes.icon,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: sizes.icon / 2,
    backgroundColor: tones.danger.fill,
  },
});
