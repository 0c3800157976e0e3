import { noop } from 'es-toolkit';
import { AudioContext, type AudioBufferSourceNode } from 'react-native-audio-api';

import { HotalumiDevice } from '../../../modules/hotalumi-device';
import type { TonePlayer } from '../../ports/device';

const SAMPLE_RATE_HZ = 48_000;
const TONE_FREQUENCY_HZ = 20_000;
/** Fraction of full scale. The headroom avoids clipping, whose aliases would be audible. */
const TONE_AMPLITUDE = 0.5;
/** 100 ms, which holds a whole number of cycles and so loops without a click. */
const LOOP_SAMPLE_COUNT = 4_800;

/** Loops a buffer, because the library's band-limited oscillator attenuates 20 kHz. */
function createToneSource(context: AudioContext): AudioBufferSourceNode {
  const radiansPerSample = (2 * Math.PI * TONE_FREQUENCY_HZ) / SAMPLE_RATE_HZ;
  const samples = new Float32Array(LOOP_SAMPLE_COUNT).map(
    (_, index) => TONE_AMPLITUDE * Math.sin(radiansPerSample * index),
  );
  const buffer = context.createBuffer(1, LOOP_SAMPLE_COUNT, SAMPLE_RATE_HZ);
  buffer.copyToChannel(samples, 0);

  const source = context.createBufferSource();
  source.buffer = buffer;
  source.loop = true;
  source.connect(context.destination);
  return source;
}

export function createTonePlayer(): TonePlayer {
  let context: AudioContext | null = null;
  let source: AudioBufferSourceNode | null = null;

  function stop() {
    source?.stop();
    source = null;
    // The source is already silent, so a failure to release the stream is harmless.
    context?.close().catch(noop);
    context = null;
  }

  return {
    isSupported: () => HotalumiDevice.canPlayNearUltrasound(SAMPLE_RATE_HZ),
    start(maxDurationMs) {
      stop();
      context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
      const toneSource = createToneSource(context);
      toneSource.start();
      source = toneSource;
      source.stop(context.currentTime + maxDurationMs / 1000);
    },
    stop,
  };
}
