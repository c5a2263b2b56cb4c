import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listDayFigures, listDayRemarks } from '../../hand-over/labels';
import type { BoothDay } from '../../hand-over/timeline/types';
import { Columns } from '../../ui/columns';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/theme';
import { BreakList } from './break-list';
import { HandOverSection } from './hand-over-section';
import { SelectedMoment } from './selected-moment';
import { TimelineChart } from './timeline-chart';
import { TimelineLegend } from './timeline-legend';
import { useBoothDay } from './use-booth-day';

/** The timeline, the breaks and the hand-over of the booth day that `sessionId` belongs to. */
export function DayTimeline({ sessionId }: { sessionId: string }): ReactNode {
  const day = useBoothDay(sessionId);
  return day && <DayDetails day={day} />;
}

export function DayDetails({ day }: { day: BoothDay }): ReactNode {
  const { t } = useTranslation();
  const [selectedOffsetMs, selectOffset] = useState<number | null>(null);
  return (
    <View style={styles.container}>
      <View style={styles.figures}>
        {listDayFigures(t, day).map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
            <Text variant="title">{value}</Text>
            <Text variant="caption" color={colors.textMuted}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <TimelineChart day={day} selectedOffsetMs={selectedOffsetMs} onSelect={selectOffset} />
      <TimelineLegend segments={day.segments} />
      <View style={styles.divider} />
      <Columns
        left={
          <>
            <SelectedMoment day={day} offsetMs={selectedOffsetMs} onSelect={selectOffset} />
            {listDayRemarks(t, day).map((remark) => (
              <Text key={remark} variant="caption" color={colors.textMuted}>
                {remark}
              </Text>
            ))}
            <BreakList day={day} />
          </>
        }
        right={<HandOverSection key={day.id} day={day} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  divider: { height: 1, backgroundColor: colors.rule },
});
