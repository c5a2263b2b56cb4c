import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from '../../ui/text';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../ui/theme';
import { ConnectionBadge } from './connection-badge';
import { MetricsReadouts } from './metrics-readouts';
import { RecordingBadge } from './recording-badge';

/** The width in dp of the badges and readouts in one row, at the default text size. */
const ROW_WIDTH = 640;

export function SessionStatusBar(): ReactNode {
  const singleRowFontScale = Math.max(1, useWindowDimensions().width / ROW_WIDTH);
  return (
    <MaxFontScaleContext value={Math.min(singleRowFontScale, MAX_COMPACT_FONT_SCALE)}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
        <View style={styles.content}>
          <View style={styles.badges}>
            <ConnectionBadge />
            <RecordingBadge />
          </View>
          <MetricsReadouts />
        </View>
      </SafeAreaView>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.scrim },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  badges: { flexDirection: 'row', gap: spacing.sm },
});
