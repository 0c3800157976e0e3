import type { ClipSharer } from '../../ports/device';
import type { ClipFileStore } from '../storage/clipFileStore';

/** Safari reads the URL only after the user has allowed the download. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function downloadFile(file: File) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

/** The share sheet needs a recent tap, and a slow verification can outlast that. */
function canOpenShareSheet(shareData: ShareData) {
  return navigator.canShare?.(shareData) && navigator.userActivation.isActive;
}

export function createClipSharer(clipFileStore: Pick<ClipFileStore, 'readFile'>): ClipSharer {
  return {
    async shareClip(filePath) {
      const contents = await clipFileStore.readFile(filePath);
      if (!contents) throw new Error(`Cannot share "${filePath}": the file is missing.`);

      const fileName = `hotalumi-${filePath.replace('/', '-')}`;
      const file = new File([contents], fileName, { type: contents.type });
      if (!canOpenShareSheet({ files: [file] })) return downloadFile(file);

      try {
        await navigator.share({ files: [file] });
      } catch (error) {
        const isCancelled = error instanceof DOMException && error.name === 'AbortError';
        if (!isCancelled) throw error;
      }
    },
  };
}
