import type {
  ClockReading,
  Engine,
  EngineCommandName,
  EngineEvents,
  EngineParameters,
  EngineResult,
} from '../../modules/webcast';
import { EventEmitter } from '../../src/event-emitter';
import {
  type DiskFault,
  type EncoderRequests,
  encodeMessage,
  type HostMessage,
  VIDEO_ENCODERS,
  type VideoEncoderName,
} from './host-protocol';

interface PendingCommand {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

const encodeJson = (value: unknown): Uint8Array => new TextEncoder().encode(JSON.stringify(value));

/**
 * The TypeScript end of the engine's desktop process, for Node and the browser alike.
 *
 * It owns the session clock, which stands still between calls to `advanceClock`. Clock messages
 * travel in order with the frames, so the engine sees the same timing at any speed.
 */
export class HostClient extends EventEmitter<EngineEvents> implements Engine {
  readonly encoderRequests = new EventEmitter<EncoderRequests>();

  private readonly pendingCommands = new Map<number, PendingCommand>();
  private nextCommandId = 0;
  private monotonicMs = 0;
  private wallOffsetMs = 0;

  constructor(
    private readonly sendMessage: (message: Uint8Array<ArrayBuffer>) => void,
    wallTimeMs: number,
  ) {
    super();
    this.setWallTime(wallTimeMs);
  }

  executeCommand<Name extends EngineCommandName>(
    name: Name,
    parameters: EngineParameters<Name>,
  ): Promise<EngineResult<Name>> {
    return new Promise((resolve, reject) => {
      const id = this.nextCommandId++;
      this.pendingCommands.set(id, { resolve, reject });
      this.sendMessage(encodeMessage('command', [id], encodeJson({ name, parameters })));
    });
  }

  readClock(): ClockReading {
    const monotonicMs = Math.floor(this.monotonicMs);
    return { monotonicMs, wallTimeMs: monotonicMs + this.wallOffsetMs };
  }

  /** The clock starts at 0. Advance it to a frame's timestamp before writing that frame. */
  advanceClock(monotonicMs: number): void {
    this.monotonicMs = Math.max(this.monotonicMs, monotonicMs);
    this.sendMessage(encodeMessage('clock', [this.wallOffsetMs, this.monotonicMs * 1000]));
  }

  /** Changes the device clock. Monotonic time is not affected. */
  setWallTime(wallTimeMs: number): void {
    this.wallOffsetMs = Math.round(wallTimeMs) - Math.floor(this.monotonicMs);
    this.advanceClock(this.monotonicMs);
  }

  writeVideo(
    encoder: VideoEncoderName,
    annexB: Uint8Array,
    timestampUs: number,
    compositionOffsetUs = 0,
  ): void {
    const numbers = [VIDEO_ENCODERS.indexOf(encoder), timestampUs, compositionOffsetUs];
    this.sendMessage(encodeMessage('video', numbers, annexB));
  }

  writeAudioConfig(audioSpecificConfig: Uint8Array): void {
    this.sendMessage(encodeMessage('audioConfig', [], audioSpecificConfig));
  }

  writeAudio(frame: Uint8Array, timestampUs: number): void {
    this.sendMessage(encodeMessage('audio', [timestampUs], frame));
  }

  /** Makes the engine's file operations under `directory` stall or fail. Null ends the fault. */
  setDiskFault(directory: string, fault: DiskFault | null): void {
    this.sendMessage(encodeMessage('diskFault', [], encodeJson({ directory, fault })));
  }

  /** Takes one line of the process's standard output. */
  receiveLine(line: string): void {
    const message: HostMessage = JSON.parse(line);
    if (message.type === 'engineEvent') {
      this.emitEvent(message.name, message.fields);
    } else if (message.type === 'reply') {
      const command = this.pendingCommands.get(message.id);
      this.pendingCommands.delete(message.id);
      if (message.error === null) command?.resolve(message.result);
      else command?.reject(new Error(message.error));
    } else {
      this.encoderRequests.emitEvent(message.type, message);
    }
  }
}
