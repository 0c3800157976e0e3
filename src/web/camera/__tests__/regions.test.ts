import fc from 'fast-check';

import { advanceCrop, getFaceCrop, getFrameRegion, getSearchTiles } from '../regions';

const FACE = { centerX: 300, centerY: 200, size: 100 };
const CROP = getFaceCrop(FACE);

describe('advanceCrop', () => {
  it('ignores landmark jitter', () => {
    expect(advanceCrop(CROP, { centerX: 303, centerY: 197, size: 102 })).toEqual(CROP);
  });

  it('converges on any face in steps of under a tenth of its side', () => {
    const faceArbitrary = fc.record({
      centerX: fc.integer({ min: 0, max: 640 }),
      centerY: fc.integer({ min: 0, max: 480 }),
      size: fc.integer({ min: 40, max: 400 }),
    });
    const property = fc.property(faceArbitrary, (face) => {
      let crop = CROP;
      for (let stepIndex = 0; stepIndex < 80; stepIndex += 1) {
        const nextCrop = advanceCrop(crop, face);
        expect(Math.abs(nextCrop.centerX - crop.centerX)).toBeLessThan(crop.size / 10);
        crop = nextCrop;
      }
      for (const key of ['centerX', 'centerY', 'size'] as const) {
        expect(Math.abs(crop[key] - getFaceCrop(face)[key])).toBeLessThan(crop.size / 20);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe.each([
  { width: 640, height: 480 },
  { width: 480, height: 640 },
  { width: 640, height: 360 },
  { width: 480, height: 480 },
])('a $width x $height frame', (frameSize) => {
  it('fits in the frame region', () => {
    const { centerX, centerY, size } = getFrameRegion(frameSize);
    expect([centerX * 2, centerY * 2]).toEqual([frameSize.width, frameSize.height]);
    expect(size / 2).toBeGreaterThanOrEqual(Math.max(centerX, centerY));
  });

  it('has a search tile that holds the whole of a 60 pixel face at any position', () => {
    const radius = 30;
    const getPosition = (length: number) => fc.integer({ min: radius, max: length - radius });
    const property = fc.property(
      getPosition(frameSize.width),
      getPosition(frameSize.height),
      (x, y) =>
        getSearchTiles(frameSize).some(
          ({ centerX, centerY, size }) =>
            Math.max(Math.abs(x - centerX), Math.abs(y - centerY)) + radius <= size / 2,
        ),
    );
    fc.assert(property, { seed: 1 });
  });
});
