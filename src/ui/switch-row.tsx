import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Check } from './icons';
import { Text } from './text';
import { colors, sizes, spacing } from './theme';

interface SwitchRowProps {
  label: string;
  hint: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {hint}
        </Text>
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]}>
          {value && <Check size={sizes.iconSmall} strokeWidth={3} color={colors.accent} />}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  pressed: { backgroundColor: colors.pressed },
  text: { flex: 1 },
  track: {
    width: 52,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
  },
  checkedTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.outline,
  },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: colors.background },
});
