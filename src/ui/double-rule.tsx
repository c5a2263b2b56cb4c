import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from './theme';

export function DoubleRule(): ReactNode {
  return <View style={styles.rule} />;
}

const styles = StyleSheet.create({
  rule: { height: 5, borderTopWidth: 2, borderBottomWidth: 1, borderColor: colors.text },
});
