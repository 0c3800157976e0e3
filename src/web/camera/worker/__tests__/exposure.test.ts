import { applyGain, getBrightness, getGain, type SquareImage } from '../exposure';

const WIDTH = 16;
const WHOLE_IMAGE = { centerX: 0.5, centerY: 0.5, size: 1 };

/** `getLuma` returns null for a column outside the camera frame. */
function buildImage(getLuma: (x: number) => number | null): SquareImage {
  const pixels = Array.from({ length: WIDTH * WIDTH }, (_, index) => {
    const luma = getLuma(index % WIDTH);
    return luma === null ? [0, 0, 0, 0] : [luma, luma, luma, 255];
  });
  return { data: Uint8ClampedArray.from(pixels.flat()), width: WIDTH };
}

describe('getBrightness', () => {
  it('measures a dark face without its bright background', () => {
    const image = buildImage((x) => (x >= 4 && x < 12 ? 51 : 255));
    expect(getBrightness(image, { ...WHOLE_IMAGE, size: 0.5 })).toBeCloseTo(0.2);
    expect(getBrightness(image, WHOLE_IMAGE)).toBeCloseTo(0.6);
  });

  it('ignores whatever lies outside the camera frame or the image', () => {
    const image = buildImage((x) => (x < 8 ? null : 102));
    expect(getBrightness(image, { ...WHOLE_IMAGE, size: 3 })).toBeCloseTo(0.4);
    expect(getBrightness(image, { ...WHOLE_IMAGE, centerX: -2 })).toBe(0);
  });
});

describe('gain', () => {
  it.each([
    ['raises a dim picture to mid-grey', 25, 0.45],
    ['leaves a bright picture unchanged', 204, 0.8],
    ['is limited for a nearly black picture', 2, 16 / 255],
    ['leaves a black picture black', 0, 0],
  ])('%s', (_description, luma, expectedBrightness) => {
    const image = buildImage(() => luma);
    applyGain(image, image, getGain(getBrightness(image, WHOLE_IMAGE)));
    expect(getBrightness(image, WHOLE_IMAGE)).toBeCloseTo(expectedBrightness);
  });
});
