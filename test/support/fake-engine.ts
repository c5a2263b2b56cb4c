import { createHash } from 'node:crypto';

import { format } from 'date-fns/format';

import type {
  ClosedFragment,
  Engine,
  EngineCommandName,
  EngineEvents,
  EngineMetrics,
  EngineParameters,
  EngineResult,
  EngineStatus,
  LinkError,
  LinkFailureCause,
} from '../../modules/webcast';
import { EventEmitter } from '../../src/event-emitter';
import type { FakeClock } from './fake-clock';

interface FakeFile {
  sizeBytes: number;
  /** A recording of duration 0 is beyond repair. */
  durationMs: number;
  finalized: boolean;
  text?: string;
}

type CommandHandlers = {
  [Name in EngineCommandName]: (
    parameters: EngineParameters<Name>,
  ) => EngineResult<Name> | void | Promise<EngineResult<Name> | void>;
};

const BYTES_PER_MS = 250;

const IDLE_STATUS: EngineStatus = {
  linkState: 'idle',
  attemptId: null,
  challenged: false,
  publishingSinceMonotonicMs: null,
  recording: false,
  videoActive: false,
  audioActive: false,
};

const hashText = (text: string) => ({ sha256: createHash('sha256').update(text).digest('hex') });

/** Follows the engine's contract with no media. The test decides when and how each step ends. */
export class FakeEngine extends EventEmitter<EngineEvents> implements Engine {
  status = IDLE_STATUS;
  readonly commands: { name: EngineCommandName; parameters: unknown }[] = [];
  readonly unwritableDirectories = new Set<string>();
  /** Null unless the app has asked for recording. */
  recordingParameters: EngineParameters<'startRecording'> | null = null;
  openPath: string | null = null;

  /** A test replaces a handler to make its command fail, hang or return something else. */
  readonly handlers: CommandHandlers = {
    startSession: () => void (this.status = IDLE_STATUS),
    stopSession: () => {
      this.handlers.stopRecording({});
      this.status = IDLE_STATUS;
    },
    startRecording: (parameters) => void (this.recordingParameters = parameters),
    stopRecording: () => {
      this.recordingParameters = null;
      if (this.openPath) this.closeFragment();
      this.updateStatus({ recording: false });
    },
    releaseDirectory: ({ directory }) => {
      if (this.openPath?.startsWith(directory)) this.closeFragment({ finalized: false });
    },
    connect: ({ attemptId, delayMs }) =>
      this.updateStatus({
        attemptId,
        linkState: delayMs > 0 ? 'waiting' : 'connecting',
        publishingSinceMonotonicMs: null,
      }),
    disconnect: () => this.updateStatus({ linkState: 'idle', publishingSinceMonotonicMs: null }),
    testConnection: () => ({ failure: null, challenged: false }),
    prepareDirectory: ({ directory }) => {
      if (this.unwritableDirectories.has(directory)) throw new Error(`${directory}: EACCES`);
    },
    listRecordings: ({ directory }) => ({
      files: [...this.files]
        .filter(([path]) => path.startsWith(`${directory}/`) && path.endsWith('.mp4'))
        .map(([path, { sizeBytes }]) => ({ path, sizeBytes })),
    }),
    repairFragment: ({ path, continuedAtMs }) => {
      const file = this.getClosedFile(path);
      const playable = file.durationMs > 0;
      const modified = playable && !file.finalized;
      if (modified) {
        file.finalized = true;
        file.durationMs = continuedAtMs ?? file.durationMs;
      }
      return { playable, modified, durationMs: file.durationMs, sizeBytes: file.sizeBytes };
    },
    hashFile: ({ path }) => {
      const file = this.getClosedFile(path);
      return hashText(file.text ?? JSON.stringify([path, file]));
    },
    deleteFile: ({ path }) => void this.files.delete(path),
    writeTextFile: ({ path, text }) => {
      if ([...this.unwritableDirectories].some((directory) => path.startsWith(directory))) {
        throw new Error(`${path}: EACCES`);
      }
      this.files.set(path, { sizeBytes: text.length, durationMs: 0, finalized: true, text });
      return hashText(text);
    },
  };

  constructor(
    private readonly clock: FakeClock,
    readonly files = new Map<string, FakeFile>(),
  ) {
    super();
  }

  async executeCommand<Name extends EngineCommandName>(
    name: Name,
    parameters: EngineParameters<Name>,
  ) {
    this.commands.push({ name, parameters });
    // The real engine never emits an event before `executeCommand` has returned.
    await Promise.resolve();
    return ((await this.handlers[name](parameters)) ?? null) as EngineResult<Name>;
  }

