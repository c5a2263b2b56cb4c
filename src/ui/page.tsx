import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type Edges, SafeAreaView } from 'react-native-safe-area-context';

import { PageHeader, type PageHeaderProps } from './page-header';
import { colors, sizes, spacing } from './theme';

/** Keeps its children clear of system bars and cut-outs, and centers them on a tablet. */
export function PageFrame({ edges, children }: PropsWithChildren<{ edges?: Edges }>): ReactNode {
  return (
    <SafeAreaView edges={edges} style={styles.safeArea}>
      <View style={styles.frame}>{children}</View>
    </SafeAreaView>
  );
}

/** A fixed header above scrolling content. */
export function Page({ children, ...header }: PropsWithChildren<PageHeaderProps>): ReactNode {
  return (
    <PageFrame>
      <PageHeader {...header} />
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  safeArea: { flex: 1, backgroundColor: colors.background },
  frame: { flex: 1, width: '100%', maxWidth: sizes.maxPageWidth, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
