import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Icon } from './icons';
import { Text } from './text';
import { colors, spacing } from './theme';

interface EmptyStateProps extends PropsWithChildren {
  icon: Icon;
  title: string;
  hint: string;
}

export function EmptyState({ icon: StateIcon, title, hint, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <StateIcon size={48} strokeWidth={1.25} color={colors.accent} />
      <Text variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color={colors.textMuted} style={styles.text}>
        {hint}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  text: { textAlign: 'center' },
});
