import { getSceneAmplitude } from '../scene/ballot-signal';
import { SAMPLE_RATE, SAMPLES_PER_FRAME } from './aac-encoder';
import { openUserMedia } from './user-media';

const MAX_BUFFERED_SAMPLES = SAMPLE_RATE / 4;

const WORKLET_SCRIPT = `
  registerProcessor('forward-samples', class extends AudioWorkletProcessor {
    process([channels]) {
      if (channels.length > 0) this.port.postMessage(channels[0]);
      return true;
    }
  });`;

/** The computer's microphone, or the test scene's sound while there is none. */
export class Microphone {
  private audioContext: AudioContext | null = null;
  private readonly bufferedSamples: number[] = [];
  private readonly closeStream = openUserMedia({ audio: true }, (stream) => {
    void this.bufferStream(stream);
  });

  /** Returns the mono samples of the AAC frame that starts at `startMs`. */
  readSamples(startMs: number): Float32Array {
    const samples = new Float32Array(SAMPLES_PER_FRAME);
    if (this.audioContext === null) {
      return samples.map((_, index) => getSceneAmplitude(startMs + (index * 1000) / SAMPLE_RATE));
    }
    if (this.bufferedSamples.length >= SAMPLES_PER_FRAME) {
      samples.set(this.bufferedSamples.splice(0, SAMPLES_PER_FRAME));
    }
    return samples;
  }

  close(): void {
    this.closeStream();
    void this.audioContext?.close();
  }

  private async bufferStream(stream: MediaStream): Promise<void> {
    const audioContext = new AudioContext({ sampleRate: SAMPLE_RATE });
    this.audioContext = audioContext;
    const script = new Blob([WORKLET_SCRIPT], { type: 'text/javascript' });
    await audioContext.audioWorklet.addModule(URL.createObjectURL(script));
    if (audioContext.state === 'closed') return;

    const worklet = new AudioWorkletNode(audioContext, 'forward-samples', { numberOfOutputs: 0 });
    worklet.port.onmessage = (event: MessageEvent<Float32Array>) => {
      this.bufferedSamples.push(...event.data);
      const excessCount = this.bufferedSamples.length - MAX_BUFFERED_SAMPLES;
      if (excessCount > 0) this.bufferedSamples.splice(0, excessCount);
    };
    audioContext.createMediaStreamSource(stream).connect(worklet);
  }
}
