import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinkFailureCause } from '../../../modules/webcast';
import { formatDuration } from '../../i18n/format';
import type { Alert } from '../../session/types';
import { Banner, type BannerProps } from '../../ui/banner';
import { Button } from '../../ui/button';
import { KeyRound, RefreshCw } from '../../ui/icons';
import { useApplication, useSessionStatus } from '../application-context';
import { useClock } from '../use-clock';
import { ALERT_APPEARANCE, getUnaffectedOutput } from './alert-appearance';
import { NothingCapturedAlert } from './nothing-captured-alert';

/** Transient failures that a mistyped server URL or stream key also causes. */
const CORRECTABLE_CAUSES: LinkFailureCause[] = [
  'nameNotFound',
  'certificate',
  'protocol',
  'alreadyPublishing',
];

export function AlertList({ onFixCredentials }: { onFixCredentials(): void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useApplication();
  const alerts = useSessionStatus((status) => status.alerts);
  const fixButton = (
    <Button
      variant="primary"
      icon={KeyRound}
      label={t('broadcast.fixCredentials')}
      onPress={onFixCredentials}
    />
  );
  const retryAndFixButtons = (
    <>
      <Button
        icon={RefreshCw}
        label={t('broadcast.tryAgain')}
        onPress={() => session.retryConnection()}
      />
      {fixButton}
    </>
  );

  return alerts.map((alert) => {
    switch (alert) {
      case 'nothingCaptured':
        return <NothingCapturedAlert key={alert} />;
      case 'credentialsRejected':
        return <AlertBanner key={alert} alert={alert} actions={retryAndFixButtons} />;
      case 'serverRefusing':
        return <AlertBanner key={alert} alert={alert} actions={fixButton} />;
      case 'notLive':
        return <OutageBanner key={alert} fixButton={fixButton} />;
      default:
        return <AlertBanner key={alert} alert={alert} />;
    }
  });
}

function OutageBanner({ fixButton }: { fixButton: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const outage = useSessionStatus((status) => status.outage);
  const { monotonicMs } = useClock();
  if (!outage) return null;

  // Whole minutes, because TalkBack reads the banner again at each change.
  const minutes = Math.floor((monotonicMs - outage.startedAtMonotonicMs) / 60_000);
  const duration = minutes > 0 ? formatDuration(t, minutes * 60) : t('alerts.underOneMinute');
  const { cause } = outage.lastFailure;
  return (
    <AlertBanner
      alert="notLive"
      values={{ duration, linkAdvice: t(`link.${cause}.advice`) }}
      actions={CORRECTABLE_CAUSES.includes(cause) && fixButton}
    />
  );
}

interface AlertBannerProps extends Pick<BannerProps, 'actions'> {
  alert: Alert;
  /** Interpolated into the alert's title and advice. */
  values?: Record<string, string>;
}

function AlertBanner({ alert, values, actions }: AlertBannerProps): ReactNode {
  const { t } = useTranslation();
  const mostSevere = useSessionStatus((status) => status.alerts[0] === alert);
  const unaffectedOutput = useSessionStatus((status) =>
    mostSevere ? getUnaffectedOutput(alert, status) : null,
  );
  const { tone, icon } = ALERT_APPEARANCE[alert];
  const advice = t(`alerts.${alert}.advice`, { replace: values });
  return (
    <Banner
      tone={tone}
      icon={icon}
      size={mostSevere && tone !== 'neutral' ? 'large' : 'small'}
      title={t(`alerts.${alert}.title`, { replace: values })}
      detail={unaffectedOutput ? `${t(`alerts.unaffected.${unaffectedOutput}`)} ${advice}` : advice}
      actions={actions}
    />
  );
}
