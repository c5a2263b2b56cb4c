import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatByteSize, formatDate, formatDuration, formatTimeOfDay } from '../../i18n/format';
import type { SessionSummary } from '../../session/types';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/theme';
import { WrappingRow } from '../../ui/wrapping-row';

const MIN_FIGURE_WIDTH = 150;

export function SummaryFigures({ summary }: { summary: SessionSummary }): ReactNode {
  const { t } = useTranslation();
  const { startedAt, liveSeconds, reconnectCount, fragmentIds, totalSizeBytes } = summary;
  const endedAt = summary.endedAt ?? startedAt;
  return (
    <WrappingRow minItemWidth={3 * MIN_FIGURE_WIDTH + 2 * spacing.sm}>
      <WrappingRow minItemWidth={MIN_FIGURE_WIDTH}>
        <Figure
          label={t('summary.started', { date: formatDate(t, startedAt) })}
          value={formatTimeOfDay(startedAt)}
        />
        <Figure
          label={t('summary.ended', { date: formatDate(t, endedAt) })}
          value={formatTimeOfDay(endedAt)}
        />
        <Figure label={t('summary.liveTime')} value={formatDuration(t, liveSeconds)} />
      </WrappingRow>
      <WrappingRow minItemWidth={MIN_FIGURE_WIDTH}>
        <Figure label={t('summary.reconnects')} value={String(reconnectCount)} />
        <Figure label={t('summary.fragments')} value={String(fragmentIds.length)} />
        <Figure label={t('summary.totalSize')} value={formatByteSize(t, totalSizeBytes)} />
      </WrappingRow>
    </WrappingRow>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="caption" color={colors.textMuted}>
        {label}
      </Text>
      <Text variant="title">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.rule },
});
