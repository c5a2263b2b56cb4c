import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { FolderOpen } from '../../ui/icons';
import { PageFrame } from '../../ui/page';
import { PageHeader } from '../../ui/page-header';
import { runWithErrorToast, showToast } from '../../ui/toast';
import { useApplication } from '../application-context';
import { RecordingsTree } from './recordings-tree';

export function RecordingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { recordings } = useApplication();
  const { fragmentId } = useLocalSearchParams<{ fragmentId?: string }>();

  function openRootDirectory(): void {
    void runWithErrorToast(t('recordings.openDirectoryFailed'), async () => {
      const { opened, path } = await recordings.openRootDirectory();
      if (opened) return;
      showToast({
        tone: 'warning',
        title: t('recordings.noFileManager'),
        detail: t('recordings.directoryPath', { path }),
      });
    });
  }

  return (
    <PageFrame>
      <PageHeader
        title={t('recordings.title')}
        onBack={router.back}
        actions={
          <Button
            icon={FolderOpen}
            label={t('recordings.openDirectory')}
            onPress={openRootDirectory}
          />
        }
      />
      <RecordingsTree key={fragmentId} selectedFragmentId={fragmentId} />
    </PageFrame>
  );
}
