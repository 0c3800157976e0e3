import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/AppContext';
import { CLIP_REASON_APPEARANCE } from '../../design/appearance';
import type { Clip } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { Screen, ScreenScrollView } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import {
  AppText,
  Button,
  Card,
  ConfirmDialog,
  ListRow,
  LoadingIndicator,
  StateMessage,
} from '../ui';
import { ClipVideo } from './ClipVideo';
import { useClipSource } from './useClipSource';

interface ClipPlayerProps {
  clip: Clip;
  deletion: UseMutationResult<void, Error, Clip>;
  onDeleted(): void;
}

export function ClipPlayer({ clip, deletion, onDeleted }: ClipPlayerProps) {
  const { t } = useTranslation();
  const { formatBytes, formatClipTiming, formatDateTime } = useFormatter();
  const { sharing } = useServices();
  const { source, reportPlaybackFailure, reopenSource } = useClipSource(clip);
  const [isConfirming, setIsConfirming] = useState(false);
  const share = useMutation({
    mutationFn: () => sharing.shareClip(clip, t('clip.verificationPrompt')),
    onMutate: deletion.reset,
  });
  const isMissing = source.status === 'missing';
  const deleteLabel = t(isMissing ? 'clip.removeEntry' : 'common.delete');

  function getErrorMessage() {
    if (deletion.isError) return t('errors.deleteClip');
    if (share.isError) return t('errors.share');
    return share.isSuccess && share.data !== 'opened' && t(`clip.verification.${share.data}`);
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`clipReason.${clip.reason}`)} />}
      errorMessage={getErrorMessage()}
      actions={
        <>
          <Button
            variant="secondaryDestructive"
            icon="trash-outline"
            label={deleteLabel}
            isDisabled={share.isPending}
            isBusy={deletion.isPending}
            onPress={() => setIsConfirming(true)}
            testID="delete-clip-button"
          />
          {!isMissing && (
            <Button
              icon="share-outline"
              label={t('clip.share')}
              isDisabled={deletion.isPending}
              isBusy={share.isPending}
              onPress={share.mutate}
              testID="share-clip-button"
            />
          )}
        </>
      }
    >
      <ScreenScrollView>
        {source.status === 'loading' && <LoadingIndicator />}
        {source.status === 'ready' && (
          <ClipVideo uri={source.uri} onError={reportPlaybackFailure} />
        )}
        {source.status === 'failed' && (
          <StateMessage
            icon="alert-circle-outline"
            tint="danger"
            message={t('errors.playback')}
            testID="playback-failure"
          >
            <Button
              variant="secondary"
              isCompact
              label={t('common.retry')}
              onPress={reopenSource}
              testID="retry-playback-button"
            />
          </StateMessage>
        )}
        {isMissing && (
          <StateMessage
            icon="film-outline"
            tint="warning"
            title={t('clip.missingTitle')}
            message={t('clip.missingMessage')}
            testID="clip-missing"
          />
        )}
        {source.status !== 'loading' && (
          <Card isPadded={false}>
            <ListRow
              {...CLIP_REASON_APPEARANCE[clip.reason]}
              label={formatClipTiming(clip)}
              description={`${formatDateTime(clip.createdAt)} · ${formatBytes(clip.sizeBytes)}`}
            />
          </Card>
        )}
        {source.status === 'ready' && (
          <AppText variant="caption" color="secondaryText" align="center">
            {t('clip.privacyNote')}
          </AppText>
        )}
      </ScreenScrollView>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('clip.deleteTitle')}
          message={t('clip.deleteMessage')}
          confirmLabel={deleteLabel}
          onConfirm={() => deletion.mutate(clip, { onSuccess: onDeleted })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
