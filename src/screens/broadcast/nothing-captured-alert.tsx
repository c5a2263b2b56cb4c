import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OctagonAlert } from '../../ui/icons';
import { Text } from '../../ui/text';
import { sizes, spacing, tones } from '../../ui/theme';

const { fill, onFill } = tones.danger;

/** Takes all the space that the other alerts leave. */
export function NothingCapturedAlert(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert" aria-live="assertive" style={styles.alert}>
      <OctagonAlert size={64} color={onFill} />
      <View style={styles.text}>
        <Text variant="alertLarge" color={onFill}>
          {t('alerts.nothingCaptured.title')}
        </Text>
        <Text color={onFill}>{t('alerts.nothingCaptured.advice')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 3,
    borderColor: onFill,
    borderRadius: sizes.radius,
    backgroundColor: fill,
  },
  text: { flexShrink: 1 },
});
