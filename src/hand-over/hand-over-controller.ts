import { lightFormat } from 'date-fns/lightFormat';

import { listDateSessionIds } from '../recordings/fragment-repository';
import type { Database } from '../services';
import { listSessions } from '../session/session-repository';
import { TaskQueue } from '../task-queue';
import { REPORT_FILE_NAME } from './files/file-names';
import { listHandOvers } from './hand-over-repository';
import { type HandOverDependencies, prepareHandOver } from './prepare-hand-over';
import { isDayRunning, loadBoothDay } from './timeline/booth-day';
import { groupSessionsByDay } from './timeline/session-groups';
import type { BoothDay } from './timeline/types';
import type { DayLink, HandOver, HandOverController } from './types';

export function createHandOverController(dependencies: HandOverDependencies): HandOverController {
  const { services, recordings } = dependencies;
  const { database } = services;
  // Concurrent preparations would write the same files and claim the same version.
  const queue = new TaskQueue();

  async function prepareDay(sessionId: string): Promise<HandOver> {
    // The last fragment may still be waiting for its repair or its hash.
    await recordings.waitUntilIdle();
    const day = getDay(database, sessionId);
    if (!day) throw new Error(`sessionId ${sessionId} is unknown`);
    if (isDayRunning(day)) throw new Error(`booth day ${day.id} has a running session`);
    return prepareHandOver(dependencies, day);
  }

  return {
    listDays: (date) => listDays(database, date),
    getDay: (sessionId) => getDay(database, sessionId),
    listHandOvers: (dayId) => listHandOvers(database, dayId),
    prepareHandOver: (sessionId) => queue.enqueueTask(() => prepareDay(sessionId)),
    shareReport: ({ directory }) =>
      services.shareFile(`${directory}/${REPORT_FILE_NAME}`, 'text/html'),
  };
}

function getDay(database: Database, sessionId: string): BoothDay | null {
  const group = groupSessionsByDay(listSessions(database)).find((sessions) =>
    sessions.some((session) => session.id === sessionId),
  );
  return group ? loadBoothDay(database, group) : null;
}

function listDays(database: Database, date: string): DayLink[] {
  const recordedSessionIds = listDateSessionIds(database, date);
  return groupSessionsByDay(listSessions(database))
    .filter(
      (sessions) =>
        lightFormat(sessions[0].startedAt, 'yyyy-MM-dd') === date ||
        sessions.some((session) => recordedSessionIds.includes(session.id)),
    )
    .map(([{ id, electionSnapshot, startedAt }]) => ({
      sessionId: id,
      election: electionSnapshot,
      startedAt,
    }));
}
