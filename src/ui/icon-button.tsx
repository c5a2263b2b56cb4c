import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Icon } from './icons';
import { colors, DISABLED_OPACITY, sizes } from './theme';

interface IconButtonProps {
  icon: Icon;
  accessibleName: string;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon: ButtonIcon,
  accessibleName,
  disabled = false,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <ButtonIcon size={sizes.icon} color={colors.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
  },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: DISABLED_OPACITY },
});
