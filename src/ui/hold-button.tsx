import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Square } from './icons';
import { Text } from './text';
import { colors, sizes, spacing, tones } from './theme';

/** How far, in dp, the finger may move before the hold is cancelled. */
const MAX_FINGER_DISTANCE = 50;

interface HoldButtonProps {
  label: string;
  accessibilityHint: string;
  durationMs: number;
  onHoldStart(): void;
  onHoldComplete(): void;
}

export function HoldButton({
  label,
  accessibilityHint,
  durationMs,
  onHoldStart,
  onHoldComplete,
}: HoldButtonProps): ReactNode {
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  const hold = Gesture.LongPress()
    .minDuration(durationMs)
    .maxDistance(MAX_FINGER_DISTANCE)
    .runOnJS(true)
    .withTestId('hold')
    .onBegin(() => {
      onHoldStart();
      // The bar conveys the remaining time, so it also runs when animations are turned off.
      progress.set(
        withTiming(1, {
          duration: durationMs,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    })
    .onStart(() => onHoldComplete())
    .onFinalize(() => progress.set(0));

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityHint={accessibilityHint}
        // TalkBack and Switch Access send this action instead of a touch.
        accessibilityActions={[{ name: 'longpress', label }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'longpress') onHoldComplete();
        }}
        style={styles.button}
      >
        <Animated.View style={[styles.progress, progressStyle]} />
        <View style={styles.content}>
          <Square size={sizes.iconSmall} color={tones.danger.onFill} fill={tones.danger.onFill} />
          <Text variant="label" color={tones.danger.onFill}>
            {label}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, borderRadius: sizes.radius, backgroundColor: tones.danger.fill },
  content: {
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  progress: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 6,
    borderColor: colors.text,
    backgroundColor: colors.backdrop,
  },
});
