/** After a change here, run `npm run database:generate`. No column may hold a secret. */
import { isNull } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AntiFlicker, CameraFacing, StorageTarget } from '../../modules/webcast';
import type { CopySource } from '../hand-over/types';
import type { JournalKind } from '../journal/types';
import type { FragmentStatus } from '../recordings/types';
import type { SessionState } from '../session/types';
import type { ElectionInfo, LoginForm, Resolution, TargetBitrateKbps } from '../setup/types';

/** The primary key in tables that hold at most one row. */
export const SINGLETON_ROW_ID = 1;

export const streamProfiles = sqliteTable('stream_profiles', {
  id: text('id').primaryKey(),
  /** Without login, query or key. The full URL, the key and the password are in secure storage. */
  serverUrl: text('server_url').notNull(),
  username: text('username'),
  targetBitrateKbps: integer('target_bitrate_kbps').$type<TargetBitrateKbps>().notNull(),
  resolution: text('resolution').$type<Resolution>().notNull(),
  loginForm: text('login_form').$type<LoginForm>(),
  updatedAt: text('updated_at').notNull(),
});

export const electionInfo = sqliteTable('election_info', {
  id: integer('id').primaryKey(),
  state: text('state').notNull(),
  district: text('district').notNull(),
  acNumber: text('ac_number').notNull(),
  psNumber: text('ps_number').notNull(),
  psSuffix: text('ps_suffix').notNull(),
  overlayEnabled: integer('overlay_enabled', { mode: 'boolean' }).notNull(),
});

export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  storageTarget: text('storage_target').$type<StorageTarget>().notNull(),
  streamingEnabled: integer('streaming_enabled', { mode: 'boolean' }).notNull(),
  antiFlicker: text('anti_flicker').$type<AntiFlicker>().notNull(),
  camera: text('camera').$type<CameraFacing>().notNull(),
  torchOn: integer('torch_on', { mode: 'boolean' }).notNull(),
  lowStorageWarnGb: real('low_storage_warn_gb').notNull(),
  criticalStorageGb: real('critical_storage_gb').notNull(),
});

/** Has a row from just before the app enables Do Not Disturb until it has restored the filter. */
export const doNotDisturb = sqliteTable('do_not_disturb', {
  id: integer('id').primaryKey(),
  restoreFilter: integer('restore_filter').notNull(),
});

export const sessions = sqliteTable(
  'sessions',
  {
    /** Orders sessions independently of the device clock. */
    sequenceNumber: integer('sequence_number').primaryKey(),
    id: text('id').notNull().unique(),
    startedAt: text('started_at').notNull(),
    endedAt: text('ended_at'),
    state: text('state').$type<SessionState>().notNull(),
    reconnectCount: integer('reconnect_count').notNull(),
    liveSeconds: integer('live_seconds').notNull(),
    electionSnapshot: text('election_snapshot', { mode: 'json' }).$type<ElectionInfo>().notNull(),
    streamingEnabled: integer('streaming_enabled', { mode: 'boolean' }).notNull(),
    heartbeatAt: text('heartbeat_at').notNull(),
    elapsedMs: integer('elapsed_ms').notNull(),
  },
  (table) => [
    index('sessions_started_at').on(table.startedAt),
    index('sessions_ended_at').on(table.endedAt),
  ],
);

/** Write only through `recordings/fragment-repository.ts`, which maintains `dateTotals`. */
export const fragments = sqliteTable(
  'fragments',
  {
    id: text('id').primaryKey(),
    sessionId: text('session_id'),
    path: text('path').notNull().unique(),
    hourFolder: text('hour_folder').notNull(),
    startedAt: text('started_at').notNull(),
    startElapsedMs: integer('start_elapsed_ms'),
    durationSec: integer('duration_sec').notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    status: text('status').$type<FragmentStatus>().notNull(),
    storageTarget: text('storage_target').$type<StorageTarget>().notNull(),
    sha256: text('sha256'),
    continuedAtMs: integer('continued_at_ms'),
  },
  (table) => [
    index('fragments_session_id').on(table.sessionId),
    index('fragments_hour_folder').on(table.hourFolder),
    index('fragments_unhashed').on(table.status).where(isNull(table.sha256)),
  ],
);

/** Aggregates of `fragments`, so that opening Recordings does not read every fragment. */
export const dateTotals = sqliteTable('date_totals', {
  date: text('date').primaryKey(),
  fragmentCount: integer('fragment_count').notNull(),
  totalSizeBytes: integer('total_size_bytes').notNull(),
});

export const journalEntries = sqliteTable(
  'journal_entries',
  {
    id: integer('id').primaryKey(),
    sessionId: text('session_id').notNull(),
    kind: text('kind').$type<JournalKind>().notNull(),
    occurredAt: text('occurred_at').notNull(),
    elapsedMs: integer('elapsed_ms'),
    cause: text('cause'),
    detail: text('detail'),
  },
  (table) => [index('journal_entries_session_id').on(table.sessionId)],
);

/** One row for each version of a booth day's hand-over. */
export const handOvers = sqliteTable('hand_overs', {
  id: integer('id').primaryKey(),
  /** The id of the day's first session. */
  dayId: text('day_id').notNull(),
  version: integer('version').notNull(),
  preparedAt: text('prepared_at').notNull(),
  fingerprint: text('fingerprint').notNull(),
  directory: text('directory').notNull(),
  copySources: text('copy_sources', { mode: 'json' }).$type<CopySource[]>().notNull(),
  faultyFileCount: integer('faulty_file_count').notNull(),
  journalEntryCount: integer('journal_entry_count').notNull(),
  journalCsv: text('journal_csv').notNull(),
});
