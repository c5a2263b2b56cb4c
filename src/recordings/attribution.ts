import { and, gte, lte } from 'drizzle-orm';

import { sessions } from '../database/schema';
import type { Database } from '../services';
import { METRICS_INTERVAL_MS } from '../session/constants';
import { listSessions } from '../session/session-repository';
import { formatFileNamePrefix } from '../setup/overlay';
import { parseFileName } from './paths';
import type { Fragment } from './types';

type Attribution = Pick<Fragment, 'sessionId' | 'startElapsedMs'>;

const NO_SESSION: Attribution = { sessionId: null, startElapsedMs: null };

/** A file name truncates its time to the second. */
const MAX_TRUNCATION_MS = 999;

/** Finds the session that was running for the file's booth at the time in its name. */
export function attributeFile(database: Database, path: string): Attribution {
  const name = parseFileName(path);
  if (!name) return NO_SESSION;

  const startMs = name.startTime.getTime();
  const wasRunning = and(
    lte(sessions.startedAt, new Date(startMs + MAX_TRUNCATION_MS).toISOString()),
    gte(sessions.heartbeatAt, new Date(startMs - METRICS_INTERVAL_MS).toISOString()),
  );
  const session = listSessions(database, wasRunning).findLast(
    ({ electionSnapshot }) => formatFileNamePrefix(electionSnapshot) === name.prefix,
  );
  if (!session) return NO_SESSION;
  return {
    sessionId: session.id,
    startElapsedMs: Math.max(0, startMs - Date.parse(session.startedAt)),
  };
}
