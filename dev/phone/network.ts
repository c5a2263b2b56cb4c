import type { NetworkType } from '../../modules/webcast';
import { setIngestConditions } from './server-client';
import { useSwitches, watchSwitches } from './switches';

export function getNetworkType(): NetworkType {
  const { networkConnected, networkType } = useSwitches.getState();
  return networkConnected ? networkType : 'none';
}

/** Keeps the link to the stand-in ingest in step with the network switches. */
export async function connectNetwork(onNetworkChanged: () => void): Promise<void> {
  watchSwitches(['uploadKbps'], applyLinkConditions);
  watchSwitches(['networkConnected', 'networkType'], async () => {
    // Android closes the sockets of a network that it leaves.
    await setIngestConditions({ reachable: false });
    await applyLinkConditions();
    onNetworkChanged();
  });
  await applyLinkConditions();
}

function applyLinkConditions(): Promise<void> {
  const { networkConnected, uploadKbps } = useSwitches.getState();
  return setIngestConditions({ reachable: networkConnected, uploadKbps });
}
