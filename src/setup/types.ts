import type { StoreApi } from 'zustand/vanilla';

import type { CameraSettings, LinkFailure, StorageTarget } from '../../modules/webcast';

export type TargetBitrateKbps = 1000 | 2000 | 4000;
export type Resolution = '720p' | '1080p';

/** How an RTMP server took the login: not at all, by its challenge, or as a query on the key. */
export type LoginForm = 'none' | 'challenge' | 'query';

export interface StreamProfile {
  id: string;
  /** May hold a login or passphrase. Empty only when streaming is off. */
  serverUrl: string;
  streamKey: string;
  username: string | null;
  password: string | null;
  targetBitrateKbps: TargetBitrateKbps;
  resolution: Resolution;
  /** The form that this server last accepted, or null while unknown. */
  loginForm: LoginForm | null;
  updatedAt: string;
}

export interface ElectionInfo {
  state: string;
  district: string;
  acNumber: string;
  psNumber: string;
  /** An auxiliary booth's letter, as in 107A. Empty for other booths. */
  psSuffix: string;
  overlayEnabled: boolean;
}

export interface Settings extends CameraSettings {
  storageTarget: StorageTarget;
  streamingEnabled: boolean;
  lowStorageWarnGb: number;
  criticalStorageGb: number;
}

/** The four fields that the authority issues, as typed. */
export interface CredentialsInput {
  serverUrl: string;
  streamKey: string;
  username: string;
  password: string;
}

/** The Setup form, as typed. */
export interface SetupInput extends CredentialsInput, ElectionInfo {
  targetBitrateKbps: TargetBitrateKbps;
  storageTarget: StorageTarget;
  streamingEnabled: boolean;
}

export interface SetupState {
  /** Both are null until Setup is first saved. `profile` is also null if its secrets were lost. */
  profile: StreamProfile | null;
  election: ElectionInfo | null;
  settings: Settings;
}

export interface SetupController {
  store: StoreApi<SetupState>;
  /** These two normalize and validate their input. If they reject, nothing was saved. */
  saveSetup(input: SetupInput): Promise<void>;
  saveCredentials(input: CredentialsInput): Promise<void>;
  saveCameraSettings(changes: Partial<CameraSettings>): void;
  saveResolution(resolution: Resolution): void;
  saveLoginForm(loginForm: LoginForm): void;
  /** Resolves to null only if a broadcast would go live. A later save keeps the form it found. */
  testConnection(input: CredentialsInput): Promise<LinkFailure | null>;
}
