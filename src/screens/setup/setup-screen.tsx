import { arktypeResolver } from '@hookform/resolvers/arktype';
import { router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setupSchema } from '../../setup/setup-schema';
import type { SetupInput } from '../../setup/types';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { FormLayout } from '../../ui/form-layout';
import { Check } from '../../ui/icons';
import { PageFrame } from '../../ui/page';
import { runWithErrorToast } from '../../ui/toast';
import { useApplication } from '../application-context';
import { DiscardDialog } from './discard-dialog';
import { ElectionInfoSection } from './election-info-section';
import { getSetupInput } from './form-values';
import { RecordingOptionsSection } from './recording-options-section';
import { StreamProfileSection } from './stream-profile-section';

export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { setup } = useApplication();
  const navigation = useNavigation();
  const form = useForm<SetupInput>({
    defaultValues: getSetupInput(setup.store.getState()),
    resolver: arktypeResolver(setupSchema),
  });
  const { isDirty, isSubmitting } = form.formState;
  const [saved, setSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !saved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (saved) router.replace('/preflight');
  }, [saved]);

  const submitForm = form.handleSubmit((input) =>
    runWithErrorToast(t('setup.saveFailed'), async () => {
      await setup.saveSetup(input);
      setSaved(true);
    }),
  );

  return (
    <PageFrame>
      <FormProvider {...form}>
        <FormLayout
          title={t('setup.title')}
          onBack={router.back}
          actions={
            <Button
              variant="primary"
              icon={Check}
              label={t('common.save')}
              busy={isSubmitting}
              onPress={submitForm}
            />
          }
        >
          <Columns
            left={<StreamProfileSection />}
            right={
              <>
                <ElectionInfoSection />
                <RecordingOptionsSection />
              </>
            }
          />
        </FormLayout>
      </FormProvider>
      {blockedAction && (
        <DiscardDialog
          onKeep={() => setBlockedAction(null)}
          onDiscard={() => navigation.dispatch(blockedAction)}
        />
      )}
    </PageFrame>
  );
}
