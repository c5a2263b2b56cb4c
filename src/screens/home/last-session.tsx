import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDate, formatDuration, formatTimeOfDay } from '../../i18n/format';
import { ChevronRight } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { colors, sizes } from '../../ui/theme';
import { useApplication, useRecordingsRevision } from '../application-context';

export function LastSession(): ReactNode {
  const { t } = useTranslation();
  useRecordingsRevision();
  const summary = useApplication().session.getLatestSummary();
  if (!summary) return <Section title={t('home.lastSession')} hint={t('home.noSession')} />;

  return (
    <Section title={t('home.lastSession')}>
      <ListRow
        accessibilityHint={t('home.openSummary')}
        onPress={() => router.navigate(`/summary/${summary.id}`)}
      >
        <View style={styles.text}>
          <Text>
            {formatDate(t, summary.startedAt)}, {formatTimeOfDay(summary.startedAt)}
          </Text>
          <Text variant="caption" color={colors.textMuted}>
            {t('home.liveFor', { duration: formatDuration(t, summary.liveSeconds) })} ·{' '}
            {t('recordings.fragmentCount', { count: summary.fragmentIds.length })}
          </Text>
        </View>
        <ChevronRight size={sizes.icon} color={colors.accent} />
      </ListRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
