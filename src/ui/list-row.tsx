import type { PropsWithChildren, ReactNode } from 'react';
import { type AccessibilityProps, Pressable, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from './theme';

interface ListRowProps extends PropsWithChildren, AccessibilityProps {
  indented?: boolean;
  /** Makes the row a button. */
  onPress?(): void;
}

export function ListRow({ indented = false, onPress, ...props }: ListRowProps): ReactNode {
  const style = [styles.row, indented && styles.indented];
  if (!onPress) return <View style={style} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  indented: { marginLeft: spacing.xxl },
  pressed: { backgroundColor: colors.pressed },
});
