import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/AppContext';
import { SPACING } from '../../design/theme';
import { MIN_FREE_BYTES } from '../../domain/thresholds';
import { useCameraStatus } from '../../hooks/useCameraStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveSession } from '../../hooks/useLiveSession';
import { isCameraFailure } from '../../stores/cameraStore';
import { CameraFailureMessage } from '../camera/CameraFailureMessage';
import { PreviewArea } from '../camera/PreviewArea';
import { PictureIssueNotice } from '../camera/PictureIssueNotice';
import { Badge, Button, ErrorNotice, Notice, StateMessage } from '../ui';

function SessionNotices() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const hasSaveFailed = useLiveSession('hasSaveFailed');
  const isStorageLow = useLiveSession('isStorageLow');
  const hasRecordingFailed = useLiveSession('hasRecordingFailed');
  const pictureIssue = useLiveSession('pictureIssue');
  const hasToneFailed = useStore(useServices().tone.store, (state) => state.hasFailed);
  return (
    <>
      {hasSaveFailed && (
        <Notice tint="danger" message={t('session.saveFailed')} testID="save-failed-notice" />
      )}
      {isStorageLow && (
        <Notice
          message={t('session.lowStorage', { size: formatBytes(MIN_FREE_BYTES) })}
          testID="low-storage-notice"
        />
      )}
      {hasRecordingFailed && (
        <Notice message={t('session.recordingFailed')} testID="recording-failed-notice" />
      )}
      {hasToneFailed && <ErrorNotice message={t('tone.failed')} />}
      {pictureIssue && <PictureIssueNotice issue={pictureIssue} />}
    </>
  );
}

function PausedMessage() {
  const { t } = useTranslation();
  return (
    <StateMessage icon="cafe-outline" message={t('session.pausedMessage')}>
      <Button
        variant="secondary"
        isCompact
        icon="scan-outline"
        label={t('session.recalibrate')}
        onPress={() => router.navigate('/setup')}
        testID="recalibrate-button"
      />
    </StateMessage>
  );
}

export function SessionPreviewArea() {
  const { t } = useTranslation();
  const cameraStatus = useCameraStatus();
  const isPaused = useLiveSession('phase') === 'paused';
  const isRecording = useLiveSession('isRecording');
  const failureMessage = isCameraFailure(cameraStatus) && (
    <CameraFailureMessage failure={cameraStatus} />
  );
  return (
    <PreviewArea
      placeholder={isPaused ? <PausedMessage /> : failureMessage}
      notices={<SessionNotices />}
    >
      {isRecording && (
        <View style={styles.recording}>
          <Badge
            icon="ellipse"
            tint="danger"
            label={t('session.recording')}
            testID="recording-indicator"
          />
        </View>
      )}
    </PreviewArea>
  );
}

const styles = StyleSheet.create({
  recording: { flexDirection: 'row', margin: SPACING.md, marginBottom: 'auto' },
});
