import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDurationMs } from '../../hand-over/labels';
import { sumStateDurations } from '../../hand-over/timeline/segments';
import type { Segment } from '../../hand-over/timeline/types';
import { Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/theme';
import { StateBar } from './timeline-chart';

export function TimelineLegend({ segments }: { segments: Segment[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      {sumStateDurations(segments).map(({ state, durationMs }) => (
        <View key={state} style={styles.item}>
          <View style={styles.swatch}>
            <StateBar state={state} leftPct={0} widthPct={100} />
          </View>
          <Text variant="caption">
            {t(`handOver.state.${state}`)}: {formatDurationMs(t, durationMs)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.md, height: sizes.iconSmall },
});
