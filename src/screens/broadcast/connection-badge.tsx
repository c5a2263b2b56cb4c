import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionStatus } from '../../session/types';
import { Radio } from '../../ui/icons';
import { useSessionStatus } from '../application-context';
import { useClock } from '../use-clock';
import { Badge } from './badge';

export function ConnectionBadge(): ReactNode {
  const { t } = useTranslation();
  const state = useSessionStatus((status) => status.state);
  const outage = useSessionStatus((status) => status.outage);
  const nothingCaptured = useSessionStatus((status) => status.alerts.includes('nothingCaptured'));

  // A server keeps the connection open although neither picture nor sound arrives.
  if (state === 'live' && nothingCaptured)
    return <Badge tone="neutral" label={t('broadcast.badge.notLive')} />;
  if (state === 'live')
    return <Badge large tone="danger" icon={Radio} label={t('broadcast.badge.live')} />;
  if (state === 'reconnecting' && outage) return <ReconnectingBadge {...outage} />;
  if (state === 'recordingOnly')
    return <Badge tone="neutral" label={t('broadcast.badge.streamOff')} />;
  if (state === 'stopping') return <Badge tone="neutral" label={t('broadcast.badge.stopping')} />;
  return <Badge tone="neutral" label={t('broadcast.badge.connecting')} />;
}

function ReconnectingBadge({
  attemptCount,
  nextRetryAtMonotonicMs,
}: NonNullable<SessionStatus['outage']>): ReactNode {
  const { t } = useTranslation();
  const { monotonicMs } = useClock();
  const seconds = Math.ceil(((nextRetryAtMonotonicMs ?? monotonicMs) - monotonicMs) / 1000);
  const detailKey = seconds > 0 ? 'attemptWaiting' : 'attemptRunning';
  return (
    <Badge
      tone="warning"
      label={t('broadcast.badge.reconnecting')}
      detail={t(`broadcast.badge.${detailKey}`, { attemptCount, seconds })}
    />
  );
}
