import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFileName } from '../../recordings/paths';
import type { Fragment } from '../../recordings/types';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Trash2 } from '../../ui/icons';
import { runWithErrorToast } from '../../ui/toast';
import { useApplication } from '../application-context';

interface DeleteConfirmationProps {
  fragment: Fragment;
  onClose(): void;
}

export function DeleteConfirmation({ fragment, onClose }: DeleteConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { recordings } = useApplication();

  function deleteFragment(): void {
    onClose();
    void runWithErrorToast(t('recordings.deleteFailed'), () =>
      recordings.deleteFragment(fragment.id),
    );
  }

  return (
    <Dialog
      title={t('recordings.deleteConfirmation.title')}
      body={t('recordings.deleteConfirmation.body', { fileName: getFileName(fragment.path) })}
      onDismiss={onClose}
      actions={
        <>
          <Button label={t('recordings.deleteConfirmation.keep')} onPress={onClose} />
          <Button
            variant="danger"
            icon={Trash2}
            label={t('recordings.deleteConfirmation.confirm')}
            onPress={deleteFragment}
          />
        </>
      }
    />
  );
}
