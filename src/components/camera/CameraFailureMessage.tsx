import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePlatform, useServices } from '../../contexts/AppContext';
import type { CameraFailure } from '../../ports/camera';
import { Button, StateMessage } from '../ui';

export function CameraFailureMessage({ failure }: { failure: CameraFailure }) {
  const { t } = useTranslation();
  const { openAppSettings } = usePlatform();
  const { camera } = useServices();
  const openSettings = useMutation({ mutationFn: async () => openAppSettings?.() });
  const isDenied = failure === 'permission_denied';

  function getMessage(): string {
    if (isDenied && !openAppSettings) return t('cameraFailure.permission_denied.browserMessage');
    if (isDenied && openSettings.isError) return t('errors.openSettings');
    return t(`cameraFailure.${failure}.message`);
  }

  return (
    <StateMessage
      icon={failure === 'model_failed' ? 'scan-outline' : 'videocam-off-outline'}
      tint="warning"
      title={t(`cameraFailure.${failure}.title`)}
      message={getMessage()}
      testID="camera-failure"
    >
      <Button
        variant="secondary"
        isCompact
        label={t('common.retry')}
        onPress={() => camera.retryCamera()}
        testID="retry-camera-button"
      />
      {isDenied && openAppSettings && (
        <Button
          isCompact
          label={t('common.openSettings')}
          onPress={openSettings.mutate}
          testID="open-app-settings-button"
        />
      )}
    </StateMessage>
  );
}
