/** The part of node-media-server 2 that the ingest uses. The package has no types. */
declare module 'node-media-server' {
  import type { ListenOptions } from 'node:net';

  interface Config {
    logType: number;
    rtmp: { port: ListenOptions; gop_cache: boolean };
    http: { port: ListenOptions; api: boolean; allow_origin: string };
    auth: { publish: boolean; secret: string };
  }

  interface Session {
    isLocal: boolean;
    reject(): void;
  }

  export default class NodeMediaServer {
    constructor(config: Config);
    run(): void;
    getSession(sessionId: string): Session | undefined;
    on(
      name: 'preConnect',
      listener: (sessionId: string, command: { tcUrl?: string }) => void,
    ): void;
    on(
      name: 'prePublish' | 'prePlay',
      listener: (sessionId: string, streamPath: string, query: Record<string, string>) => void,
    ): void;
  }
}
