import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DoubleRule } from './double-rule';
import { IconButton } from './icon-button';
import { ArrowLeft } from './icons';
import { Logo } from './logo';
import { MaxFontScaleContext, Text } from './text';
import { colors, MAX_COMPACT_FONT_SCALE, sizes, spacing } from './theme';

export interface PageHeaderProps {
  title: string;
  /** Without it, the logo replaces the Back button. */
  onBack?(): void;
  /** Buttons, the main one last. */
  actions?: ReactNode;
}

export function PageHeader({ title, onBack, actions }: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
      <View style={styles.header}>
        <View style={styles.row}>
          {onBack ? (
            <View style={styles.back}>
              <IconButton icon={ArrowLeft} accessibleName={t('common.back')} onPress={onBack} />
            </View>
          ) : (
            <Logo size={40} />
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
    alignItems: 'center',
    gap: spacing.sm,
  },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  title: { flex: 1, paddingLeft: spacing.xs, paddingTop: spacing.xs },
});
