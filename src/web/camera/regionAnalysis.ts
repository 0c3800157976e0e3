import type { FaceMeasurement } from '../../domain/frame';
import type { Region } from './regions';

export interface DetectedFace {
  /** Centred on the face, with the face's height as its size. */
  region: Region;
  measurement: FaceMeasurement;
  /** Mean luma of the face before any gain, from 0 to 1. */
  brightness: number;
}

export interface RegionAnalysis {
  faces: DetectedFace[];
  /** Mean luma of the region before any gain, from 0 to 1. */
  brightness: number;
}

/**
 * A `tracker` measures one face in a crop, and runs the model's detector only after losing it. A
 * `scanner` locates several faces. They are separate instances because a scan would discard the
 * tracking state, which holds a face at angles that the detector misses.
 */
export type ModelRole = 'tracker' | 'scanner';
