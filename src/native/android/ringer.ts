import {
  checkDndAccess,
  requestDndAccess,
  RINGER_MODE,
  setRingerMode,
  type RingerModeType,
} from 'react-native-volume-manager';

import type { Ringer, RingerMode } from '../../ports/device';

const SYSTEM_MODES: Record<RingerMode, RingerModeType> = {
  silent: RINGER_MODE.silent,
  vibrate: RINGER_MODE.vibrate,
  sound: RINGER_MODE.normal,
};

export const ringer: Ringer = {
  hasPolicyAccess: async () => (await checkDndAccess()) === true,
  async openPolicyAccessSettings() {
    await requestDndAccess();
  },
  async setMode(mode) {
    await setRingerMode(SYSTEM_MODES[mode]);
  },
};
