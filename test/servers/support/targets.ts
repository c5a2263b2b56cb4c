import { withTemporaryDirectory } from '../../support/temporary-directory';
import { type IngestServer, type ServerOptions, startIngestServer } from './ingest-server';

export interface Target extends ServerOptions {
  name: string;
}

const loginRequired = true;

export const RTMP_TARGETS: Target[] = [
  { name: 'nginx over RTMP', product: 'nginx', protocol: 'rtmp', loginRequired },
  { name: 'nginx over RTMPS', product: 'nginx', protocol: 'rtmps', loginRequired },
  { name: 'MediaMTX over RTMP', product: 'mediamtx', protocol: 'rtmp', loginRequired },
  { name: 'MediaMTX over RTMPS', product: 'mediamtx', protocol: 'rtmps', loginRequired },
];

export const MEDIAMTX_SRT: Target = {
  name: 'MediaMTX over SRT',
  product: 'mediamtx',
  protocol: 'srt',
  loginRequired,
  encrypted: true,
};

export const LIBSRT: Target = {
  name: 'libsrt',
  product: 'libsrt',
  protocol: 'srt',
  encrypted: true,
};

/** Each server and protocol, with every kind of credential that it can check. */
export const TARGETS = [...RTMP_TARGETS, MEDIAMTX_SRT, LIBSRT];

/** Runs `action` with a new server and a temporary directory, and removes both afterwards. */
export function withServer(
  options: ServerOptions,
  action: (server: IngestServer, directory: string) => Promise<void>,
): Promise<void> {
  return withTemporaryDirectory(async (directory) => {
    const server = await startIngestServer(directory, options);
    try {
      await action(server, directory);
    } finally {
      await server.stop();
    }
  });
}
