import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { formatByteSize, formatDate } from '../../i18n/format';
import { ChevronDown, ChevronRight } from '../../ui/icons';
import { Text } from '../../ui/text';
import { colors, sizes, spacing } from '../../ui/theme';
import type { GroupTreeRow } from './tree-rows';

export function GroupRow({
  group,
  onToggle,
}: {
  group: GroupTreeRow;
  onToggle(): void;
}): ReactNode {
  const { t } = useTranslation();
  const Chevron = group.expanded ? ChevronDown : ChevronRight;
  const [date, hour] = group.key.split('/');
  return (
    <Pressable
      role="button"
      aria-expanded={group.expanded}
      onPress={onToggle}
      style={({ pressed }) => [
        styles.row,
        group.kind === 'hour' && styles.hourRow,
        pressed && styles.pressed,
      ]}
    >
      <Chevron size={sizes.icon} color={colors.accent} />
      {group.kind === 'date' ? (
        <Text variant="heading">{formatDate(t, `${date}T00:00:00`)}</Text>
      ) : (
        <Text variant="label">{`${hour}:00 – ${hour}:59`}</Text>
      )}
      <Text variant="caption" color={colors.textMuted} style={styles.totals}>
        {t('recordings.fragmentCount', { count: group.fragmentCount })} ·{' '}
        {formatByteSize(t, group.totalSizeBytes)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  hourRow: { marginLeft: spacing.xxl },
  pressed: { backgroundColor: colors.pressed },
  totals: { flexGrow: 1, textAlign: 'right' },
});
