import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import type { Icon } from './icons';
import { Text } from './text';
import { colors, DISABLED_OPACITY, sizes, spacing, tones } from './theme';

const VARIANT_COLORS = {
  primary: {
    fill: colors.text,
    pressedFill: colors.textMuted,
    border: colors.text,
    content: colors.background,
  },
  secondary: {
    fill: colors.background,
    pressedFill: colors.pressed,
    border: colors.outline,
    content: colors.text,
  },
  danger: {
    fill: tones.danger.fill,
    pressedFill: colors.pressed,
    border: tones.danger.fill,
    content: tones.danger.onFill,
  },
};

interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibleName?: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: Icon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  onPress(): void;
}

export function Button({
  label,
  accessibleName = label,
  variant = 'secondary',
  icon: ButtonIcon,
  disabled = false,
  busy = false,
  onPress,
}: ButtonProps): ReactNode {
  const { fill, pressedFill, border, content } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? pressedFill : fill, borderColor: border },
        disabled && styles.disabled,
      ]}
    >
      {busy && <ActivityIndicator size="small" color={content} />}
      {!busy && ButtonIcon && <ButtonIcon size={sizes.icon} color={content} />}
      <Text variant="label" color={content} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: 2 * sizes.touchTarget - spacing.sm,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
  label: { textAlign: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
