import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ButtonRow } from './button-row';
import { DoubleRule } from './double-rule';
import { MaxFontScaleContext, Text } from './text';
import { useTextScale } from './text-scale';
import { colors, MAX_COMPACT_FONT_SCALE, sizes, spacing } from './theme';

const BASE_WIDTH = 500;

interface DialogProps {
  title: string;
  body: string;
  actions: ReactNode;
  /** Called for the system's Back action. */
  onDismiss(): void;
}

/** A modal question, shown for as long as it is mounted. */
export function Dialog({ title, body, actions, onDismiss }: DialogProps): ReactNode {
  const maxWidth = BASE_WIDTH * useTextScale();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {/* A modal is a separate Android window, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <View style={[styles.dialog, { maxWidth }]}>
          <ScrollView
            persistentScrollbar
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            <DoubleRule />
            <Text style={styles.body}>{body}</Text>
          </ScrollView>
          <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
            <ButtonRow>{actions}</ButtonRow>
          </MaxFontScaleContext>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxHeight: '100%',
    gap: spacing.lg,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.xs },
  body: { marginTop: spacing.sm },
});
