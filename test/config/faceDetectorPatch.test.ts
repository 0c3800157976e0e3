import { readAnalysisIntervalMs, readDetectorSource } from '../native/throttlePatch';
import { FRAME_INTERVAL_MS } from '../../src/domain/thresholds';

/** Returns the code from `functionHeader` to the inference call, without comments or layout. */
function getCodeBeforeInference(source: string, functionHeader: string): string {
  return source
    .slice(source.indexOf(functionHeader), source.indexOf('faceDetector.process('))
    .replace(/\/\/.*/g, '')
    .replace(/\s+/g, ' ');
}

describe('frame throttling: the installed face detector drops surplus frames before inference', () => {
  test.each(['android', 'ios'] as const)('the %s interval is that of the domain', (os) => {
    expect(readAnalysisIntervalMs(os)).toBe(FRAME_INTERVAL_MS);
  });

  test('Android closes a dropped frame and does not mark the detector busy', () => {
    expect(getCodeBeforeInference(readDetectorSource('android'), 'fun analyze(')).toContain(
      'val intervalIndex = System.nanoTime() / analysisIntervalNanos ' +
        'if (intervalIndex == lastIntervalIndex || !isBusy.compareAndSet(false, true)) ' +
        '{ imageProxy.close() return } lastIntervalIndex = intervalIndex',
    );
  });

  test('iOS returns before it marks the detector busy', () => {
    expect(getCodeBeforeInference(readDetectorSource('ios'), 'func detectFaces(')).toContain(
      'let intervalIndex = DispatchTime.now().uptimeNanoseconds / analysisIntervalNanos ' +
        'if intervalIndex == lastIntervalIndex || isBusy { return } ' +
        'lastIntervalIndex = intervalIndex isBusy = true',
    );
  });
});

test('iOS reports a nil result without an error as a frame without faces', () => {
  expect(readDetectorSource('ios')).toMatch(
    /if error == nil \{\n.*\n\s*let faces = faces \?\? \[\]/,
  );
});
