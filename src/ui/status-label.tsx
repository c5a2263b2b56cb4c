import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { sizes, spacing, type Tone, tones } from './theme';

/** A word in a double outline, for a recorded fact such as "granted" or "recovered". */
export function StatusLabel({ tone, label }: { tone: Tone; label: string }): ReactNode {
  const color = tones[tone].text;
  return (
    <View style={[styles.outerBorder, { borderColor: color }]}>
      <View style={[styles.innerBorder, { borderColor: color }]}>
        <Text variant="micro" bold color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerBorder: { borderWidth: 1, padding: 1, borderRadius: sizes.radius },
  innerBorder: { borderWidth: 1, paddingHorizontal: spacing.sm, paddingVertical: 1 },
  label: { textTransform: 'uppercase' },
});
