import fc from 'fast-check';

import { ImageEnhancer } from '../imageEnhancer';
import { getImageQuality, type ImageQuality } from '../imageQuality';
import { getImageStatistics, type SquareImage } from '../imageStatistics';

const WIDTH = 96;
const WHOLE_IMAGE = { centerX: 0.5, centerY: 0.5, size: 1 };
/** Each value is the sum of three uniform ones: nearly normal, with a standard deviation of 1. */
const UNIT_NOISE = fc
  .sample(fc.array(fc.integer({ min: -100, max: 100 }), { minLength: 3, maxLength: 3 }), {
    seed: 1,
    numRuns: WIDTH * WIDTH,
    unbiased: true,
  })
  .map((values) => values.reduce((sum, value) => sum + value / 100, 0));

/** Returns a luma from 0 to 1, or null outside the camera frame. */
type Pattern = (x: number, y: number) => number | null;

function buildImage(pattern: Pattern, noise = 0): SquareImage {
  const pixels = UNIT_NOISE.map((noiseValue, index) => {
    const luma = pattern(index % WIDTH, Math.floor(index / WIDTH));
    if (luma === null) return [0, 0, 0, 0];
    const level = (luma + noiseValue * noise) * 255;
    return [level, level, level, 255];
  });
  return { data: Uint8ClampedArray.from(pixels.flat()), width: WIDTH };
}

const measureImage = (image: SquareImage) => getImageStatistics(image, WHOLE_IMAGE);
const getThinLineLuma = (_x: number, y: number) => (y % 16 < 2 ? 0.2 : 0.5);

describe('getImageStatistics', () => {
  it('measures a dark face without its bright background', () => {
    const image = buildImage((x) => (Math.abs(x - WIDTH / 2) <= WIDTH / 4 ? 0.2 : 1));
    expect(getImageStatistics(image, { ...WHOLE_IMAGE, size: 0.5 }).brightness).toBeCloseTo(0.2);
    expect(measureImage(image).contrast).toBeCloseTo(0.4);
  });

  it('ignores whatever lies outside the camera frame or the image', () => {
    const image = buildImage((x) => (x < WIDTH / 2 ? null : 0.4));
    expect(getImageStatistics(image, { ...WHOLE_IMAGE, size: 3 }).brightness).toBeCloseTo(0.4);
    expect(getImageStatistics(image, { ...WHOLE_IMAGE, centerX: -2 })).toEqual({
      brightness: 0,
      contrast: 0,
      noise: 0,
      detail: 0,
    });
  });

  it.each([0, 0.02, 0.06])('separates noise of %f from edges', (noise) => {
    const statistics = measureImage(buildImage(getThinLineLuma, noise));
    expect(statistics.noise).toBeCloseTo(noise);
    expect(statistics.detail).toBeCloseTo(measureImage(buildImage(getThinLineLuma)).detail, 1);
  });
});

describe('getImageQuality', () => {
  it.each<[string, ImageQuality, Pattern, number]>([
    ['thin lines', 'clear', getThinLineLuma, 0],
    ['thin lines in haze', 'clear', (x, y) => 0.6 + getThinLineLuma(x, y) / 12, 0],
    [
      'thin lines in side light',
      'clear',
      (x, y) => (0.8 * x) / WIDTH + getThinLineLuma(x, y) / 6,
      0,
    ],
    ['light noise', 'noisy', getThinLineLuma, 0.02],
    ['heavy noise', 'too_noisy', getThinLineLuma, 0.05],
    ['wide gradients', 'blurred', (_x, y) => 0.5 + Math.sin(y / 8) / 8, 0],
  ])('rates %s as %s', (_description, quality, pattern, noise) => {
    expect(getImageQuality(measureImage(buildImage(pattern, noise)), 'clear')).toBe(quality);
  });

  it('keeps the previous rating just inside a limit', () => {
    const statistics = { brightness: 0.5, contrast: 0.1, detail: 0.1, noise: 0.027 };
    expect(getImageQuality(statistics, 'noisy')).toBe('noisy');
    expect(getImageQuality(statistics, 'too_noisy')).toBe('too_noisy');
  });
});

describe('ImageEnhancer', () => {
  it.each([
    [0.1, 0.45],
    [0.8, 0.8],
    [0.02, 0.16],
    [0, 0],
  ])('turns a brightness of %f into %f', (brightness, expectedBrightness) => {
    const image = buildImage(() => brightness);
    new ImageEnhancer(true).enhanceImage(image, measureImage(image).brightness, 'clear');
    expect(measureImage(image).brightness).toBeCloseTo(expectedBrightness);
  });

  it('halves the noise of a noisy image', () => {
    const image = buildImage(() => 0.5, 0.06);
    new ImageEnhancer(true).enhanceImage(image, 0.5, 'noisy');
    expect(measureImage(image).brightness).toBeCloseTo(0.5);
    expect(measureImage(image).contrast).toBeLessThan(0.03);
  });

  it.each<[ImageQuality, boolean, number]>([
    ['too_noisy', true, 0.7],
    ['too_noisy', false, 1],
    ['noisy', true, 1],
    ['clear', true, 1],
  ])(
    'with quality %s and isSequence %s, follows a step from 0.5 to 1 up to %f',
    (quality, isSequence, expected) => {
      const enhancer = new ImageEnhancer(isSequence);
      const images = [buildImage(() => 0.5), buildImage(() => 1)] as const;
      images.forEach((image) => enhancer.enhanceImage(image, 0.5, quality));
      expect(measureImage(images[1]).brightness).toBeCloseTo(expected);
    },
  );
});
