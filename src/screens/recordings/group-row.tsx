import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatByteSize, formatDate } from '../../i18n/format';
import { ChevronDown, ChevronRight } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { colors, sizes } from '../../ui/theme';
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
    <ListRow indented={group.kind === 'hour'} aria-expanded={group.expanded} onPress={onToggle}>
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
    </ListRow>
  );
}

const styles = StyleSheet.create({
  totals: { flexGrow: 1, textAlign: 'right' },
});
