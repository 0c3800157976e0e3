import type { ImageStatistics } from './imageStatistics';

/** The model reads closed eyes as open in a `too_noisy` or `blurred` face, so they are unknown. */
export type ImageQuality = 'clear' | 'noisy' | 'too_noisy' | 'blurred';

/** Limits of `noise / contrast`. A camera's own gain can make a dark room bright but noisy. */
const MAX_CLEAR_NOISE_RATIO = 0.15;
const MAX_READABLE_NOISE_RATIO = 0.28;
/**
 * Limits of `detail / contrast` and `detail / brightness`. A blurred face is below both: side light
 * lowers only the first, and haze only the second.
 */
const MIN_DETAIL_CONTRAST_RATIO = 0.27;
const MIN_DETAIL_BRIGHTNESS_RATIO = 0.05;
/** Keeps a face near a limit from alternating between readable and unreadable. */
const HYSTERESIS_FACTOR = 1.1;

export function getImageQuality(
  { brightness, contrast, detail, noise }: ImageStatistics,
  previousQuality: ImageQuality,
): ImageQuality {
  const getMargin = (quality: ImageQuality) =>
    previousQuality === quality ? HYSTERESIS_FACTOR : 1;
  const minDetail = Math.min(
    contrast * MIN_DETAIL_CONTRAST_RATIO,
    brightness * MIN_DETAIL_BRIGHTNESS_RATIO,
  );
  if (noise * getMargin('too_noisy') > contrast * MAX_READABLE_NOISE_RATIO) return 'too_noisy';
  if (detail < minDetail * getMargin('blurred')) return 'blurred';
  return noise > contrast * MAX_CLEAR_NOISE_RATIO ? 'noisy' : 'clear';
}

export function areEyesReadable(quality: ImageQuality): boolean {
  return quality === 'clear' || quality === 'noisy';
}
