import type { LinkProxy, LinkProxyOptions } from '../network/link-model';

export interface IngestLinkConditions {
  /** False resets open connections and refuses new ones, as a phone without a network does. */
  reachable: boolean;
  /** True accepts connections but passes no data, as a stalled server does. */
  paused: boolean;
  /** Null is unlimited. */
  uploadKbps: number | null;
}

interface IngestLink {
  port: number;
  /** Calls must not overlap. */
  setConditions(conditions: IngestLinkConditions): Promise<void>;
  close(): Promise<void>;
}

/** A proxy that keeps its port number while it is closed and reopened. */
export async function startIngestLink(
  startProxy: (options: LinkProxyOptions) => Promise<LinkProxy>,
  options: LinkProxyOptions,
): Promise<IngestLink> {
  let proxy: LinkProxy | null = await startProxy(options);
  const { port } = proxy;

  async function closeProxy(): Promise<void> {
    await proxy?.close();
    proxy = null;
  }

  return {
    port,
    async setConditions({ reachable, paused, uploadKbps }) {
      if (!reachable) return closeProxy();
      proxy ??= await startProxy({ ...options, listenPort: port });
      proxy.conditions.blackholed = paused;
      proxy.conditions.uploadKbps = uploadKbps;
    },
    close: closeProxy,
  };
}
