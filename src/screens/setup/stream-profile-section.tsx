import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SetupInput, TargetBitrateKbps } from '../../setup/types';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { ConnectionTest } from './connection-test';
import { CredentialsFields } from './credentials-fields';

const TARGET_BITRATES_KBPS: TargetBitrateKbps[] = [1000, 2000, 4000];

export function StreamProfileSection(): ReactNode {
  const { t } = useTranslation();
  const streamingEnabled = useWatch<SetupInput, 'streamingEnabled'>({ name: 'streamingEnabled' });
  const bitrate = useController<SetupInput, 'targetBitrateKbps'>({ name: 'targetBitrateKbps' });
  return (
    <Section
      number={1}
      title={t('setup.streamProfile')}
      hint={t(streamingEnabled ? 'setup.streamProfileHint' : 'setup.streamProfileUnusedHint')}
    >
      <CredentialsFields />
      <ConnectionTest />
      <SegmentedControl
        label={t('setup.targetBitrate')}
        options={TARGET_BITRATES_KBPS.map((value) => ({
          value,
          label: t('units.megabitsPerSecond', { value: value / 1000 }),
        }))}
        value={bitrate.field.value}
        onChange={bitrate.field.onChange}
      />
    </Section>
  );
}
