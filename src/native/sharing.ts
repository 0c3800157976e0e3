import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { shareAsync } from 'expo-sharing';

import type { ClipSharer, DeviceVerifier } from '../ports/device';
import { getClipFormat, getClipUri } from './clipFiles';

export const deviceVerifier: DeviceVerifier = {
  async verifyOwner(promptMessage) {
    // `isEnrolledAsync` covers only biometrics and would refuse a phone that has a PIN.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no_lock';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'verified' : 'failed';
  },
};

export const clipSharer: ClipSharer = {
  shareClip: (filePath) => shareAsync(getClipUri(filePath), { mimeType: getClipFormat().mimeType }),
};
