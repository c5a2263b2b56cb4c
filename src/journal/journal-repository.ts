import { type } from 'arktype';
import { eq } from 'drizzle-orm';

import { journalEntries } from '../database/schema';
import { validateRows } from '../database/validate-rows';
import type { Database } from '../services';
import { JOURNAL_KINDS, type JournalEntry, type NewJournalEntry } from './types';

const journalEntrySchema = type({
  id: 'number',
  sessionId: 'string',
  kind: type.enumerated(...JOURNAL_KINDS),
  occurredAt: 'string.date.iso',
  elapsedMs: 'number | null',
  cause: 'string | null',
  detail: 'string | null',
});

export function appendJournalEntry(database: Database, entry: NewJournalEntry): void {
  database.insert(journalEntries).values(entry).run();
}

/** In the order of writing. A back-dated entry may have a lower `elapsedMs` than the one before. */
export function listJournalEntries(database: Database, sessionId: string): JournalEntry[] {
  const rows = database
    .select()
    .from(journalEntries)
    .where(eq(journalEntries.sessionId, sessionId))
    .orderBy(journalEntries.id)
    .all();
  return validateRows(journalEntrySchema, rows);
}
