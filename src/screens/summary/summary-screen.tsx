import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { DoubleRule } from '../../ui/double-rule';
import { Film, House } from '../../ui/icons';
import { Page } from '../../ui/page';
import { Section } from '../../ui/section';
import { StatusLabel } from '../../ui/status-label';
import { spacing } from '../../ui/theme';
import { useApplication, useRecordingsRevision } from '../application-context';
import { BoothHeading } from '../booth-heading';
import { DayTimeline } from '../day/day-timeline';
import { SummaryFigures } from './summary-figures';

export function SummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  // On a slow disk, the last fragment closes after the session has ended.
  useRecordingsRevision();
  const summary = useApplication().session.getSummary(sessionId);

  return (
    <Page
      title={t('summary.title')}
      actions={
        <>
          <Button icon={House} label={t('home.title')} onPress={() => router.dismissTo('/')} />
          <Button
            variant="primary"
            icon={Film}
            label={t('recordings.title')}
            onPress={() => router.navigate('/recordings')}
          />
        </>
      }
    >
      {summary ? (
        <>
          <View style={styles.heading}>
            <BoothHeading election={summary.electionSnapshot} />
            {summary.state === 'crashed' ? (
              <StatusLabel tone="warning" label={t('summary.crashed')} />
            ) : (
              <StatusLabel tone="success" label={t('summary.completed')} />
            )}
          </View>
          <SummaryFigures summary={summary} />
          <DoubleRule />
          <Section title={t('summary.wholeDay')}>
            <DayTimeline sessionId={sessionId} />
          </Section>
        </>
      ) : (
        <Banner tone="neutral" title={t('summary.notFound')} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
});