  /** The parameters of every `name` command so far. */
  getCommands<Name extends EngineCommandName>(name: Name) {
    return this.commands
      .filter((command) => command.name === name)
      .map((command) => command.parameters as EngineParameters<Name>);
  }

  updateStatus(changes: Partial<EngineStatus>) {
    this.status = { ...this.status, ...changes };
    this.emitEvent('stateChanged', { ...this.clock.readClock(), ...this.status });
  }

  /** Advances the clock and the open fragment by `intervalMs`, then emits `metrics`. */
  emitMetrics(metrics: Partial<EngineMetrics> = {}, intervalMs = 2000) {
    this.clock.advanceTime(intervalMs);
    if (this.openPath && this.status.recording) {
      const file = this.files.get(this.openPath)!;
      file.durationMs += intervalMs;
      file.sizeBytes += intervalMs * BYTES_PER_MS;
    }
    this.emitEvent('metrics', {
      ...this.clock.readClock(),
      ...this.status,
      uploadKbps: this.status.linkState === 'live' ? 2000 : 0,
      congested: false,
      recorderBacklogBytes: 0,
      ...metrics,
    });
  }

  acceptConnection(changes: Partial<EngineStatus> = {}) {
    this.updateStatus({
      linkState: 'live',
      publishingSinceMonotonicMs: this.clock.monotonicMs,
      ...changes,
    });
  }

  failConnection(cause: LinkFailureCause, fields: Partial<LinkError> = {}) {
    this.emitEvent('error', {
      ...this.clock.readClock(),
      code: cause === 'credentialsRejected' ? 'auth' : 'network',
      cause,
      message: cause,
      challenged: false,
      attemptId: this.status.attemptId!,
      lastProgressMonotonicMs: this.status.linkState === 'live' ? this.clock.monotonicMs : null,
      ...fields,
    });
    this.handlers.disconnect({});
  }

  /** Rotates to a new fragment in `directory`, with both tracks active. Returns its path. */
  openFragment(directory = this.recordingParameters!.directory) {
    const previousPath = this.openPath;
    const { wallTimeMs, monotonicMs } = this.clock;
    const name = `${this.recordingParameters!.fileNamePrefix}_${format(wallTimeMs, 'yyyyMMdd-HHmmss')}`;
    const stem = `${directory}/${format(wallTimeMs, 'yyyy-MM-dd/HH')}/${name}`;
    let path = `${stem}.mp4`;
    for (let suffix = 2; this.files.has(path); suffix++) path = `${stem}_${suffix}.mp4`;

    this.openPath = path;
    this.files.set(path, { sizeBytes: 0, durationMs: 0, finalized: false });
    this.emitEvent('fragmentOpened', {
      ...this.clock.readClock(),
      path,
      startWallTimeMs: wallTimeMs,
      startMonotonicMs: monotonicMs,
    });
    if (previousPath) this.closeFragment({ path: previousPath });
    this.updateStatus({ recording: true, videoActive: true, audioActive: true });
    return path;
  }

  closeFragment(fields: Partial<ClosedFragment> = {}) {
    const path = fields.path ?? this.openPath!;
    const file = this.files.get(path)!;
    if (path === this.openPath) this.openPath = null;
    file.finalized = fields.finalized ?? true;
    this.emitEvent('fragmentClosed', {
      ...this.clock.readClock(),
      ...file,
      path,
      continuedAtMs: null,
      ...fields,
    });
  }

  /** Reports a write error in `directory` and leaves the open fragment unfinalized. */
  failWrite(directory = this.recordingParameters!.directory) {
    this.emitEvent('error', {
      ...this.clock.readClock(),
      code: 'storage',
      cause: 'writeFailed',
      message: 'Input/output error',
      directory,
    });
    if (this.openPath) this.closeFragment({ finalized: false });
    this.updateStatus({ recording: false });
  }

  /** Reports that a stalled disk has filled the recorder's queue. */
  reportOverflow() {
    this.emitEvent('error', {
      ...this.clock.readClock(),
      code: 'storage',
      cause: 'overflow',
      message: 'The queue is full',
      directory: this.recordingParameters!.directory,
    });
  }

  private getClosedFile(path: string) {
    const file = this.files.get(path);
    if (!file) throw new Error(`${path}: ENOENT`);
    if (path === this.openPath) throw new Error(`${path} is being recorded`);
    return file;
  }
}
