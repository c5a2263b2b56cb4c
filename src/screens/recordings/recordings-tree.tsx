import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { ListedFragment } from '../../recordings/types';
import { EmptyState } from '../../ui/empty-state';
import { Film } from '../../ui/icons';
import { spacing } from '../../ui/theme';
import { useApplication, useRecordingsRevision } from '../application-context';
import { DayRow } from './day-row';
import { DeleteConfirmation } from './delete-confirmation';
import { FragmentRow } from './fragment-row';
import { GroupRow } from './group-row';
import { buildTreeRows, getInitialExpandedKeys, type TreeRow } from './tree-rows';

const INITIAL_ROW_COUNT = 12;

export function RecordingsTree({ selectedFragmentId }: { selectedFragmentId?: string }): ReactNode {
  const { t } = useTranslation();
  const application = useApplication();
  const [expandedKeys, setExpandedKeys] = useState(() =>
    getInitialExpandedKeys(application.recordings, selectedFragmentId),
  );
  const [fragmentToDelete, setFragmentToDelete] = useState<ListedFragment | null>(null);
  const list = useRef<FlatList<TreeRow>>(null);

  useRecordingsRevision();
  const rows = buildTreeRows(application, expandedKeys);
  const selectedIndex = rows.findIndex((row) => row.key === selectedFragmentId);

  function scrollToSelectedRow(): void {
    if (selectedIndex < 0) return;
    list.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
  }

  function toggleGroup(groupKey: string): void {
    setExpandedKeys((keys) =>
      keys.includes(groupKey) ? keys.filter((key) => key !== groupKey) : [...keys, groupKey],
    );
  }

  function renderRow({ item: row }: { item: TreeRow }): ReactElement {
    if (row.kind === 'day') return <DayRow day={row} />;
    if (row.kind !== 'fragment')
      return <GroupRow group={row} onToggle={() => toggleGroup(row.key)} />;
    return (
      <FragmentRow
        fragment={row.fragment}
        selected={row.key === selectedFragmentId}
        onDelete={() => setFragmentToDelete(row.fragment)}
      />
    );
  }

  return (
    <>
      <FlatList
        ref={list}
        data={rows}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState icon={Film} title={t('recordings.empty')} hint={t('recordings.emptyHint')} />
        }
        contentContainerStyle={styles.content}
        persistentScrollbar
        windowSize={7}
        // Row heights follow the text size, so the selected row is reachable only once measured.
        initialNumToRender={selectedIndex + INITIAL_ROW_COUNT}
        onLayout={scrollToSelectedRow}
        onScrollToIndexFailed={() => requestAnimationFrame(scrollToSelectedRow)}
      />
      {fragmentToDelete && (
        <DeleteConfirmation fragment={fragmentToDelete} onClose={() => setFragmentToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
