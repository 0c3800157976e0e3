import type { ClipRecorder } from '../../ports/camera';
import type { ClipFileStore } from '../storage/clipFileStore';
import { finalizeClip } from './finalizeClip';

/** An MP4 fragment ends at a key frame, so this bounds the video that a killed browser loses. */
const KEY_FRAME_INTERVAL_MS = 1_000;
/** With a slice as long as a fragment, one that ends slightly early waits for the next. */
const TIME_SLICE_MS = KEY_FRAME_INTERVAL_MS / 2;
const VIDEO_BITS_PER_SECOND = 600_000;

const MP4_FORMAT = { mimeType: 'video/mp4;codecs=avc1', fileExtension: 'mp4' };
const WEBM_FORMAT = { mimeType: 'video/webm;codecs=vp8', fileExtension: 'webm' };

/** More apps accept a shared MP4, but Firefox records only WebM. */
function getRecordingFormat() {
  return MediaRecorder.isTypeSupported(MP4_FORMAT.mimeType) ? MP4_FORMAT : WEBM_FORMAT;
}

interface RecordingOptions {
  stopSignal: AbortSignal;
  onStart(): void;
  writeChunk(chunk: Blob): Promise<void>;
}

/**
 * Resolves once recording has stopped and every chunk is written. An encoder error, the end of the
 * stream and a rejected write stop it too; the chunks before that point remain a valid video.
 */
async function recordVideo(stream: MediaStream, options: RecordingOptions) {
  const recorderOptions = {
    mimeType: getRecordingFormat().mimeType,
    videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    videoKeyFrameIntervalDuration: KEY_FRAME_INTERVAL_MS,
  };
  const videoStream = new MediaStream(stream.getVideoTracks());
  const recorder = new MediaRecorder(videoStream, recorderOptions);
  const stopRecorder = () => recorder.stop();

  // A rejection skips the rest of the chain, so that the file never has a gap.
  let writeChain = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    if (data.size === 0) return;
    writeChain = writeChain.then(() => options.writeChunk(data));
    writeChain.catch(stopRecorder);
  };
  // Chromium ends the first chunk after the MP4 header and holds back the first fragment.
  const flushRecorder = () => recorder.state === 'recording' && recorder.requestData();
  recorder.addEventListener('dataavailable', flushRecorder, { once: true });
  recorder.onstart = options.onStart;
  recorder.start(TIME_SLICE_MS);
  options.stopSignal.addEventListener('abort', stopRecorder);

  await new Promise((resolve) => (recorder.onstop = resolve));
  // A live track retains every stream that contains it.
  videoStream.getTracks().forEach((track) => videoStream.removeTrack(track));
  await Promise.allSettled([writeChain]);
}

export function createClipRecorder(
  getStream: () => MediaStream | null,
  clipFileStore: ClipFileStore,
): ClipRecorder {
  async function recordClip(filePath: string, stopSignal: AbortSignal, onStart: () => void) {
    const stream = getStream();
    if (!stream) throw new Error(`Cannot record "${filePath}": the camera is not open.`);

    const writeChunk = (chunk: Blob) => clipFileStore.appendChunk(filePath, chunk);
    await recordVideo(stream, { stopSignal, onStart, writeChunk });

    const fileInfo = await finalizeClip(clipFileStore, filePath);
    if (!fileInfo) throw new Error(`No frame was written to "${filePath}".`);
    return fileInfo;
  }

  return {
    getFileExtension: () => getRecordingFormat().fileExtension,
    start(filePath, maxDurationMs) {
      const stopController = new AbortController();
      const stop = () => stopController.abort();
      const stopTimer = setTimeout(stop, maxDurationMs);

      let resolveStarted!: () => void;
      const started = new Promise<void>((resolve) => (resolveStarted = resolve));
      const finished = recordClip(filePath, stopController.signal, () => resolveStarted());
      return { started, finished: finished.finally(() => clearTimeout(stopTimer)), stop };
    },
  };
}
