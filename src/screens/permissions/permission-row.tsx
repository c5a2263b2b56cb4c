import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PermissionName, PermissionStatus } from '../../permissions/types';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { StatusLabel } from '../../ui/status-label';
import { Text } from '../../ui/text';
import { colors, spacing, tones } from '../../ui/theme';
import { useRequestPermission } from './use-request-permission';

interface PermissionRowProps {
  number: number;
  name: PermissionName;
  status: PermissionStatus;
}

export function PermissionRow({ number, name, status }: PermissionRowProps): ReactNode {
  const { t } = useTranslation();
  const requestPermission = useRequestPermission();
  const label = t(`permissions.${name}.name`);
  const granted = status === 'granted';

  return (
    <ListRow>
      <Text variant="heading" color={colors.accent} aria-hidden>
        {number}.
      </Text>
      <View style={styles.text}>
        <View style={styles.title}>
          <Text variant="label">{label}</Text>
          {!granted && (
            <Text variant="caption" color={tones.warning.text}>
              {t(`permissions.status.${status}`)}
            </Text>
          )}
        </View>
        {!granted && (
          <Text variant="caption" color={colors.textMuted}>
            {t(`permissions.${name}.warning`)}
            {status === 'blocked' && ` ${t('permissions.blockedHint')}`}
          </Text>
        )}
      </View>
      {granted ? (
        <StatusLabel tone="success" label={t('permissions.status.granted')} />
      ) : (
        <Button
          label={t('permissions.grant')}
          accessibleName={t('permissions.grantNamed', { name: label })}
          onPress={() => requestPermission(name)}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
