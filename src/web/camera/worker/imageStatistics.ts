import { clamp } from 'es-toolkit/math';

import type { Region } from '../regions';

/** A square RGBA image. Pixels outside the camera frame are transparent. */
export type SquareImage = Pick<ImageData, 'data' | 'width'>;

/** All values are in luma, from 0 (black) to 1 (white). */
export interface ImageStatistics {
  /** Mean. */
  brightness: number;
  /** Standard deviation. */
  contrast: number;
  /** Estimated standard deviation of the pixel noise. */
  noise: number;
  /** Strength of horizontal lines of the width of an eyelid's edge, without the noise. */
  detail: number;
}

export const CHANNEL_COUNT = 4;
const SAMPLE_STRIDE_PIXELS = 2;
const DETAIL_SPACING_PIXELS = 3;
/** The mask [1, -2, 1] multiplies the variance of noise by this factor. */
const SECOND_DIFFERENCE_VARIANCE = 6;
/** Converts the mean absolute response of the noise mask to a standard deviation. */
const NOISE_MASK_SCALE = Math.sqrt(Math.PI / 2) / SECOND_DIFFERENCE_VARIANCE;

/** `area` is in fractions of the image's side. */
export function getImageStatistics({ data, width }: SquareImage, area: Region): ImageStatistics {
  const getLuma = (x: number, y: number) => {
    const index = (y * width + x) * CHANNEL_COUNT;
    return (0.299 * data[index]! + 0.587 * data[index + 1]! + 0.114 * data[index + 2]!) / 255;
  };
  const getCurvature = (x: number, y: number) =>
    getLuma(x - 1, y) - 2 * getLuma(x, y) + getLuma(x + 1, y);
  const toPixel = (fraction: number) =>
    clamp(Math.round(fraction * width), DETAIL_SPACING_PIXELS, width - DETAIL_SPACING_PIXELS);
  const left = toPixel(area.centerX - area.size / 2);
  const right = toPixel(area.centerX + area.size / 2);
  const bottom = toPixel(area.centerY + area.size / 2);

  let sampleCount = 0;
  let lumaSum = 0;
  let squareSum = 0;
  let detailSum = 0;
  let responseSum = 0;
  for (let y = toPixel(area.centerY - area.size / 2); y < bottom; y += SAMPLE_STRIDE_PIXELS) {
    for (let x = left; x < right; x += SAMPLE_STRIDE_PIXELS) {
      if (data[(y * width + x) * CHANNEL_COUNT + 3] === 0) continue;
      const luma = getLuma(x, y);
      sampleCount += 1;
      lumaSum += luma;
      squareSum += luma * luma;
      const outerSum =
        getLuma(x, y - DETAIL_SPACING_PIXELS) + getLuma(x, y + DETAIL_SPACING_PIXELS);
      detailSum += (outerSum - 2 * luma) ** 2;
      // A second difference along both axes cancels gradients and straight edges, leaving noise.
      responseSum += Math.abs(
        getCurvature(x, y - 1) - 2 * getCurvature(x, y) + getCurvature(x, y + 1),
      );
    }
  }

  const divisor = Math.max(sampleCount, 1);
  const brightness = lumaSum / divisor;
  const noise = (responseSum / divisor) * NOISE_MASK_SCALE;
  const toDeviation = (variance: number) => Math.sqrt(Math.max(variance, 0));
  return {
    brightness,
    contrast: toDeviation(squareSum / divisor - brightness ** 2),
    noise,
    detail: toDeviation(detailSum / divisor - SECOND_DIFFERENCE_VARIANCE * noise ** 2),
  };
}
