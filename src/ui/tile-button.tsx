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
  disabled?: boolean;
  onPress?(): void;
}

/** A labelled icon that stays legible over the camera picture. */
export function TileButton({
  icon: TileIcon,
  label,
  checked,
  disabled = false,
  onPress,
}: TileButtonProps): ReactNode {
  const enabledColor = checked ? colors.background : colors.text;
  const contentColor = disabled ? colors.outline : enabledColor;
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [styles.tile, checked && styles.checked, pressed && styles.pressed]}
    >
      <TileIcon size={sizes.icon} color={contentColor} />
      <Text
        variant="micro"
        bold
        color={contentColor}
        style={styles.label}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.tileWidth,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
    backgroundColor: colors.scrim,
  },
  label: { textAlign: 'center' },
  checked: { backgroundColor: colors.accent },
  pressed: { backgroundColor: colors.outline },
});
