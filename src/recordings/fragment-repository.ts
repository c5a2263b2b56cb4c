import { type } from 'arktype';
import { between, count, desc, eq, getTableColumns, isNull, min, sql, type SQL } from 'drizzle-orm';

import { dateTotals, fragments, sessions } from '../database/schema';
import { validateRows } from '../database/validate-rows';
import type { Database } from '../services';
import type { Fragment, FragmentGroup } from './types';

const fragmentSchema = type({
  id: 'string',
  sessionId: 'string | null',
  path: 'string > 0',
  hourFolder: /^\d{4}-\d{2}-\d{2}\/\d{2}$/,
  startedAt: 'string.date.iso',
  startElapsedMs: 'number | null',
  durationSec: 'number.integer >= 0',
  sizeBytes: 'number.integer >= 0',
  status: `'writing' | 'closed' | 'recovered' | 'damaged'`,
  storageTarget: `'internal' | 'sd'`,
  sha256: 'string | null',
  continuedAtMs: 'number | null',
});

/** The start time in days, as if the device clock had not changed during the session. */
const recordingOrder = sql`coalesce(
  julianday(${sessions.startedAt}) + ${fragments.startElapsedMs} / 86400000.0,
  julianday(${fragments.startedAt})
)`;

const groupTotals = {
  fragmentCount: count(),
  totalSizeBytes: sql<number>`total(${fragments.sizeBytes})`,
};

function matchDate(date: string): SQL {
  return between(fragments.hourFolder, `${date}/00`, `${date}/23`);
}

function updateDateTotals(database: Database, hourFolder: string): void {
  const date = hourFolder.slice(0, 'YYYY-MM-DD'.length);
  const totals = database.select(groupTotals).from(fragments).where(matchDate(date)).get();
  database.delete(dateTotals).where(eq(dateTotals.date, date)).run();
  if (totals && totals.fragmentCount > 0) {
    database
      .insert(dateTotals)
      .values({ date, ...totals })
      .run();
  }
}

/** Inserts the fragment, or replaces the row with its `path`. */
export function saveFragment(database: Database, fragment: Fragment): void {
  database.transaction((transaction) => {
    transaction
      .insert(fragments)
      .values(fragment)
      .onConflictDoUpdate({ target: fragments.path, set: fragment })
      .run();
    updateDateTotals(transaction, fragment.hourFolder);
  });
}

export function deleteFragmentRow(database: Database, fragment: Fragment): void {
  database.transaction((transaction) => {
    transaction.delete(fragments).where(eq(fragments.id, fragment.id)).run();
    updateDateTotals(transaction, fragment.hourFolder);
  });
}

function selectFragments(database: Database, condition: SQL): Fragment[] {
  const rows = database
    .select(getTableColumns(fragments))
    .from(fragments)
    .leftJoin(sessions, eq(sessions.id, fragments.sessionId))
    .where(condition)
    .orderBy(recordingOrder, fragments.path)
    .all();
  return validateRows(fragmentSchema, rows);
}

export function getFragmentById(database: Database, fragmentId: string): Fragment | null {
  return selectFragments(database, eq(fragments.id, fragmentId))[0] ?? null;
}

export function getFragmentByPath(database: Database, path: string): Fragment | null {
  return selectFragments(database, eq(fragments.path, path))[0] ?? null;
}

/** In recording order, like the other lists of fragments. */
export function listSessionFragments(database: Database, sessionId: string): Fragment[] {
  return selectFragments(database, eq(fragments.sessionId, sessionId));
}

export function listHourFragments(database: Database, hourFolder: string): Fragment[] {
  return selectFragments(database, eq(fragments.hourFolder, hourFolder));
}

/** Includes every fragment whose status is `writing`. */
export function listUnhashedFragments(database: Database): Fragment[] {
  return selectFragments(database, isNull(fragments.sha256));
}

export function listFragmentPaths(database: Database, directory: string): string[] {
  // `0` follows `/` in ASCII. Unlike LIKE, a range uses the index and has no wildcards.
  const inDirectory = between(fragments.path, `${directory}/`, `${directory}0`);
  const rows = database.select({ path: fragments.path }).from(fragments).where(inDirectory).all();
  return rows.map((row) => row.path);
}

/** The sessions that have a fragment on `date`. Null stands for fragments without a session. */
export function listDateSessionIds(database: Database, date: string): (string | null)[] {
  const query = database.selectDistinct({ sessionId: fragments.sessionId }).from(fragments);
  const rows = query.where(matchDate(date)).all();
  return rows.map((row) => row.sessionId);
}

/** Newest first. */
export function listDateGroups(database: Database): FragmentGroup[] {
  const { date, ...totals } = getTableColumns(dateTotals);
  return database
    .select({ key: date, ...totals })
    .from(dateTotals)
    .orderBy(desc(date))
    .all();
}

export function listHourGroups(database: Database, date: string): FragmentGroup[] {
  return database
    .select({ key: fragments.hourFolder, ...groupTotals })
    .from(fragments)
    .leftJoin(sessions, eq(sessions.id, fragments.sessionId))
    .where(matchDate(date))
    .groupBy(fragments.hourFolder)
    .orderBy(min(recordingOrder))
    .all();
}
