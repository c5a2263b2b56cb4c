import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SetupInput } from '../../setup/types';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { WrappingRow } from '../../ui/wrapping-row';
import { FormField } from './form-field';

export function ElectionInfoSection(): ReactNode {
  const { t } = useTranslation();
  const overlay = useController<SetupInput, 'overlayEnabled'>({ name: 'overlayEnabled' });
  return (
    <Section number={2} title={t('setup.electionInfo')} hint={t('setup.electionInfoHint')}>
      <FormField name="state" nextName="district" autoCapitalize="words" />
      <FormField name="district" nextName="acNumber" autoCapitalize="words" />
      <WrappingRow minItemWidth={84}>
        <FormField name="acNumber" nextName="psNumber" inputMode="numeric" />
        <FormField name="psNumber" inputMode="numeric" />
        <FormField name="psSuffix" autoCapitalize="characters" placeholder={t('common.optional')} />
      </WrappingRow>
      <SwitchRow
        label={t('setup.overlay')}
        hint={t('setup.overlayHint')}
        value={overlay.field.value}
        onChange={overlay.field.onChange}
      />
    </Section>
  );
}
