import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import type { Recorder } from 'react-native-vision-camera';

import { HotalumiDevice } from '../../../modules/hotalumi-device';
import type { ClipRecorder } from '../../ports/camera';
import type { ClipFileInfo } from '../../ports/storage';
import { getAbsoluteClipPath, getClipDirectoryUri, getClipFormat } from '../clipFiles';
import { clipStorage } from '../clipStorage';
import type { CaptureStore } from './captureStore';

export function createClipRecorder(store: CaptureStore): ClipRecorder {
  let stopPreviousRecording = async () => {};

  async function createRecorder(filePath: string, maxDurationMs: number): Promise<Recorder> {
    if (Platform.OS === 'ios') {
      await HotalumiDevice.createDirectoryWithoutBackup(getClipDirectoryUri());
    }
    const { session } = store.getState();
    if (!session) throw new Error(`Cannot record filePath "${filePath}": the camera is closed.`);
    return session.videoOutput.createRecorder({
      filePath: getAbsoluteClipPath(filePath),
      maxDuration: maxDurationMs / 1000,
    });
  }

  return {
    getFileExtension: () => getClipFormat().extension,

    start(filePath, maxDurationMs) {
      // Null once the recording has ended: on iOS a later stop would end the next recording.
      let activeRecorder: Recorder | null = null;
      let isStopRequested = false;
      let resolveStarted = noop;
      const started = new Promise<void>((resolve) => (resolveStarted = resolve));

      async function stopRecording() {
        isStopRequested = true;
        // Resolves before the file is complete. Android rejects if the recording is already ending.
        await activeRecorder?.stopRecording().catch(noop);
      }

      function handleStart() {
        resolveStarted();
        if (isStopRequested) void stopRecording();
      }

      async function recordClip(): Promise<ClipFileInfo> {
        // CameraX throws on a native thread, which crashes the app, if two recordings overlap.
        await stopPreviousRecording();
        const recorder = await createRecorder(filePath, maxDurationMs);
        if (isStopRequested) {
          throw new Error(`The recording of filePath "${filePath}" was stopped before its start.`);
        }

        activeRecorder = recorder;
        await new Promise((resolve, reject) => {
          recorder.startRecording(resolve, reject).then(handleStart, reject);
        }).finally(() => {
          activeRecorder = null;
        });

        const fileInfo = await clipStorage.probeClip(filePath);
        if (!fileInfo) throw new Error(`The recording of filePath "${filePath}" is not playable.`);
        return fileInfo;
      }

      const finished = recordClip();
      stopPreviousRecording = stopRecording;
      return { started, finished, stop: () => void stopRecording() };
    },
  };
}
