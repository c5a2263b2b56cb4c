import { electionInfo, settings, SINGLETON_ROW_ID, streamProfiles } from '../database/schema';
import { describeServer } from '../link/server-url';
import type { Database, SecretStore } from '../services';
import { readProfileSecrets } from './profile-secrets';
import type { LoginForm, Settings, SetupState, StreamProfile } from './types';

const DEFAULT_SETTINGS: Settings = {
  storageTarget: 'internal',
  streamingEnabled: true,
  antiFlicker: 'auto',
  camera: 'rear',
  torchOn: false,
  lowStorageWarnGb: 2,
  criticalStorageGb: 0.5,
};

/** A profile whose secrets are lost reads as null, so that the operator types them again. */
export async function readSetupState(
  database: Database,
  secretStore: SecretStore,
): Promise<SetupState> {
  const profileRow = database.select().from(streamProfiles).get();
  const electionRow = database.select().from(electionInfo).get();
  const settingsRow = database.select().from(settings).get();
  const secrets = profileRow && (await readProfileSecrets(secretStore, profileRow.id));
  return {
    profile: secrets ? { ...profileRow, ...secrets } : null,
    election: electionRow ? omitId(electionRow) : null,
    settings: settingsRow ? omitId(settingsRow) : DEFAULT_SETTINGS,
  };
}

/** Null unless the saved profile has the same scheme, host and port as `serverUrl`. */
export function readLoginForm(database: Database, serverUrl: string): LoginForm | null {
  const row = database.select().from(streamProfiles).get();
  return row?.serverUrl === describeServer(serverUrl) ? row.loginForm : null;
}

/** Writes everything in `changes` but the profile's secrets, in one transaction. */
export function writeSetupState(database: Database, changes: Partial<SetupState>): void {
  database.transaction((transaction) => {
    if (changes.profile) {
      transaction.delete(streamProfiles).run();
      transaction.insert(streamProfiles).values(createProfileRow(changes.profile)).run();
    }
    if (changes.election) {
      const row = { id: SINGLETON_ROW_ID, ...changes.election };
      transaction.delete(electionInfo).run();
      transaction.insert(electionInfo).values(row).run();
    }
    if (changes.settings) {
      const row = { id: SINGLETON_ROW_ID, ...changes.settings };
      transaction.delete(settings).run();
      transaction.insert(settings).values(row).run();
    }
  });
}

function createProfileRow(profile: StreamProfile): typeof streamProfiles.$inferInsert {
  const { id, username, targetBitrateKbps, resolution, loginForm, updatedAt } = profile;
  const serverUrl = describeServer(profile.serverUrl);
  return { id, serverUrl, username, targetBitrateKbps, resolution, loginForm, updatedAt };
}

function omitId<Row extends { id: number }>({ id, ...columns }: Row): Omit<Row, 'id'> {
  return columns;
}
