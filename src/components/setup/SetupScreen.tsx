import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/AppContext';
import type { Baseline } from '../../domain/records';
import { useCameraStatus } from '../../hooks/useCameraStatus';
import { useLiveSession } from '../../hooks/useLiveSession';
import { useSettings } from '../../hooks/useSettings';
import { isCameraFailure } from '../../stores/cameraStore';
import { CameraFailureMessage } from '../camera/CameraFailureMessage';
import { CameraLayout } from '../camera/CameraLayout';
import { PreviewArea } from '../camera/PreviewArea';
import { PictureIssueNotice } from '../camera/PictureIssueNotice';
import { ScreenHeader } from '../layout/ScreenHeader';
import { StackRedirect } from '../layout/StackRedirect';
import { Button, ErrorNotice, IconButton, Notice } from '../ui';
import { FaceOutline } from './FaceOutline';
import { SetupGuidance } from './SetupGuidance';

/** Leaves only once the session runs and holds the camera, so the stream stays open. */
export function SetupScreen() {
  const phase = useLiveSession('phase');
  if (phase === 'running' || phase === 'finished') return <StackRedirect href="/session" />;
  return <CalibrationView isRecalibrating={phase === 'paused'} />;
}

function CalibrationView({ isRecalibrating }: { isRecalibrating: boolean }) {
  const { t } = useTranslation();
  const { calibration, session } = useServices();
  const { settings } = useSettings();
  const [facing, setFacing] = useState(useLiveSession('camera') ?? settings.defaultCamera);
  const cameraStatus = useCameraStatus();
  const { isFaceVisible, pictureIssue, progress } = useStore(calibration.store);

  useFocusEffect(useCallback(() => calibration.openCamera(facing), [calibration, facing]));

  const begin = useMutation({
    async mutationFn(baseline: Baseline) {
      if (!isRecalibrating) return session.beginSession(facing, baseline);
      session.recalibrateSession(facing, baseline);
      session.resumeSession();
    },
  });

  const result = progress.phase === 'succeeded' ? progress : null;
  const otherFacing = facing === 'front' ? 'back' : 'front';
  return (
    <CameraLayout
      header={
        <ScreenHeader
          title={t(isRecalibrating ? 'setup.recalibrationTitle' : 'setup.title')}
          action={
            <IconButton
              icon="camera-reverse"
              label={t(`setup.switchTo.${otherFacing}`)}
              onPress={() => setFacing(otherFacing)}
              testID="switch-camera-button"
            />
          }
        />
      }
      previewArea={
        <PreviewArea
          placeholder={
            isCameraFailure(cameraStatus) && <CameraFailureMessage failure={cameraStatus} />
          }
          notices={
            <>
              {begin.isError && <ErrorNotice message={t('errors.begin')} />}
              {begin.data === 'running_elsewhere' && (
                <Notice
                  icon="browsers-outline"
                  message={t('setup.runningElsewhere')}
                  testID="running-elsewhere-notice"
                />
              )}
              {pictureIssue && <PictureIssueNotice issue={pictureIssue} />}
            </>
          }
        >
          <FaceOutline />
        </PreviewArea>
      }
      actions={
        <>
          <Button
            variant={result ? 'secondary' : 'primary'}
            label={t(
              result || progress.phase === 'failed' ? 'setup.calibrateAgain' : 'setup.calibrate',
            )}
            isDisabled={!isFaceVisible || progress.phase === 'sampling'}
            onPress={() => calibration.startCalibration()}
            testID="calibrate-button"
          />
          <Button
            label={t(isRecalibrating ? 'session.resume' : 'setup.begin')}
            icon="play"
            isDisabled={!result}
            isBusy={begin.isPending}
            onPress={() => result && begin.mutate(result.baseline)}
            testID="begin-session-button"
          />
        </>
      }
    >
      <SetupGuidance />
    </CameraLayout>
  );
}
