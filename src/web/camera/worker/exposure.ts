import { clamp } from 'es-toolkit';

import type { Region } from '../regions';

/** A square RGBA image. Pixels outside the camera frame are transparent. */
export type SquareImage = Pick<ImageData, 'data' | 'width'>;

const TARGET_BRIGHTNESS = 0.45;
const MAX_GAIN = 8;
const SAMPLE_STRIDE_PIXELS = 2;

/** Returns the mean luma, from 0 to 1, of `area`, which is in fractions of the image's side. */
export function getBrightness({ data, width }: SquareImage, area: Region): number {
  const toPixel = (fraction: number) => clamp(Math.round(fraction * width), 0, width);
  const left = toPixel(area.centerX - area.size / 2);
  const right = toPixel(area.centerX + area.size / 2);
  const bottom = toPixel(area.centerY + area.size / 2);
  let lumaSum = 0;
  let sampleCount = 0;
  for (let y = toPixel(area.centerY - area.size / 2); y < bottom; y += SAMPLE_STRIDE_PIXELS) {
    for (let x = left; x < right; x += SAMPLE_STRIDE_PIXELS) {
      const index = (y * width + x) * 4;
      if (data[index + 3] === 0) continue;
      lumaSum += 0.299 * data[index]! + 0.587 * data[index + 1]! + 0.114 * data[index + 2]!;
      sampleCount += 1;
    }
  }
  return sampleCount === 0 ? 0 : lumaSum / sampleCount / 255;
}

export function getGain(brightness: number): number {
  return clamp(TARGET_BRIGHTNESS / brightness, 1, MAX_GAIN);
}

/** Writes `source` multiplied by `gain`, which is at least 1, to `target`. */
export function applyGain(source: SquareImage, target: SquareImage, gain: number): void {
  const { data: sourceData } = source;
  const { data: targetData } = target;
  for (let index = 0; index < sourceData.length; index += 1) {
    targetData[index] = sourceData[index]! * gain;
  }
}
