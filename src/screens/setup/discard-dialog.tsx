import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';

interface DiscardDialogProps {
  onKeep(): void;
  onDiscard(): void;
}

export function DiscardDialog({ onKeep, onDiscard }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      onDismiss={onKeep}
      actions={
        <>
          <Button label={t('common.discard.confirm')} onPress={onDiscard} />
          <Button variant="primary" label={t('common.discard.keep')} onPress={onKeep} />
        </>
      }
    />
  );
}
