import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayTitle } from '../../hand-over/labels';
import { EmptyState } from '../../ui/empty-state';
import { ChartNoAxesGantt } from '../../ui/icons';
import { Page } from '../../ui/page';
import { DayDetails } from './day-timeline';
import { useBoothDay } from './use-booth-day';

export function DayScreen(): ReactNode {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const day = useBoothDay(sessionId);
  return (
    <Page
      title={day ? formatDayTitle(t, day) : t('handOver.timeline')}
      onBack={() => router.dismissTo('/recordings')}
    >
      {day ? (
        <DayDetails day={day} />
      ) : (
        <EmptyState
          icon={ChartNoAxesGantt}
          title={t('handOver.dayNotFound')}
          hint={t('handOver.dayNotFoundHint')}
        />
      )}
    </Page>
  );
}
