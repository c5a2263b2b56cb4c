import { type } from 'arktype';
import { desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { sessions } from '../database/schema';
import { validateRows } from '../database/validate-rows';
import type { Database } from '../services';
import { electionInfoSchema } from '../setup/setup-schema';
import type { Session } from './types';

/** `getLatestSession` reads this many rows, so that it can skip invalid ones. */
const LATEST_ROW_LIMIT = 3;

const sessionSchema = type({
  id: 'string',
  startedAt: 'string.date.iso',
  endedAt: 'string.date.iso | null',
  state: `'idle' | 'starting' | 'live' | 'reconnecting' | 'recordingOnly' | 'stopping' | 'ended' | 'crashed'`,
  reconnectCount: 'number.integer >= 0',
  liveSeconds: 'number.integer >= 0',
  electionSnapshot: type('string.json.parse').to(electionInfoSchema),
  streamingEnabled: 'boolean',
  heartbeatAt: 'string.date.iso',
  elapsedMs: 'number >= 0',
});

const { sequenceNumber, ...sessionColumns } = getTableColumns(sessions);

// Read as text: drizzle's own parsing would fail the whole query on one row of invalid JSON.
const selection = { ...sessionColumns, electionSnapshot: sql`${sessions.electionSnapshot}` };

/** Inserts the session, or updates the row with its `id`. */
export function saveSession(database: Database, session: Session): void {
  database
    .insert(sessions)
    .values(session)
    .onConflictDoUpdate({ target: sessions.id, set: session })
    .run();
}

/** The sessions that match `condition`, in the order in which they ran. */
export function listSessions(database: Database, condition?: SQL): Session[] {
  const query = database.select(selection).from(sessions).where(condition);
  return validateRows(sessionSchema, query.orderBy(sequenceNumber).all());
}

export function getSession(database: Database, sessionId: string): Session | null {
  return listSessions(database, eq(sessions.id, sessionId))[0] ?? null;
}

export function getLatestSession(database: Database): Session | null {
  const query = database.select(selection).from(sessions).orderBy(desc(sequenceNumber));
  return validateRows(sessionSchema, query.limit(LATEST_ROW_LIMIT).all())[0] ?? null;
}
