import type { ModelRole, RegionAnalysis } from '../regionAnalysis';
import { CROP_FACE_HEIGHTS } from '../regions';
import type { Region } from '../regions';
import { getFaceRegion, measureFace, toFramePoints } from './faceGeometry';
import { loadFaceMeshModel } from './faceMeshModel';
import { ImageEnhancer } from './imageEnhancer';
import { areEyesReadable, getImageQuality, type ImageQuality } from './imageQuality';
import { getImageStatistics } from './imageStatistics';
import { MODEL_OPTIONS } from './modelOptions';
import { createRegionReader } from './regionReader';

export type RegionAnalyzer = (frame: VideoFrame, region: Region) => Promise<RegionAnalysis>;

/** The model's cost grows with its input, and it reads a face at about 128 pixels. */
const INPUT_SIZE_PIXELS = 256;
/** Side of the square that holds only skin and features, in face heights. */
const INNER_FACE_RATIO = 0.6;
const UNKNOWN_EYES = { leftEyeOpen: undefined, rightEyeOpen: undefined };

/** Side of the central area that is measured, as a fraction of the input. */
const METERED_SIZES: Record<ModelRole, number> = {
  tracker: INNER_FACE_RATIO / CROP_FACE_HEIGHTS,
  scanner: 1,
};

export async function loadRegionAnalyzer(role: ModelRole): Promise<RegionAnalyzer> {
  const meteredSize = METERED_SIZES[role];
  const findLandmarks = await loadFaceMeshModel(MODEL_OPTIONS[role]);
  const readRegion = createRegionReader(INPUT_SIZE_PIXELS);
  const input = new ImageData(INPUT_SIZE_PIXELS, INPUT_SIZE_PIXELS);
  const enhancer = new ImageEnhancer(role === 'tracker');
  let quality: ImageQuality = 'clear';
  // The first inference builds the graph and compiles the shaders.
  await findLandmarks(input);

  return async (frame, region) => {
    const frameSize = { width: frame.displayWidth, height: frame.displayHeight };
    const image = await readRegion(frame, region);
    const statistics = getImageStatistics(image, { centerX: 0.5, centerY: 0.5, size: meteredSize });
    quality = getImageQuality(statistics, quality);
    input.data.set(image.data);
    enhancer.enhanceImage(input, statistics.brightness, quality);

    const faces = (await findLandmarks(input)).map((landmarks) => {
      const area = getFaceRegion(landmarks);
      const innerArea = { ...area, size: area.size * INNER_FACE_RATIO };
      const points = toFramePoints(landmarks, region);
      return {
        region: getFaceRegion(points),
        measurement: {
          ...measureFace(points, frameSize),
          ...(!areEyesReadable(quality) && UNKNOWN_EYES),
        },
        brightness: getImageStatistics(image, innerArea).brightness,
      };
    });
    return { faces, brightness: statistics.brightness };
  };
}
