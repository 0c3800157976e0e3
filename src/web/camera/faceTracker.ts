import { maxBy } from 'es-toolkit/array';

import type { AnalyzedFrame } from '../../domain/frame';
import type { DetectedFace, ModelRole, RegionAnalysis } from './regionAnalysis';
import { advanceCrop, getFaceCrop, getFrameRegion, getSearchTiles, isSameFace } from './regions';
import type { FrameSize, Region } from './regions';

/** Runs a model on a region of the current camera frame. */
export type AnalyzeRegion = (role: ModelRole, region: Region) => Promise<RegionAnalysis>;

type SearchArea = 'picture' | 'crop' | 'tile';

/** Frames between scans of the whole picture for a face larger than the tracked one. */
export const SCAN_INTERVAL_FRAME_COUNT = 15;
/** Frames for which the tracked face must be missing before a bystander replaces it. */
export const BYSTANDER_DELAY_FRAME_COUNT = 10;
/** Frames after a loss that search every area. Each later frame searches one, which bounds the cost. */
export const FULL_SEARCH_FRAME_COUNT = 10;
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
  private scanBrightness = 0;
  private frameCount = 0;
  private nextTileIndex = 0;
  /** The faces that were last seen beside the tracked one. */
  private bystanders: Region[] = [];
  /** A bystander is tracked only until a face of similar size appears. */
  private isTrackingBystander = false;

  async analyzeFrame(frameSize: FrameSize, analyzeRegion: AnalyzeRegion): Promise<AnalyzedFrame> {
    this.frameCount += 1;
    const areas = this.getSearchAreas();
    let face =
      areas.includes('crop') && this.crop
        ? await this.measureCrop(this.crop, analyzeRegion)
        : undefined;

    if (!face || this.frameCount % SCAN_INTERVAL_FRAME_COUNT === 0) {
      let candidates = areas.includes('picture')
        ? await this.scanPicture(frameSize, analyzeRegion)
        : [];
      if (!face && candidates.length === 0 && areas.includes('tile')) {
        candidates = await this.scanTile(frameSize, analyzeRegion);
      }
      const regions = candidates.map((candidate) => candidate.region);
      const target = face ? this.selectLargerFace(regions, face.region) : this.selectFace(regions);
      if (target) face = (await this.measureCrop(getFaceCrop(target), analyzeRegion)) ?? face;
    }

    this.missedFrameCount = face ? 0 : this.missedFrameCount + 1;
    this.lastFace = face ?? this.lastFace;
    return { face: face?.measurement ?? null, brightness: face?.brightness ?? this.scanBrightness };
  }

  private getSearchAreas(): SearchArea[] {
    const areas: SearchArea[] = this.crop ? ['picture', 'crop'] : ['picture'];
    if ((this.lastFace?.measurement.sizeRatio ?? 0) < MIN_UNMAGNIFIED_SIZE_RATIO)
      areas.push('tile');
    const rotationIndex = this.missedFrameCount - FULL_SEARCH_FRAME_COUNT;
    return rotationIndex < 0 ? areas : [areas[rotationIndex % areas.length]!];
  }

  /** Measures the face in `crop`, and keeps following it if there is one. */
  private async measureCrop(crop: Region, analyzeRegion: AnalyzeRegion) {
    let [face] = (await analyzeRegion('tracker', crop)).faces;
    // The model runs its detector only on the call after the one that lost the face.
    if (!face && this.missedFrameCount === 0) [face] = (await analyzeRegion('tracker', crop)).faces;
    if (face) this.crop = advanceCrop(crop, face.region);
    return face;
  }

  private async scanPicture(frameSize: FrameSize, analyzeRegion: AnalyzeRegion) {
    const { faces, brightness } = await analyzeRegion('scanner', getFrameRegion(frameSize));
    this.scanBrightness = brightness;
    return faces;
  }

  private async scanTile(frameSize: FrameSize, analyzeRegion: AnalyzeRegion) {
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
