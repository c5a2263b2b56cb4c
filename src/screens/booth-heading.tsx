import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ElectionInfo } from '../setup/types';
import { Text } from '../ui/text';
import { colors, spacing } from '../ui/theme';

export function BoothHeading({ election }: { election: ElectionInfo }): ReactNode {
  const { t } = useTranslation();
  const { state, district, acNumber, psNumber, psSuffix } = election;
  return (
    <View style={styles.heading}>
      <Text variant="display">{t('home.booth', { acNumber, psNumber, psSuffix })}</Text>
      {/* In one text, two right-to-left names would swap places. */}
      <View style={styles.names}>
        <Text color={colors.textMuted}>{state}</Text>
        <Text color={colors.textMuted} aria-hidden>
          ·
        </Text>
        <Text color={colors.textMuted}>{district}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
