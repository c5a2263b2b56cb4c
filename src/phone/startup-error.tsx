import { reloadAppAsync } from 'expo';
import { type ReactNode, useState } from 'react';

import { createI18n } from '../i18n/create-i18n';
import { FallbackScreen } from './fallback-screen';
import { getLanguageTags } from './phone-services';

/** The retry reloads the JavaScript runtime, which discards what the failed start had created. */
export function StartupError({ error }: { error: unknown }): ReactNode {
  const [i18n] = useState(() => createI18n(getLanguageTags()));
  return (
    <FallbackScreen
      error={error}
      title={i18n.t('common.startupError.title')}
      hint={i18n.t('common.startupError.hint')}
      retryLabel={i18n.t('common.startupError.retry')}
      onRetry={() => void reloadAppAsync()}
    />
  );
}
