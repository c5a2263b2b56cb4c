import { reloadAppAsync } from 'expo';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { createI18n } from '../i18n/create-i18n';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { OctagonAlert } from '../ui/icons';
import { Text } from '../ui/text';
import { colors, spacing } from '../ui/theme';
import { getLanguageTags } from './phone-services';

/** The retry reloads the JavaScript runtime, which discards what the failed start had created. */
export function StartupError({ error }: { error: unknown }): ReactNode {
  const [i18n] = useState(() => createI18n(getLanguageTags()));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={OctagonAlert}
        title={i18n.t('common.startupError.title')}
        hint={i18n.t('common.startupError.hint')}
      >
        <Button
          variant="primary"
          label={i18n.t('common.startupError.retry')}
          onPress={() => void reloadAppAsync()}
        />
        <Text variant="caption" color={colors.textMuted} selectable>
          {String(error)}
        </Text>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.xxl },
});
