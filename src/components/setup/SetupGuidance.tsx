import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePlatform, useServices } from '../../contexts/AppContext';
import { SPACING, type ColorName } from '../../design/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCameraStatus } from '../../hooks/useCameraStatus';
import type { CalibrationStoreState } from '../../stores/calibrationStore';
import { AppText, Icon } from '../ui';

function getStep({ progress, isFaceVisible }: CalibrationStoreState, isCameraRunning: boolean) {
  switch (progress.phase) {
    case 'idle':
      if (!isCameraRunning) return 'waiting';
      return isFaceVisible ? 'ready' : 'positioning';
    case 'sampling':
      return 'sampling';
    case 'failed':
      return progress.failure;
    case 'succeeded':
      return progress.areEyesReadable ? 'succeeded' : 'eyes_unreadable';
  }
}

const TITLE_COLORS: Record<ReturnType<typeof getStep>, ColorName> = {
  waiting: 'text',
  positioning: 'text',
  ready: 'text',
  sampling: 'text',
  succeeded: 'accentText',
  eyes_unreadable: 'warningText',
  face_missing: 'warningText',
  too_dark: 'warningText',
  movement: 'warningText',
  camera_unavailable: 'warningText',
};

/** Says what to do next, and what leaving the app will do to the session. */
export function SetupGuidance() {
  const { t } = useTranslation();
  const { backgroundCapture } = usePlatform();
  const isCameraRunning = useCameraStatus() === 'running';
  const step = useStore(useServices().calibration.store, (state) =>
    getStep(state, isCameraRunning),
  );
  const title = t(`setup.steps.${step}.title`);
  useAnnouncement(title);

  return (
    <>
      <View aria-live="polite" testID="calibration-status" style={styles.step}>
        <AppText variant="heading" color={TITLE_COLORS[step]}>
          {title}
        </AppText>
        <AppText>{t(`setup.steps.${step === 'waiting' ? 'positioning' : step}.message`)}</AppText>
      </View>
      <View testID="background-capture-notice" style={styles.footnote}>
        <Icon name="information-circle-outline" size={17} color="secondaryText" />
        <AppText variant="caption" color="secondaryText" style={styles.footnoteText}>
          {t(`setup.backgroundCapture.${backgroundCapture}`)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Fits a title and two lines, so that the picture keeps its size from step to step.
  step: { minHeight: 72, gap: SPACING.xs },
  footnote: { flexDirection: 'row', gap: SPACING.sm },
  footnoteText: { flex: 1 },
});
