import { type ReactNode, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEarlierVersion } from '../../hand-over/labels';
import { isDayRunning, listDayEntries } from '../../hand-over/timeline/booth-day';
import type { BoothDay } from '../../hand-over/timeline/types';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { runWithErrorToast, showToast } from '../../ui/toast';
import { useApplication } from '../application-context';
import { HandOverSteps } from './hand-over-steps';

export function HandOverSection({ day }: { day: BoothDay }): ReactNode {
  const { t } = useTranslation();
  const { handOver, recordings } = useApplication();
  const [versions, setVersions] = useState(() => handOver.listHandOvers(day.id));
  const [preparing, startPreparing] = useTransition();

  const latestVersion = versions.at(-1);
  const previousVersion = versions.at(-2);
  const running = isDayRunning(day);
  const outdated = latestVersion && listDayEntries(day).length > latestVersion.journalEntryCount;
  const sdCardAbsent = day.sessions
    .flatMap((session) => session.fragments)
    .some(({ id, storageTarget }) => storageTarget === 'sd' && recordings.getFragment(id)?.absent);

  async function prepareHandOver(): Promise<void> {
    const { version } = await handOver.prepareHandOver(day.id);
    if (version === latestVersion?.version)
      showToast({ tone: 'success', title: t('handOver.unchanged') });
    setVersions(handOver.listHandOvers(day.id));
  }

  return (
    <Section title={t('handOver.title')}>
      {sdCardAbsent && (
        <Banner
          tone="warning"
          title={t('handOver.sdCardAbsent')}
          detail={t('handOver.sdCardAbsentHint')}
        />
      )}
      {outdated && (
        <Banner tone="neutral" title={t('handOver.outdated')} detail={t('handOver.outdatedHint')} />
      )}
      {previousVersion && <Banner tone="warning" title={t('handOver.fingerprintChanged')} />}
      {latestVersion && <HandOverSteps preparedHandOver={latestVersion} />}
      <Button
        label={t(latestVersion ? 'handOver.prepareAgain' : 'handOver.prepare')}
        variant={latestVersion ? 'secondary' : 'primary'}
        disabled={running}
        busy={preparing}
        onPress={() =>
          startPreparing(() => runWithErrorToast(t('handOver.prepareFailed'), prepareHandOver))
        }
      />
      {!latestVersion && (
        <Text variant="caption" color={colors.textMuted}>
          {t(running ? 'handOver.stillRunning' : 'handOver.introduction')}
        </Text>
      )}
      {previousVersion && (
        <Text variant="caption" color={colors.textMuted}>
          {formatEarlierVersion(t, previousVersion)}
        </Text>
      )}
    </Section>
  );
}
