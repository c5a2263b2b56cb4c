import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { listAxisLabels } from '../../hand-over/labels';
import { type Bar, layOutBars, STATE_HEIGHT_PCT } from '../../hand-over/timeline/bars';
import { getDurationMs } from '../../hand-over/timeline/intervals';
import type { BoothDay, CaptureState } from '../../hand-over/timeline/types';
import { Text } from '../../ui/text';
import { colors, sizes, spacing, tones } from '../../ui/theme';

const STATE_COLORS: Record<CaptureState, string> = {
  live: tones.success.fill,
  liveOnly: colors.accent,
  recordingOnly: tones.warning.fill,
  nothingCaptured: tones.danger.fill,
};

interface TimelineChartProps {
  day: BoothDay;
  selectedOffsetMs: number | null;
  onSelect(offsetMs: number): void;
}

export function TimelineChart({ day, selectedOffsetMs, onSelect }: TimelineChartProps): ReactNode {
  const { t } = useTranslation();
  const [chartWidth, setChartWidth] = useState(1);
  const durationMs = getDurationMs(day);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onSelect(Math.floor((x / chartWidth) * durationMs)));

  return (
    <View>
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="img"
          aria-label={t('handOver.timeline')}
          style={styles.chart}
          onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        >
          {layOutBars(day).map((bar) => (
            <StateBar key={bar.leftPct} {...bar} />
          ))}
          {selectedOffsetMs !== null && (
            <View style={[styles.cursor, { left: `${(selectedOffsetMs / durationMs) * 100}%` }]} />
          )}
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.axis}>
        {listAxisLabels(day).map((label, index) => (
          <Text key={index} variant="micro" color={colors.textMuted}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function StateBar({ state, leftPct, widthPct }: Bar): ReactNode {
  return (
    <View
      style={[
        styles.bar,
        { left: `${leftPct}%`, width: `${widthPct}%`, height: `${STATE_HEIGHT_PCT[state]}%` },
        { backgroundColor: STATE_COLORS[state] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  chart: { height: sizes.touchTarget, borderBottomWidth: 1, borderColor: colors.text },
  bar: { position: 'absolute', bottom: 0 },
  cursor: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: 0,
    width: 4,
    marginLeft: -2,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.white,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xs },
});
