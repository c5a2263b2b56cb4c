import { arktypeResolver } from '@hookform/resolvers/arktype';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { credentialsSchema } from '../../setup/setup-schema';
import type { CredentialsInput } from '../../setup/types';
import { Button } from '../../ui/button';
import { FormLayout } from '../../ui/form-layout';
import { Check } from '../../ui/icons';
import { PageFrame } from '../../ui/page';
import { Text } from '../../ui/text';
import { colors } from '../../ui/theme';
import { runWithErrorToast } from '../../ui/toast';
import { useApplication } from '../application-context';
import { CredentialsFields } from '../setup/credentials-fields';
import { DiscardDialog } from '../setup/discard-dialog';
import { getCredentialsInput } from '../setup/form-values';

/** Replaces the controls below the status bar, so that the badges stay visible. */
export function CredentialsPanel({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { setup, session } = useApplication();
  const form = useForm<CredentialsInput>({
    defaultValues: getCredentialsInput(setup.store.getState().profile),
    resolver: arktypeResolver(credentialsSchema),
  });
  const { isDirty, isSubmitting } = form.formState;
  const [confirmingDiscard, setConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isDirty) setConfirmingDiscard(true);
    else onClose();
  }
  usePreventRemove(true, requestClose);

  const submitForm = form.handleSubmit((input) =>
    runWithErrorToast(t('setup.saveFailed'), async () => {
      await setup.saveCredentials(input);
      session.retryConnection();
      onClose();
    }),
  );

  return (
    <PageFrame edges={['left', 'right', 'bottom']}>
      <FormProvider {...form}>
        <FormLayout
          title={t('broadcast.fixCredentials')}
          onBack={requestClose}
          actions={
            <Button
              variant="primary"
              icon={Check}
              label={t('broadcast.saveAndRetry')}
              busy={isSubmitting}
              onPress={submitForm}
            />
          }
        >
          <CredentialsFields />
          <Text variant="caption" color={colors.textMuted}>
            {t('broadcast.fixCredentialsHint')}
          </Text>
        </FormLayout>
      </FormProvider>
      {confirmingDiscard && (
        <DiscardDialog onKeep={() => setConfirmingDiscard(false)} onDiscard={onClose} />
      )}
    </PageFrame>
  );
}
