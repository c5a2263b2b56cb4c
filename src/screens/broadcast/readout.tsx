import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { colors, spacing, typography } from '../../ui/theme';

interface ReadoutProps extends PropsWithChildren {
  label: string;
  value?: string;
  accessibleName?: string;
  /** The width of the longest usual value, so that a shorter one moves no other readout. */
  minWidth: number;
}

export function Readout({
  label,
  value,
  accessibleName,
  minWidth,
  children,
}: ReadoutProps): ReactNode {
  return (
    <View accessible aria-label={accessibleName} style={{ minWidth }}>
      <Text variant="micro" color={colors.textMuted}>
        {label}
      </Text>
      <View style={styles.value}>
        {value !== undefined && (
          <Text variant="caption" bold>
            {value}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  value: {
    minHeight: typography.caption.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
