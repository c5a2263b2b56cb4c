import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTextScale } from './text-scale';
import { colors, spacing } from './theme';

/** In dp at the default text size. */
const MIN_TWO_COLUMN_WIDTH = 480;

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** The right column's width as a multiple of the left column's. */
  rightFlex?: number;
}

/** Two columns, which stack when the text is too large for both. */
export function Columns({ left, right, rightFlex = 1 }: ColumnsProps): ReactNode {
  const sideBySide = useWindowDimensions().width / useTextScale() >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={[styles.container, sideBySide && styles.row]}>
      <View style={[styles.column, sideBySide && { flex: 1 }]}>{left}</View>
      <View style={styles.divider} />
      <View style={[styles.column, sideBySide && { flex: rightFlex }]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  row: { flexDirection: 'row' },
  column: { gap: spacing.md },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.rule },
});
