import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Icon } from './icons';
import { Text } from './text';
import { colors, MAX_COMPACT_FONT_SCALE, sizes, spacing } from './theme';

interface TileButtonProps {
  icon: Icon;
  label: string;
  /** Makes the button a switch. */
  checked?: boolean;
  prominent?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

/** A labelled icon that stays legible over the camera picture. */
export function TileButton({
  icon: TileIcon,
  label,
  checked,
  prominent = false,
  disabled = false,
  onPress,
}: TileButtonProps): ReactNode {
  const enabledColor = checked || prominent ? colors.background : colors.text;
  const contentColor = disabled ? colors.outline : enabledColor;
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.tile,
        checked && styles.checked,
        prominent && styles.prominent,
        pressed && styles.pressed,
      ]}
    >
      <TileIcon size={sizes.icon} color={contentColor} />
      <Text
        variant="micro"
        bold
        color={contentColor}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 72,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
    backgroundColor: colors.scrim,
  },
  checked: { backgroundColor: colors.accent },
  prominent: { backgroundColor: colors.text },
  pressed: { backgroundColor: colors.outline },
});
