import type { AppPlatform } from '../ports/platform';
import type { SharingService } from './appServices';

export function createSharingService({ deviceVerifier, clipSharer }: AppPlatform): SharingService {
  return {
    async shareClip(clip, promptMessage) {
      const result = await deviceVerifier.verifyOwner(promptMessage);
      if (result !== 'verified') return result;
      await clipSharer.shareClip(clip.filePath);
      return 'opened';
    },
  };
}
