import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';

import type { DeviceInfo } from '../../../modules/webcast';
import { getDurationMs } from '../timeline/intervals';
import type { BoothDay, Break, DaySession } from '../timeline/types';
import type { JournalFileStatus } from './file-status';
import type { Inventory, InventoryFile } from './inventory';

const COLUMNS = [
  'state',
  'district',
  'ac',
  'ps',
  'event',
  'time',
  'end_time',
  'duration_seconds',
  'cause',
  'detail',
  'session',
  'elapsed_seconds',
  'file',
  'status',
  'size_bytes',
  'sha256',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>> & {
  status?: JournalFileStatus;
};

/** A spreadsheet evaluates a cell that starts with one of these, in their full-width forms too. */
const FORMULA_START = /^[=+\-@\t\r\n\uFF1D\uFF0B\uFF0D\uFF20]/;

/** The text depends on neither the phone's language nor the time of the call. */
export function formatJournalCsv(day: BoothDay, inventory: Inventory, device: DeviceInfo): string {
  const { state, district, acNumber, psNumber, psSuffix } = day.election;
  const rows: Row[] = [
    { event: 'device', detail: `${device.manufacturer} ${device.model}, ID ${device.deviceId}` },
    ...day.sessions.flatMap(listEntryRows),
    ...day.breaks.map(createBreakRow),
    ...inventory.files.map(createFileRow),
    ...inventory.deletedFiles.map(({ name }): Row => ({
      event: 'file',
      file: name,
      status: 'deleted',
    })),
    ...inventory.unrelatedPaths.map((file): Row => ({ event: 'file', file, status: 'unrelated' })),
  ];
  const table = Papa.unparse(
    rows.map((row) => ({ state, district, ac: acNumber, ps: psNumber + psSuffix, ...row })),
    { columns: [...COLUMNS], escapeFormulae: FORMULA_START },
  );
  return `${table}\r\n`;
}

function listEntryRows({ entries }: DaySession, sessionIndex: number): Row[] {
  return entries.map(({ kind, occurredAt, elapsedMs, cause, detail }) => ({
    event: kind,
    time: formatISO(occurredAt),
    cause,
    detail,
    session: sessionIndex + 1,
    elapsed_seconds: elapsedMs === null ? null : convertToSeconds(elapsedMs),
  }));
}

function createBreakRow(dayBreak: Break): Row {
  return {
    event: 'break',
    time: formatISO(dayBreak.start.wallTimeMs),
    end_time: formatISO(dayBreak.end.wallTimeMs),
    duration_seconds: convertToSeconds(getDurationMs(dayBreak)),
    cause: dayBreak.causes.join(' '),
    detail: dayBreak.scope,
  };
}

function createFileRow(file: InventoryFile): Row {
  return {
    event: 'file',
    time: formatISO(file.startedAt),
    duration_seconds: file.durationSec,
    detail: file.storageTarget,
    file: file.relativePath,
    status: file.status,
    size_bytes: file.sizeBytes,
    sha256: file.sha256,
  };
}

/** Rounds to a tenth. */
function convertToSeconds(durationMs: number): number {
  return Math.round(durationMs / 100) / 10;
}
