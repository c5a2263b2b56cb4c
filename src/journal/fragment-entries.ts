import { getFileName } from '../recordings/paths';
import type { Fragment } from '../recordings/types';
import type { Services } from '../services';
import { appendJournalEntry } from './journal-repository';

/** Notes in its session's journal what was just done to `fragment`, if it has a session. */
export function appendFragmentEntry(
  { database, device }: Pick<Services, 'database' | 'device'>,
  kind: 'fragmentRecovered' | 'fragmentDeleted' | 'fragmentShared',
  { sessionId, path }: Fragment,
): void {
  if (sessionId === null) return;
  appendJournalEntry(database, {
    sessionId,
    kind,
    occurredAt: new Date(device.readClock().wallTimeMs).toISOString(),
    elapsedMs: null,
    cause: null,
    detail: getFileName(path),
  });
}
