import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { OctagonAlert } from '../ui/icons';
import { Text } from '../ui/text';
import { colors, spacing } from '../ui/theme';

interface FallbackScreenProps {
  error: unknown;
  title: string;
  hint: string;
  retryLabel: string;
  onRetry(): void;
}

/** Needs none of the app's providers, so it can report their failure. */
export function FallbackScreen({
  error,
  title,
  hint,
  retryLabel,
  onRetry,
}: FallbackScreenProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon={OctagonAlert} title={title} hint={hint}>
        <Button variant="primary" label={retryLabel} onPress={onRetry} />
        <Text variant="caption" color={colors.textMuted} selectable>
          {String(error)}
        </Text>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.xxl },
});
