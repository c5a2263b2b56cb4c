import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type BreakLabels, formatBreak } from '../../hand-over/labels';
import type { BoothDay } from '../../hand-over/timeline/types';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { colors, spacing } from '../../ui/theme';

/** A bad network causes hundreds of breaks, which would delay the screen's first render. */
const INITIAL_ROW_COUNT = 20;

export function BreakList({ day }: { day: BoothDay }): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const breakCount = day.breaks.length;
  return (
    <Section title={t('handOver.breaks')}>
      {breakCount === 0 && <Text color={colors.textMuted}>{t('handOver.noBreaks')}</Text>}
      {day.breaks.slice(0, rowCount).map((dayBreak, index) => (
        <BreakRow key={index} {...formatBreak(t, day, dayBreak)} />
      ))}
      {breakCount > rowCount && (
        <Button
          label={t('handOver.showAllBreaks', { breakCount })}
          onPress={() => setRowCount(breakCount)}
        />
      )}
    </Section>
  );
}

function BreakRow({ start, end, duration, scope, cause }: BreakLabels): ReactNode {
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.times}>
        <Text variant="label">
          {start} – {end}
        </Text>
        <Text>{duration}</Text>
      </View>
      <Text variant="caption" color={colors.textMuted}>
        {scope}: {cause}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.rule },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
