import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StorageTarget } from '../../../modules/webcast';
import type { SetupInput } from '../../setup/types';
import { Banner } from '../../ui/banner';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { SwitchRow } from '../../ui/switch-row';
import { useDeviceReadings } from '../use-device-readings';

export function RecordingOptionsSection(): ReactNode {
  const { t } = useTranslation();
  const storage = useController<SetupInput, 'storageTarget'>({ name: 'storageTarget' });
  const streaming = useController<SetupInput, 'streamingEnabled'>({
    name: 'streamingEnabled',
    rules: { deps: ['serverUrl', 'streamKey'] },
  });
  const { readings } = useDeviceReadings();
  const sdCardMounted = readings?.volumes.some((volume) => volume.target === 'sd');
  const targets: StorageTarget[] = sdCardMounted ? ['internal', 'sd'] : ['internal'];

  return (
    <Section number={3} title={t('setup.recordingOptions')}>
      <SegmentedControl
        label={t('setup.storageLocation')}
        options={targets.map((value) => ({ value, label: t(`common.storage.${value}`) }))}
        value={sdCardMounted ? storage.field.value : 'internal'}
        onChange={storage.field.onChange}
      />
      {sdCardMounted === false && storage.field.value === 'sd' && (
        <Banner size="small" tone="warning" title={t('setup.sdCardMissing')} />
      )}
      <SwitchRow
        label={t('setup.recordOnly')}
        hint={t('setup.recordOnlyHint')}
        value={!streaming.field.value}
        onChange={(recordOnly) => streaming.field.onChange(!recordOnly)}
      />
    </Section>
  );
}
