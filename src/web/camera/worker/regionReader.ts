import type { Region } from '../regions';

/** Returns a region of a frame scaled to a square image, transparent outside the frame. */
export type RegionReader = (frame: VideoFrame, region: Region) => Promise<ImageData>;

function createContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  return new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
}

export function createRegionReader(outputSizePixels: number): RegionReader {
  const outputContext = createContext(outputSizePixels, outputSizePixels);
  let frameContext = createContext(1, 1);
  let framePixels = new ImageData(1, 1);

  /**
   * Chromium caches an RGB copy of each frame that is drawn to a software canvas, up to hundreds of
   * megabytes, so the frame is converted into one reused buffer. The frame itself is returned where
   * `copyTo` would ignore its rotation, or ignores `format` and writes several YUV planes.
   */
  async function convertFrame(
    frame: VideoFrame & { rotation?: number },
  ): Promise<CanvasImageSource> {
    if (frame.rotation) return frame;
    const { width, height } = frame.visibleRect!;
    if (framePixels.width !== width || framePixels.height !== height) {
      frameContext = createContext(width, height);
      framePixels = new ImageData(width, height);
    }
    const planes = await frame.copyTo(framePixels.data, { format: 'RGBA' });
    if (planes.length > 1) return frame;
    frameContext.putImageData(framePixels, 0, 0);
    return frameContext.canvas;
  }

  return async (frame, { centerX, centerY, size }) => {
    const source = await convertFrame(frame);
    const scale = outputSizePixels / size;
    outputContext.clearRect(0, 0, outputSizePixels, outputSizePixels);
    outputContext.drawImage(
      source,
      (size / 2 - centerX) * scale,
      (size / 2 - centerY) * scale,
      frame.displayWidth * scale,
      frame.displayHeight * scale,
    );
    return outputContext.getImageData(0, 0, outputSizePixels, outputSizePixels);
  };
}
