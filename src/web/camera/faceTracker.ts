import { maxBy } from 'es-toolkit/array';

import type { AnalyzedFrame } from '../../domain/frame';
import type { DetectedFace, ModelRole, RegionAnalysis } from './regionAnalysis';
import { advanceCrop, getFaceCrop, getFrameRegion, getSearchTiles, isSameFace } from './regions';
import type { FrameSize, Region } from './regions';

/** Runs a model on a region of the current camera frame. */
export type AnalyzeRegion = (role: ModelRole, region: Region) => Promise<RegionAnalysis>;

/** Frames between scans of the whole picture for a face larger than the tracked one. */
export const SCAN_INTERVAL_FRAME_COUNT = 15;
/** Frames for which the tracked face must be missing before a bystander replaces it. */
export const BYSTANDER_DELAY_FRAME_COUNT = 10;
/** Frames after a loss or a movement that each search the last crop and a tile, besides the picture. */
export const FULL_SEARCH_FRAME_COUNT = 10;
/** Afterwards, frames between searches of the last crop, and between searches of a tile. */
export const SEARCH_INTERVAL_FRAME_COUNT = 5;
/** A larger relative change of brightness between two scans counts as movement. */
const MOVEMENT_BRIGHTNESS_RATIO = 0.01;
/** Faces whose heights differ by less than this factor count as equally large. */
const SIMILAR_SIZE_FACTOR = 1.25;
/**
 * A scan of the whole picture finds a face of this `sizeRatio` or more. After losing such a face,
 * magnified tiles would only find people and posters in the background.
 */
const MIN_UNMAGNIFIED_SIZE_RATIO = 0.3;

function getLargestFace(faces: Region[]): Region | undefined {
  return maxBy(faces, (face) => face.size);
}

/** Follows the largest face through the frames of one camera stream. */
export class FaceTracker {
  private crop: Region | undefined;
  private lastFace: DetectedFace | undefined;
  private missedFrameCount = 0;
  /** Consecutive frames with neither a face nor movement. */
  private idleFrameCount = 0;
  private scanBrightness = 0;
  private frameCount = 0;
  private nextTileIndex = 0;
  /** The faces that were last seen beside the tracked one. */
  private bystanders: Region[] = [];
  /** A bystander is tracked only until a face of similar size appears. */
  private isTrackingBystander = false;

  async analyzeFrame(frameSize: FrameSize, analyzeRegion: AnalyzeRegion): Promise<AnalyzedFrame> {
    this.frameCount += 1;
    const isFullSearch =
      this.idleFrameCount < FULL_SEARCH_FRAME_COUNT ||
      this.idleFrameCount % SEARCH_INTERVAL_FRAME_COUNT === 0;
    let face =
      isFullSearch && this.crop ? await this.measureCrop(this.crop, analyzeRegion) : undefined;
    let hasMovement = false;

    if (!face || this.frameCount % SCAN_INTERVAL_FRAME_COUNT === 0) {
      const scan = await analyzeRegion('scanner', getFrameRegion(frameSize));
      const brightnessChange = Math.abs(scan.brightness - this.scanBrightness);
      hasMovement = brightnessChange > scan.brightness * MOVEMENT_BRIGHTNESS_RATIO;
      this.scanBrightness = scan.brightness;
      const needsTile = isFullSearch && !face && scan.faces.length === 0;
      const candidates = needsTile ? await this.scanTile(frameSize, analyzeRegion) : scan.faces;
      const regions = candidates.map((candidate) => candidate.region);
      const target = face ? this.selectLargerFace(regions, face.region) : this.selectFace(regions);
      if (target) face = (await this.measureCrop(getFaceCrop(target), analyzeRegion)) ?? face;
    }

    this.missedFrameCount = face ? 0 : this.missedFrameCount + 1;
    this.idleFrameCount = face || hasMovement ? 0 : this.idleFrameCount + 1;
    this.lastFace = face ?? this.lastFace;
    return { face: face?.measurement ?? null, brightness: face?.brightness ?? this.scanBrightness };
  }

  /** Measures the face in `crop`, and keeps following it if there is one. */
  private async measureCrop(crop: Region, analyzeRegion: AnalyzeRegion) {
    let [face] = (await analyzeRegion('tracker', crop)).faces;
    // The model runs its detector only on the call after the one that lost the face.
    if (!face && this.missedFrameCount === 0) [face] = (await analyzeRegion('tracker', crop)).faces;
    if (face) this.crop = advanceCrop(crop, face.region);
    return face;
  }

  private async scanTile(frameSize: FrameSize, analyzeRegion: AnalyzeRegion) {
    if ((this.lastFace?.measurement.sizeRatio ?? 0) >= MIN_UNMAGNIFIED_SIZE_RATIO) return [];
    const tiles = getSearchTiles(frameSize);
    return (await analyzeRegion('scanner', tiles[this.nextTileIndex++ % tiles.length]!)).faces;
  }

  /** Returns the face that should replace `trackedFace`, if any. */
  private selectLargerFace(faces: Region[], trackedFace: Region): Region | undefined {
    this.bystanders = faces.filter((face) => !isSameFace(face, trackedFace));
    const largest = getLargestFace(this.bystanders);
    const minFactor = this.isTrackingBystander ? 1 / SIMILAR_SIZE_FACTOR : SIMILAR_SIZE_FACTOR;
    if (!largest || largest.size < trackedFace.size * minFactor) return undefined;
    this.isTrackingBystander = false;
    this.bystanders = faces.filter((face) => face !== largest);
    return largest;
  }

  /** Returns the face to follow while none is tracked, if any. */
  private selectFace(faces: Region[]): Region | undefined {
    const isBystander = (face: Region) => this.bystanders.some((other) => isSameFace(face, other));
    const target =
      getLargestFace(faces.filter((face) => !isBystander(face))) ??
      (this.missedFrameCount >= BYSTANDER_DELAY_FRAME_COUNT ? getLargestFace(faces) : undefined);
    if (!target) return undefined;
    this.isTrackingBystander = isBystander(target);
    if (!this.isTrackingBystander)
      this.bystanders = faces.filter((face) => !isSameFace(face, target));
    return target;
  }
}
