import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { colors, spacing } from './theme';

interface SectionProps extends PropsWithChildren {
  title: string;
  number?: number;
  hint?: string;
}

export function Section({ title, number, hint, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View>
        <View style={styles.heading}>
          {number !== undefined && (
            <Text variant="heading" color={colors.accent}>
              {number}.
            </Text>
          )}
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </View>
        {hint !== undefined && (
          <Text variant="caption" color={colors.textMuted}>
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.sm },
});
