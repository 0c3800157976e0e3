import type { System } from './system';

class BufferDouble {
  samples: Float32Array;

  constructor(length: number) {
    this.samples = new Float32Array(length);
  }

  copyToChannel(samples: Float32Array) {
    this.samples.set(samples);
  }
}

class SourceDouble {
  buffer: BufferDouble | null = null;
  loop = false;
  isConnected = false;
  isStarted = false;
  stopTimeSeconds = Infinity;

  connect() {
    this.isConnected = true;
  }

  start() {
    if (this.isStarted) throw new Error('Cannot call start more than once');
    this.isStarted = true;
  }

  stop(whenSeconds = 0) {
    if (!this.isStarted) throw new Error('Cannot call stop without calling start first');
    this.stopTimeSeconds = whenSeconds;
  }
}

/** The used parts of react-native-audio-api, on the native clock. */
export function createAudioDouble(system: System) {
  const contexts: AudioContext[] = [];

  class AudioContext {
    readonly sampleRate: number;
    readonly createdAtMs = system.nowMs;
    readonly source = new SourceDouble();
    isClosed = false;

    constructor(options: { sampleRate: number }) {
      this.sampleRate = options.sampleRate;
      contexts.push(this);
    }

    get currentTime() {
      return (system.nowMs - this.createdAtMs) / 1000;
    }

    get isAudible() {
      const { isConnected, isStarted, loop, stopTimeSeconds } = this.source;
      return (
        !this.isClosed && isConnected && isStarted && loop && this.currentTime < stopTimeSeconds
      );
    }

    createBuffer(_channelCount: number, length: number) {
      return new BufferDouble(length);
    }

    createBufferSource() {
      return this.source;
    }

    async close() {
      this.isClosed = true;
    }
  }

  return { AudioContext, contexts, isAudible: () => contexts.some((context) => context.isAudible) };
}
