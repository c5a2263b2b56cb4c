import type { Application } from '../../application';
import type { FragmentGroup, ListedFragment, RecordingsController } from '../../recordings/types';
import type { ElectionInfo } from '../../setup/types';

export interface GroupTreeRow extends FragmentGroup {
  kind: 'date' | 'hour';
  expanded: boolean;
}

export interface DayTreeRow {
  kind: 'day';
  key: string;
  sessionId: string;
  election: ElectionInfo;
}

export type TreeRow =
  GroupTreeRow | DayTreeRow | { kind: 'fragment'; key: string; fragment: ListedFragment };

/** Flattens the tree. Only the children of `expandedKeys` are queried. */
export function buildTreeRows(
  { recordings, handOver }: Application,
  expandedKeys: string[],
): TreeRow[] {
  const rows: TreeRow[] = [];
  for (const date of recordings.listDates()) {
    const dateExpanded = expandedKeys.includes(date.key);
    rows.push({ ...date, kind: 'date', expanded: dateExpanded });
    if (!dateExpanded) continue;

    for (const { sessionId, election } of handOver.listDays(date.key)) {
      rows.push({ kind: 'day', key: `${date.key}/${sessionId}`, sessionId, election });
    }
    for (const hour of recordings.listHours(date.key)) {
      const hourExpanded = expandedKeys.includes(hour.key);
      rows.push({ ...hour, kind: 'hour', expanded: hourExpanded });
      if (!hourExpanded) continue;

      for (const fragment of recordings.listFragments(hour.key)) {
        rows.push({ kind: 'fragment', key: fragment.id, fragment });
      }
    }
  }
  return rows;
}

/** The date and hour of `fragmentId`. Without that fragment, the newest date and all its hours. */
export function getInitialExpandedKeys(
  recordings: RecordingsController,
  fragmentId: string | undefined,
): string[] {
  const fragment = fragmentId === undefined ? null : recordings.getFragment(fragmentId);
  if (fragment) return [fragment.hourFolder.slice(0, 'YYYY-MM-DD'.length), fragment.hourFolder];

  const [newestDate] = recordings.listDates();
  if (!newestDate) return [];
  return [newestDate, ...recordings.listHours(newestDate.key)].map((group) => group.key);
}
