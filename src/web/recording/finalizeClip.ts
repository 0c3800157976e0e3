import type { ClipFileInfo } from '../../ports/storage';
import type { ClipFileStore } from '../storage/clipFileStore';

/** The remuxer is a separate bundle, so that the first screen does not wait for it. */
export function loadRemuxer() {
  return import('./remuxVideo');
}

/**
 * Replaces the chunks of a stopped or interrupted recording with one seekable file. Returns null
 * when the file is missing or holds no frame.
 */
export async function finalizeClip(
  clipFileStore: ClipFileStore,
  filePath: string,
): Promise<ClipFileInfo | null> {
  const file = await clipFileStore.readFile(filePath);
  if (!file) return null;

  const { remuxVideo } = await loadRemuxer();
  const video = await remuxVideo(await file.arrayBuffer());
  if (!video) return null;

  // The original chunks play too, so the clip is kept when the copy does not fit on the disk.
  const storedContents = await clipFileStore.replaceFile(filePath, video.contents).then(
    () => video.contents,
    () => file,
  );
  return { durationMs: video.durationMs, sizeBytes: storedContents.size };
}
