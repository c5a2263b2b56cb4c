import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeServer } from '../../link/server-url';
import type { StreamProfile } from '../../setup/types';
import { DetailTable } from '../../ui/detail-table';
import { Section } from '../../ui/section';
import { useSetupState } from '../application-context';

export function ProfileSummary({ profile }: { profile: StreamProfile }): ReactNode {
  const { t } = useTranslation();
  const { streamingEnabled, storageTarget } = useSetupState((state) => state.settings);
  const server = streamingEnabled ? describeServer(profile.serverUrl) : t('setup.recordOnly');
  const bitrate = t('units.megabitsPerSecond', { value: profile.targetBitrateKbps / 1000 });
  return (
    <Section title={t('home.savedProfile')}>
      <DetailTable
        details={[
          { label: t('home.server'), value: server },
          { label: t('home.video'), value: `${profile.resolution} · ${bitrate}` },
          { label: t('home.storage'), value: t(`common.storage.${storageTarget}`) },
        ]}
      />
    </Section>
  );
}
