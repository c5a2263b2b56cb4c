import path from 'node:path';

import { InvalidArgumentError, program } from 'commander';

import { buildEngine } from './host/build-engine';
import { type IngestDetails, startIngest } from './ingest/ingest';
import { lockDirectory } from './lock-directory';
import { findProgram } from './prerequisites';
import { ServerGroup } from './server-group';
import { startBundler } from './server/bundler';
import { startDevServer } from './server/dev-server';

interface Options {
  port: number;
  ingestPort: number;
  data: string;
}

const MAX_PORT = 65_535;
const servers = new ServerGroup();

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new InvalidArgumentError(`Expected a port number from 0 to ${MAX_PORT}.`);
  }
  return Number(text);
}

function parseOptions(): Options {
  return program
    .name('npm run dev --')
    .description('Runs the app in a browser, beside a stand-in server. Port 0 takes a free port.')
    .option('--port <port>', 'port of the dev page', parsePort, 8080)
    .option('--ingest-port <port>', 'RTMP and SRT port of the stand-in server', parsePort, 1935)
    .option('--data <directory>', "the phone's storage, database and secrets", '.dev-data')
    .parse()
    .opts();
}

function printAddresses(pageUrl: string, ingest: IngestDetails): void {
  console.log(`
  Open in Chromium   ${pageUrl}

  Server URL         ${ingest.rtmpUrl}
                     ${ingest.srtUrl ?? 'SRT is off: it needs an FFmpeg with SRT on PATH.'}
  Stream key         ${ingest.streamKey}

  Ctrl-C stops everything.
`);
}

/** Only a warning, because the user opens the browser and it need not be on PATH. */
function warnIfChromiumMissing(): void {
  try {
    findProgram('chromium');
  } catch (error) {
    console.warn((error as Error).message);
  }
}

async function startServers(options: Options): Promise<void> {
  warnIfChromiumMissing();
  await buildEngine();
  const dataDirectory = path.resolve(options.data);
  const ingest = await servers.addServer(startIngest({ port: options.ingestPort }));
  const bundler = await servers.addServer(startBundler());
  const devServer = await servers.addServer(
    startDevServer({ port: options.port, dataDirectory, bundlerUrl: bundler.url, ingest }),
  );
  await lockDirectory(dataDirectory);

  console.log('Bundling the app…');
  await bundler.waitForBundle();
  printAddresses(devServer.url, ingest.details);
  throw new Error(`Expo exited with code ${await bundler.exitCode}.`);
}

async function exitProcess(exitCode: number): Promise<void> {
  process.exitCode = exitCode;
  await servers.closeServers();
  process.exit();
}

function reportFailure(error: NodeJS.ErrnoException & { port?: number }): void {
  // A signal also reaches the child processes, whose exit is then no failure.
  if (process.exitCode !== undefined) return;
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Free it, or choose others: npm run dev -- --port N --ingest-port N`
      : error.message,
  );
  void exitProcess(1);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitProcess(0));
startServers(parseOptions()).catch(reportFailure);
