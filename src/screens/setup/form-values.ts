import type { CredentialsInput, SetupInput, SetupState, StreamProfile } from '../../setup/types';

export function getCredentialsInput(profile: StreamProfile | null): CredentialsInput {
  return {
    serverUrl: profile?.serverUrl ?? '',
    streamKey: profile?.streamKey ?? '',
    username: profile?.username ?? '',
    password: profile?.password ?? '',
  };
}

export function getSetupInput({ profile, election, settings }: SetupState): SetupInput {
  return {
    ...getCredentialsInput(profile),
    targetBitrateKbps: profile?.targetBitrateKbps ?? 2000,
    state: '',
    district: '',
    acNumber: '',
    psNumber: '',
    psSuffix: '',
    overlayEnabled: true,
    ...election,
    storageTarget: settings.storageTarget,
    streamingEnabled: settings.streamingEnabled,
  };
}
