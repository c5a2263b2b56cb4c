/** Checks each message of a running engine against its TypeScript type, field for field. */
import { once } from 'node:events';

import { openClip } from '../../dev/booth/clip';
import { ClockDriver } from '../../dev/booth/clock-driver';
import { FileCamera } from '../../dev/booth/file-camera';
import { startEngineProcess } from '../../dev/host/engine-process';
import { HostClient } from '../../dev/host/host-client';
import type { CaptureConfig } from '../../modules/webcast';
import { createCommandSamples, listCorruptions } from '../support/contract/command-samples';
import { matchesShape } from '../support/contract/shape';
import { readSources } from '../support/contract/sources';
import { type MethodShape, readTypeScriptContract } from '../support/contract/typescript-contract';
import { createClip } from '../support/media';
import { createTemporaryDirectory, removeDirectory } from '../support/temporary-directory';
import { waitUntil } from '../support/wait-until';

const { EngineCommands, EngineEvents } = readTypeScriptContract(readSources());
const commandShapes = EngineCommands.members as Record<string, MethodShape>;
const commandNames = Object.keys(commandShapes);

const results: Record<string, unknown> = {};
const events: Record<string, any[]> = {};
const cleanups: (() => unknown)[] = [];
let host: HostClient;
let samples: Record<string, object[]>;

const executeCommand = (name: string, parameters: object) =>
  host.executeCommand(name as any, parameters);

function startEngine() {
  const { child, sendMessage } = startEngineProcess((line) => host.receiveLine(line));
  cleanups.push(() => child.kill('SIGKILL') && once(child, 'exit'));
  host = new HostClient(sendMessage, Date.now());
  for (const name of Object.keys(EngineEvents.members)) {
    events[name] = [];
    host.addListener(name as any, (event) => events[name].push(event));
  }
}

/** Runs every command once, in an order that also causes every event. */
async function runSession(directory: string) {
  const camera = new FileCamera(host, [openClip(await createClip())]);
  const clock = new ClockDriver(host, camera, 1);
  cleanups.push(() => clock.stopClock());
  const runSample = async (name: string, overrides = {}) => {
    results[name] = await executeCommand(name, { ...samples[name][0], ...overrides });
  };
  const waitForError = (code: string) =>
    waitUntil(`a ${code} error`, () => events.error.some((event) => event.code === code));

  for (const name of ['prepareDirectory', 'writeTextFile', 'startSession', 'startRecording']) {
    await runSample(name);
  }
  camera.startCapture({ streamingEnabled: true, videoBitrateKbps: 2000 } as CaptureConfig);
  await runSample('connect');
  await waitForError('network');
  await waitUntil('recording', () => events.metrics.some((event) => event.recording));
  await runSample('stopRecording');
  await runSample('listRecordings');

  const fragmentPath = events.fragmentClosed[0].path;
  await runSample('startRecording', { directory: fragmentPath, fallbackDirectory: directory });
  await waitForError('storage');
  for (const name of ['repairFragment', 'hashFile', 'deleteFile']) {
    await runSample(name, { path: fragmentPath });
  }
  for (const name of ['releaseDirectory', 'testConnection', 'disconnect', 'stopSession']) {
    await runSample(name);
  }
  camera.stopCapture();
}

beforeAll(async () => {
  const directory = createTemporaryDirectory();
  cleanups.push(() => removeDirectory(directory));
  const commandSamples = await createCommandSamples(directory);
  cleanups.push(commandSamples.closeServers);
  samples = commandSamples.samples;
  startEngine();
  await runSession(directory);
});

afterAll(async () => {
  for (const cleanup of cleanups.toReversed()) await cleanup();
});

describe.each(commandNames)('command %s', (name) => {
  test('has samples with exactly the declared parameters', () => {
    const [shape] = commandShapes[name].parameters;
    expect(samples[name].filter((sample) => !matchesShape(sample, shape))).toEqual([]);
  });

  test('returns exactly the declared result', () => {
    expect(
      [results[name]].filter((result) => !matchesShape(result, commandShapes[name].result)),
    ).toHaveLength(0);
  });
});

test('the engine reads every declared parameter of every command', async () => {
  const ignoredFields: string[] = [];
  for (const name of commandNames) {
    for (const { fieldName, parameters } of samples[name].flatMap(listCorruptions)) {
      const outcome = await executeCommand(name, parameters).catch((error) => error);
      if (!String(outcome).includes(`Parameter ${fieldName} `)) {
        ignoredFields.push(`${name}: ${fieldName}`);
      }
    }
  }
  expect(ignoredFields).toEqual([]);
});

test.each(Object.entries(EngineEvents.members))(
  'event %s has exactly the declared fields',
  (name, shape) => {
    expect(events[name]).not.toHaveLength(0);
    expect(events[name].filter((event) => !matchesShape(event, shape))).toEqual([]);
  },
);
