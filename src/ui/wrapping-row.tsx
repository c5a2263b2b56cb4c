import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from './text-scale';
import { spacing } from './theme';

interface WrappingRowProps extends PropsWithChildren {
  /** In dp at the default text size. It grows with the text. */
  minItemWidth: number;
}

/** Children of equal width, which wrap when they would be narrower than `minItemWidth`. */
export function WrappingRow({ minItemWidth, children }: WrappingRowProps): ReactNode {
  const textScale = useTextScale();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.item, { flexBasis: minItemWidth * textScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  item: { flexGrow: 1, flexShrink: 1 },
});
