import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { TriangleAlert } from '../../ui/icons';
import { Page } from '../../ui/page';
import { useSessionRunning } from '../application-context';

/** Replaces all routes after a rendering error. The session lives outside React and continues. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const running = useSessionRunning();
  return (
    <Page title={t('common.appName')}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.screenError.title')}
        hint={t(running ? 'common.screenError.sessionRunning' : 'common.screenError.noSession')}
      >
        <Button variant="primary" label={t('common.screenError.retry')} onPress={retry} />
      </EmptyState>
    </Page>
  );
}
