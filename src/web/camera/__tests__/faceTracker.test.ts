import { minBy } from 'es-toolkit';

import type { AnalyzedFrame } from '../../../domain/frame';
import {
  BYSTANDER_DELAY_FRAME_COUNT,
  FaceTracker,
  FULL_SEARCH_FRAME_COUNT,
  SCAN_INTERVAL_FRAME_COUNT,
} from '../faceTracker';
import type { DetectedFace, ModelRole } from '../regionAnalysis';
import { getSearchTiles, type Region } from '../regions';
import { buildFace, FRAME_SIZE } from './cameraFakes';

const TILE_COUNT = getSearchTiles(FRAME_SIZE).length;
/** The picture, the last crop and a tile. */
const SEARCH_AREA_COUNT = 3;

/** The fake model finds a face that is inside the region and at least 15% of its side. */
function createScene() {
  const tracker = new FaceTracker();
  const roles: ModelRole[] = [];

  function findFaces(faces: DetectedFace[], role: ModelRole, area: Region): DetectedFace[] {
    const getDistance = ({ region }: DetectedFace) =>
      Math.max(Math.abs(region.centerX - area.centerX), Math.abs(region.centerY - area.centerY));
    const visibleFaces = faces.filter(
      (face) => getDistance(face) < area.size / 2 && face.region.size >= area.size * 0.15,
    );
    const centralFace = minBy(visibleFaces, getDistance);
    return role === 'tracker' && centralFace ? [centralFace] : visibleFaces;
  }

  async function analyzeFrames(faces: DetectedFace[], frameCount = 1): Promise<AnalyzedFrame> {
    const frame = await tracker.analyzeFrame(FRAME_SIZE, async (role, region) => {
      roles.push(role);
      return { faces: findFaces(faces, role, region), brightness: 0.1 };
    });
    return frameCount > 1 ? analyzeFrames(faces, frameCount - 1) : frame;
  }

  return { analyzeFrames, roles };
}

describe('FaceTracker', () => {
  const student = buildFace(160, 160);
  const neighbor = buildFace(500, 150);

  it('reports the largest face and its brightness in the first frame', async () => {
    const frame = await createScene().analyzeFrames([neighbor, student]);
    expect(frame).toEqual({ face: student.measurement, brightness: 0.5 });
  });

  it('reports the brightness of the picture when there is no face', async () => {
    expect(await createScene().analyzeFrames([])).toEqual({ face: null, brightness: 0.1 });
  });

  it('runs one inference per frame and one scan per interval on a steady face', async () => {
    const { analyzeFrames, roles } = createScene();
    await analyzeFrames([student]);
    roles.length = 0;
    await analyzeFrames([student], SCAN_INTERVAL_FRAME_COUNT);
    expect(roles.filter((role) => role === 'tracker')).toHaveLength(SCAN_INTERVAL_FRAME_COUNT);
    expect(roles.filter((role) => role === 'scanner')).toHaveLength(1);
  });

  it('runs one inference per frame during a long absence', async () => {
    const { analyzeFrames, roles } = createScene();
    await analyzeFrames([buildFace(320, 120)]);
    await analyzeFrames([], FULL_SEARCH_FRAME_COUNT);
    roles.length = 0;
    await analyzeFrames([], 30);
    expect(roles).toHaveLength(30);
  });

  it.each([
    ['a near face elsewhere', student, buildFace(520, 170)],
    ['a distant face at its last position', buildFace(320, 55), buildFace(320, 55)],
  ])('finds %s within three frames of its return', async (_description, face, returnedFace) => {
    for (let frameOffset = 0; frameOffset < SEARCH_AREA_COUNT; frameOffset++) {
      const { analyzeFrames } = createScene();
      await analyzeFrames([face]);
      await analyzeFrames([], FULL_SEARCH_FRAME_COUNT + frameOffset);
      const frame = await analyzeFrames([returnedFace], SEARCH_AREA_COUNT);
      expect(frame.face).toBe(returnedFace.measurement);
    }
  });

  it('misses no frame when the face jumps out of the crop', async () => {
    const { analyzeFrames } = createScene();
    await analyzeFrames([student]);
    const movedStudent = buildFace(520, 170);
    expect((await analyzeFrames([movedStudent])).face).toBe(movedStudent.measurement);
  });

  it('keeps its face when another becomes slightly larger', async () => {
    const { analyzeFrames } = createScene();
    await analyzeFrames([student, neighbor]);
    for (let index = 0; index < SCAN_INTERVAL_FRAME_COUNT * 3; index += 1) {
      expect((await analyzeFrames([student, buildFace(500, 180)])).face).toBe(student.measurement);
    }
  });

  it('switches to a clearly larger face within one scan interval', async () => {
    const { analyzeFrames } = createScene();
    const backgroundFace = buildFace(500, 100);
    await analyzeFrames([backgroundFace]);
    const frame = await analyzeFrames([backgroundFace, student], SCAN_INTERVAL_FRAME_COUNT);
    expect(frame.face).toBe(student.measurement);
  });

  it('does not switch to a neighbor during a short dropout', async () => {
    const { analyzeFrames } = createScene();
    await analyzeFrames([student, neighbor]);
    expect((await analyzeFrames([neighbor], BYSTANDER_DELAY_FRAME_COUNT)).face).toBeNull();
    expect((await analyzeFrames([student, neighbor])).face).toBe(student.measurement);
  });

  it('returns from a neighbor of similar size to the first face, and stays on it', async () => {
    const { analyzeFrames } = createScene();
    await analyzeFrames([student, neighbor], SCAN_INTERVAL_FRAME_COUNT);
    expect((await analyzeFrames([neighbor], 100)).face).toBe(neighbor.measurement);
    await analyzeFrames([]);
    await analyzeFrames([neighbor]);
    for (let scanIndex = 0; scanIndex < 3; scanIndex += 1) {
      const frame = await analyzeFrames([student, neighbor], SCAN_INTERVAL_FRAME_COUNT);
      expect(frame.face).toBe(student.measurement);
    }
  });

  it('finds a distant face in a corner with the search tiles', async () => {
    const distantFace = buildFace(590, 55, 50);
    const frame = await createScene().analyzeFrames([distantFace], TILE_COUNT);
    expect(frame.face).toBe(distantFace.measurement);
  });

  it('reports no face when a near face leaves and a distant one remains', async () => {
    const { analyzeFrames } = createScene();
    const distantFace = buildFace(500, 55);
    await analyzeFrames([student, distantFace]);
    expect((await analyzeFrames([distantFace], 100)).face).toBeNull();
  });
});
