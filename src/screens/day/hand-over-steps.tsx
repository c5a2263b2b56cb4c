import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatFingerprint } from '../../hand-over/files/fingerprint';
import { formatDateAndTime } from '../../hand-over/labels';
import type { HandOver } from '../../hand-over/types';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Share2 } from '../../ui/icons';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { colors, sizes, spacing } from '../../ui/theme';
import { runWithErrorToast } from '../../ui/toast';
import { useApplication } from '../application-context';

/** A computer shows a volume's name instead of this part of a path. */
const MOUNT_POINT = /^\/storage\/(emulated\/\d+|[^/]+)/;

/** In dp at the default text size. It wraps the eight groups into two lines of four. */
const MAX_FINGERPRINT_WIDTH = 260;

export function HandOverSteps({ preparedHandOver }: { preparedHandOver: HandOver }): ReactNode {
  const { t } = useTranslation();
  const { handOver } = useApplication();
  const maxWidth = MAX_FINGERPRINT_WIDTH * useTextScale();
  const { fingerprint, version, preparedAt, copySources, faultyFileCount } = preparedHandOver;
  const directoryCount = copySources.flatMap((source) => source.dates).length;
  return (
    <>
      {faultyFileCount > 0 && (
        <Banner
          tone="warning"
          title={t('handOver.faultyFiles', { count: faultyFileCount })}
          detail={t('handOver.faultyFilesHint')}
        />
      )}

      <StepTitle number={1} title={t('handOver.fingerprintHint')} />
      <View style={styles.fingerprintBox}>
        <Text selectable variant="alert" style={[styles.fingerprint, { maxWidth }]}>
          {formatFingerprint(fingerprint)}
        </Text>
        <Text variant="caption" color={colors.textMuted}>
          {t('handOver.preparedAt', { version, time: formatDateAndTime(t, preparedAt) })}
        </Text>
      </View>

      <StepTitle number={2} title={t('handOver.copyHint', { count: directoryCount })} />
      {copySources.map(({ storageTarget, rootDirectory, dates }) => (
        <View key={rootDirectory} accessible>
          <Text variant="caption" color={colors.textMuted}>
            {t(`common.storage.${storageTarget}`)}
            {rootDirectory.replace(MOUNT_POINT, '').replaceAll('/', ' › ')} ›
          </Text>
          <Text variant="label">{dates.join(', ')}</Text>
        </View>
      ))}
      {copySources.length > 1 && <Text variant="caption">{t('handOver.twoVolumesHint')}</Text>}

      <StepTitle number={3} title={t('handOver.reportHint')} />
      <Button
        label={t('handOver.shareReport')}
        variant="primary"
        icon={Share2}
        onPress={() =>
          runWithErrorToast(t('handOver.shareFailed'), () => handOver.shareReport(preparedHandOver))
        }
      />
    </>
  );
}

function StepTitle({ number, title }: { number: number; title: string }): ReactNode {
  return (
    <View style={styles.stepTitle}>
      <Text variant="heading" color={colors.accent} style={styles.stepNumber}>
        {number}.
      </Text>
      <Text variant="label">{title}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stepTitle: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  stepNumber: { flexShrink: 0 },
  fingerprintBox: {
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: sizes.radius,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  fingerprint: { fontFamily: 'monospace', textAlign: 'center' },
});
