import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { formatGigabytes } from '../../i18n/format';
import { showToast } from '../../ui/toast';
import { useApplication } from '../application-context';

export function useNoticeToasts(): void {
  const { t } = useTranslation();
  const { session } = useApplication();
  useEffect(() => {
    const subscription = session.addNoticeListener((notice) => {
      const freeSpace = notice.kind === 'storageLow' ? formatGigabytes(t, notice.freeBytes) : null;
      showToast({
        tone: notice.kind === 'recordingResumed' ? 'success' : 'warning',
        title: t(`notices.${notice.kind}.title`, { freeSpace }),
        detail: t(`notices.${notice.kind}.advice`),
      });
    });
    return () => subscription.remove();
  }, [session, t]);
}
