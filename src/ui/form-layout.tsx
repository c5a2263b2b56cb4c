import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { PageHeader, type PageHeaderProps } from './page-header';
import { spacing } from './theme';

/** The height above the keyboard that holds the header and one field with its label and error. */
const MIN_HEIGHT_FOR_HEADER = 240;

/**
 * A header and a form whose focused field stays above the keyboard. The header lies over the form,
 * so that hiding it on a short screen does not move the field.
 */
export function FormLayout({ children, ...header }: PropsWithChildren<PageHeaderProps>): ReactNode {
  const [headerHeight, setHeaderHeight] = useState(0);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const windowHeight = useWindowDimensions().height;
  const headerHidden = keyboardHeight > 0 && windowHeight - keyboardHeight < MIN_HEIGHT_FOR_HEADER;

  return (
    <View style={styles.layout}>
      {!headerHidden && (
        <View
          style={styles.header}
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          <PageHeader {...header} />
        </View>
      )}
      <KeyboardAwareScrollView
        persistentScrollbar
        bottomOffset={spacing.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.content, { marginTop: headerHeight }]}>{children}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
