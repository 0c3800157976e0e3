import type { Language } from '../domain/records';
import type { AppPlatform } from '../ports/platform';
import type { AppServices } from './appServices';
import { createCalibrationService } from './calibrationService';
import { createCameraManager } from './cameraManager';
import { createLibraryService } from './libraryService';
import { syncNotification, type GetNotificationText } from './notificationSync';
import { createPersistence } from './persistence';
import { createSessionController } from './sessionController';
import { createSettingsService } from './settingsService';
import { createSharingService } from './sharingService';
import { createSoundModeService } from './soundModeService';
import { createToneService } from './toneService';
import { syncWakeLocks } from './wakeLockSync';

export interface Localization {
  deviceLanguage: Language;
  getNotificationText: GetNotificationText;
}

/** Starts launch recovery, and resolves once the settings are loaded. Call once per process. */
export async function createAppServices(
  platform: AppPlatform,
  { deviceLanguage, getNotificationText }: Localization,
): Promise<AppServices> {
  const persistence = createPersistence(platform);
  void persistence.recovery.recoverSessions();
  const settings = await createSettingsService(platform.keyValueStore, deviceLanguage);

  const camera = createCameraManager(platform);
  const session = createSessionController({ platform, persistence, cameraManager: camera });
  syncWakeLocks(platform, settings.store, session.store);
  if (platform.sessionNotifier) {
    syncNotification(platform.sessionNotifier, { session, camera, settings }, getNotificationText);
  }

  return {
    camera,
    session,
    settings,
    calibration: createCalibrationService(platform, camera),
    library: createLibraryService(platform, persistence, session.store),
    soundMode: createSoundModeService(platform, settings.store, session.store),
    tone: createToneService(platform, session.store),
    sharing: createSharingService(platform),
  };
}
