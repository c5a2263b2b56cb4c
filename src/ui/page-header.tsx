import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DoubleRule } from './double-rule';
import { IconButton } from './icon-button';
import { ArrowLeft } from './icons';
import { Logo } from './logo';
import { MaxFontScaleContext, Text } from './text';
import { useIsTablet } from './text-scale';
import { colors, MAX_COMPACT_FONT_SCALE, sizes, spacing } from './theme';

const MIN_TITLE_WIDTH = 136;

export interface PageHeaderProps {
  title: string;
  /** Without it, the logo replaces the Back button. */
  onBack?(): void;
  /** Buttons, the main one last. */
  actions?: ReactNode;
}

export function PageHeader({ title, onBack, actions }: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  const tablet = useIsTablet();
  return (
    <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
      <View style={styles.header}>
        <View style={[styles.row, tablet && styles.tabletRow]}>
          {onBack ? (
            <View style={styles.back}>
              <IconButton icon={ArrowLeft} accessibleName={t('common.back')} onPress={onBack} />
            </View>
          ) : (
            <Logo size={tablet ? 56 : 40} />
          )}
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
        <DoubleRule />
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, backgroundColor: colors.background },
  row: {
    minHeight: sizes.touchTarget + spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.xs,
    gap: spacing.sm,
  },
  tabletRow: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flexGrow: 1, flexShrink: 0, flexBasis: MIN_TITLE_WIDTH, paddingLeft: spacing.xs },
});
