import { clamp, range } from 'es-toolkit/math';

export interface FrameSize {
  width: number;
  height: number;
}

/** A square in the pixels of a camera frame. It may extend beyond the frame. */
export interface Region {
  centerX: number;
  centerY: number;
  size: number;
}

/** Side of the crop around a tracked face, in face heights. */
export const CROP_FACE_HEIGHTS = 2.2;
/** The crop ignores a smaller change of position or size, as a fraction of its side. */
const CROP_DEAD_ZONE_RATIO = 0.04;
/**
 * Largest change of the crop per frame, as a fraction of its side. The model looks for the face
 * where it was in the previous crop, so a jump would displace the landmarks.
 */
const MAX_CROP_STEP_RATIO = 0.06;
/** Side of a search tile, as a fraction of the shorter side of the frame. */
const TILE_SIZE_RATIO = 0.6;
/** Largest distance between adjacent tiles, as a fraction of their side. */
const MAX_TILE_STRIDE_RATIO = 0.7;

export function getFrameRegion({ width, height }: FrameSize): Region {
  return { centerX: width / 2, centerY: height / 2, size: Math.max(width, height) };
}

export function getFaceCrop(face: Region): Region {
  return { ...face, size: face.size * CROP_FACE_HEIGHTS };
}

/** Returns `crop` moved by at most one step towards the crop of `face`. */
export function advanceCrop(crop: Region, face: Region): Region {
  const target = getFaceCrop(face);
  const advanceValue = (key: keyof Region) => {
    const difference = target[key] - crop[key];
    const excess = Math.abs(difference) - crop.size * CROP_DEAD_ZONE_RATIO;
    return crop[key] + Math.sign(difference) * clamp(excess, 0, crop.size * MAX_CROP_STEP_RATIO);
  };
  return {
    centerX: advanceValue('centerX'),
    centerY: advanceValue('centerY'),
    size: advanceValue('size'),
  };
}

/** Returns the centre tile, followed by overlapping tiles that cover the frame. */
export function getSearchTiles(frameSize: FrameSize): Region[] {
  const size = Math.min(frameSize.width, frameSize.height) * TILE_SIZE_RATIO;
  const getCenters = (length: number) => {
    const strideCount = Math.ceil((length - size) / (size * MAX_TILE_STRIDE_RATIO));
    return range(strideCount + 1).map(
      (index) => size / 2 + ((length - size) * index) / strideCount,
    );
  };
  const grid = getCenters(frameSize.height).flatMap((centerY) =>
    getCenters(frameSize.width).map((centerX) => ({ centerX, centerY, size })),
  );
  return [{ ...getFrameRegion(frameSize), size }, ...grid];
}

/** Returns whether the centre of the smaller face lies on the larger one. */
export function isSameFace(first: Region, second: Region): boolean {
  const distance = Math.hypot(first.centerX - second.centerX, first.centerY - second.centerY);
  return distance < Math.max(first.size, second.size) / 2;
}
