import { clamp } from 'es-toolkit/math';

import type { ImageQuality } from './imageQuality';
import { CHANNEL_COUNT, type SquareImage } from './imageStatistics';

const TARGET_BRIGHTNESS = 0.45;
const MAX_GAIN = 8;
/** Share of the newest frame in the running average. It delays a change by about two frames. */
const NEW_FRAME_WEIGHT = 0.4;

/**
 * Brightens and denoises the model's input. Frames are averaged only while the eyes are unknown:
 * that holds the face and its pose, but would blend a blink and a lowered gaze into closed eyes.
 */
export class ImageEnhancer {
  private average: Float32Array | undefined;

  /** `isSequence` states that consecutive images show the same region. */
  constructor(private readonly isSequence: boolean) {}

  /** Changes `image` in place. */
  enhanceImage(image: SquareImage, brightness: number, quality: ImageQuality): void {
    const gain = clamp(TARGET_BRIGHTNESS / brightness, 1, MAX_GAIN);
    const isNoisy = quality === 'noisy' || quality === 'too_noisy';
    const weight =
      quality === 'too_noisy' && this.isSequence && this.average ? NEW_FRAME_WEIGHT : 1;
    this.average = isNoisy ? this.updateAverage(image, weight) : undefined;
    if (gain === 1 && !isNoisy) return;

    const { data } = image;
    const source = this.average ?? data;
    for (let index = 0; index < data.length; index += 1) data[index] = source[index]! * gain;
  }

  /** Blends the mean of each pixel and its four neighbours into the average. */
  private updateAverage({ data, width }: SquareImage, weight: number): Float32Array {
    const average = this.average ?? new Float32Array(data);
    const rowLength = width * CHANNEL_COUNT;
    for (let index = rowLength; index < data.length - rowLength; index += 1) {
      const rowSum = data[index - CHANNEL_COUNT]! + data[index]! + data[index + CHANNEL_COUNT]!;
      const mean = (rowSum + data[index - rowLength]! + data[index + rowLength]!) / 5;
      average[index]! += (mean - average[index]!) * weight;
    }
    return average;
  }
}
