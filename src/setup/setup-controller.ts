import { nanoid } from 'nanoid';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { runConnectionTest } from '../link/connection-test';
import type { Credentials } from '../link/login';
import type { Services } from '../services';
import { TaskQueue } from '../task-queue';
import { writeProfileSecrets } from './profile-secrets';
import { readLoginForm, readSetupState, writeSetupState } from './setup-repository';
import { credentialsSchema, setupSchema } from './setup-schema';
import type {
  CredentialsInput,
  LoginForm,
  SetupController,
  SetupState,
  StreamProfile,
  TargetBitrateKbps,
} from './types';

export async function createSetupController(services: Services): Promise<SetupController> {
  const { database, device, engine, secrets } = services;
  const initialState = await readSetupState(database, secrets);
  const store = createStore(() => initialState);
  const saveQueue = new TaskQueue();
  let passedTest: { credentials: Credentials; loginForm: LoginForm } | null = null;

  function commitChanges(changes: Partial<SetupState>): void {
    writeSetupState(database, changes);
    store.setState(changes);
  }

  function getSavedProfile(): StreamProfile {
    const { profile } = store.getState();
    if (!profile) throw new Error('profile is null: saveSetup must succeed first');
    return profile;
  }

  /** `none` is not carried over, because the server may have begun to require a login. */
  function getKnownLoginForm(credentials: Credentials): LoginForm | null {
    const testedForm = shallow(passedTest?.credentials, credentials) ? passedTest?.loginForm : null;
    const loginForm = testedForm ?? readLoginForm(database, credentials.serverUrl);
    return loginForm === 'none' ? null : loginForm;
  }

  function createProfile(input: CredentialsInput, bitrateKbps: TargetBitrateKbps): StreamProfile {
    const credentials = getCredentials(input);
    return {
      id: nanoid(),
      ...credentials,
      targetBitrateKbps: bitrateKbps,
      resolution: store.getState().profile?.resolution ?? '720p',
      loginForm: getKnownLoginForm(credentials),
      updatedAt: new Date(device.readClock().wallTimeMs).toISOString(),
    };
  }

  /**
   * Secure storage and the database share no transaction. Secure storage holds the secrets of both
   * the old and the new profile id until `commit` has run, so a kill at any step loses neither.
   */
  function replaceProfile(profile: StreamProfile, commit: () => void): Promise<void> {
    return saveQueue.enqueueTask(async () => {
      const oldProfile = store.getState().profile;
      await writeProfileSecrets(secrets, oldProfile ? [oldProfile, profile] : [profile]);
      commit();
      await writeProfileSecrets(secrets, [profile]).catch((error) =>
        console.warn('Removing the previous secrets failed; the next save removes them', error),
      );
    });
  }

  function saveLoginForm(loginForm: LoginForm): void {
    const profile = getSavedProfile();
    if (profile.loginForm !== loginForm) commitChanges({ profile: { ...profile, loginForm } });
  }

  return {
    store,
    saveLoginForm,

    async saveSetup(input) {
      const values = setupSchema.assert(input);
      const { state, district, acNumber, psNumber, psSuffix, overlayEnabled } = values;
      const { storageTarget, streamingEnabled } = values;
      const profile = createProfile(values, values.targetBitrateKbps);
      await replaceProfile(profile, () =>
        commitChanges({
          profile,
          election: { state, district, acNumber, psNumber, psSuffix, overlayEnabled },
          settings: { ...store.getState().settings, storageTarget, streamingEnabled },
        }),
      );
    },

    async saveCredentials(input) {
      const values = credentialsSchema.assert(input);
      const profile = createProfile(values, getSavedProfile().targetBitrateKbps);
      await replaceProfile(profile, () => commitChanges({ profile }));
    },

    saveCameraSettings(changes) {
      commitChanges({ settings: { ...store.getState().settings, ...changes } });
    },

    saveResolution(resolution) {
      commitChanges({ profile: { ...getSavedProfile(), resolution } });
    },

    async testConnection(input) {
      const credentials = getCredentials(credentialsSchema.assert(input));
      const result = await runConnectionTest(engine, credentials, getKnownLoginForm(credentials));
      if ('failure' in result) return result.failure;

      passedTest = { credentials, loginForm: result.loginForm };
      const { profile } = store.getState();
      if (profile && shallow(getCredentials(profile), credentials)) saveLoginForm(result.loginForm);
      return null;
    },
  };
}

function getCredentials({ serverUrl, streamKey, username, password }: Credentials): Credentials {
  return { serverUrl, streamKey, username: username || null, password: password || null };
}
