import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../ui/theme';

const BAR_HEIGHTS = [5, 8, 11, 14];

export function SignalBars({ barCount }: { barCount: number }): ReactNode {
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={height} style={[styles.bar, { height }, index >= barCount && styles.inactive]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, backgroundColor: colors.text },
  inactive: { opacity: 0.25 },
});
