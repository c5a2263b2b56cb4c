/** Runs nginx-rtmp, MediaMTX or a libsrt listener, and saves what it receives. Linux only. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import getPort from 'get-port';

import { findFreeUdpPort } from '../../../dev/network/free-udp-port';
import { LOOPBACK_ADDRESS } from '../../../dev/network/link-model';
import { findProgram } from '../../../dev/prerequisites';
import type { CredentialsInput } from '../../../src/setup/types';
import { configureLibsrt } from './libsrt';
import { configureMediaMtx } from './mediamtx';
import { configureNginx } from './nginx';
import { ServerProcess } from './server-process';
import {
  APPLICATION_NAME,
  PASSPHRASE,
  PASSWORD,
  type Protocol,
  STREAM_KEY,
  USERNAME,
} from './server-program';

const CONFIGURE_BY_PRODUCT = {
  nginx: configureNginx,
  mediamtx: configureMediaMtx,
  libsrt: configureLibsrt,
};

export interface ServerOptions {
  product: keyof typeof CONFIGURE_BY_PRODUCT;
  protocol: Protocol;
  loginRequired?: boolean;
  /** Requires an SRT passphrase. */
  encrypted?: boolean;
  /** Where to run the server. The default is this network namespace, on loopback. */
  host?: { address: string; commandPrefix: string[] };
}

export interface IngestServer {
  port: number;
  /** The certificate to trust for `rtmps`. It names the server's IP address only. */
  caPath: string | undefined;
  /** The valid Setup fields. `port` is that of a proxy in front of the server, if there is one. */
  getCredentials(port?: number): CredentialsInput;
  /** One media file per connection that sent media, oldest first. Complete after `stop`. */
  listCapturePaths(): string[];
  readLog(): string;
  /** Suspends the process. Its sockets stay open. */
  suspendProcess(): void;
  resumeProcess(): void;
  /** Kills the process and starts it again on the same port. */
  restartProcess(): Promise<void>;
  /** May be called more than once. */
  stop(): Promise<void>;
}

/** Keeps the server's files in a new directory under `parentDirectory`. */
export async function startIngestServer(
  parentDirectory: string,
  options: ServerOptions,
): Promise<IngestServer> {
  const { product, protocol, loginRequired = false, encrypted = false } = options;
  const { address = LOOPBACK_ADDRESS, commandPrefix = [] } = options.host ?? {};
  const directory = mkdtempSync(path.join(parentDirectory, `${product}-`));
  const captureDirectory = path.join(directory, 'captures');
  mkdirSync(captureDirectory);
  const caPath = protocol === 'rtmps' ? createCertificate(directory, address) : undefined;
  const port =
    protocol === 'srt' ? await findFreeUdpPort() : await getPort({ host: LOOPBACK_ADDRESS });

  const settings = { protocol, address, port, directory, captureDirectory };
  const program = await CONFIGURE_BY_PRODUCT[product]({ ...settings, loginRequired, encrypted });
  const command = [...commandPrefix, ...program.command];
  const serverProcess = new ServerProcess({ ...program, command }, directory);
  await serverProcess.start();

  const query = encrypted ? `?passphrase=${PASSPHRASE}` : '';
  return {
    port,
    caPath,
    getCredentials: (publicPort = port) => ({
      serverUrl: `${protocol}://${address}:${publicPort}/${APPLICATION_NAME}${query}`,
      streamKey: STREAM_KEY,
      username: loginRequired ? USERNAME : '',
      password: loginRequired ? PASSWORD : '',
    }),
    listCapturePaths: () => listMediaFiles(captureDirectory),
    readLog: () => serverProcess.readLog(),
    suspendProcess: () => serverProcess.sendSignal('SIGSTOP'),
    resumeProcess: () => serverProcess.sendSignal('SIGCONT'),
    async restartProcess() {
      await serverProcess.stop('SIGKILL');
      await serverProcess.start();
    },
    stop: () => serverProcess.stop('SIGINT'),
  };
}

function createCertificate(directory: string, address: string): string {
  const args = [
    ...['req', '-x509', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-nodes'],
    ...['-subj', '/CN=ingest', '-addext', `subjectAltName=IP:${address}`],
    ...['-keyout', 'server.key', '-out', 'server.crt'],
  ];
  execFileSync(findProgram('openssl'), args, { cwd: directory, stdio: 'pipe' });
  return path.join(directory, 'server.crt');
}

function listMediaFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(directory, name))
    .filter((filePath) => /\.(flv|ts)$/.test(filePath) && statSync(filePath).size > 0)
    .sort();
}
