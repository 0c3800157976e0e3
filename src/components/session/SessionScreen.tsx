import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/AppContext';
import { useLiveSession } from '../../hooks/useLiveSession';
import { useSettings } from '../../hooks/useSettings';
import type { LiveSession } from '../../stores/sessionStore';
import { CameraLayout } from '../camera/CameraLayout';
import { StackRedirect } from '../layout/StackRedirect';
import { Button, ConfirmDialog } from '../ui';
import { ElapsedTimer, StatusCounters } from './LiveTotals';
import { SessionPreviewArea } from './SessionPreviewArea';
import { StatusBanner } from './StatusBanner';
import { ToneToggle } from './ToneToggle';
import { BANNER_APPEARANCE, useBannerState } from './useBannerState';

export function SessionScreen() {
  const phase = useLiveSession('phase');
  const finishedSessionId = useStore(
    useServices().session.store,
    (state) => state.finishedSessionId,
  );
  if (phase) return <LiveSessionView phase={phase} />;
  return <StackRedirect href={finishedSessionId ? `/summary/${finishedSessionId}` : '/'} />;
}

function LiveSessionView({ phase }: Pick<LiveSession, 'phase'>) {
  const { t } = useTranslation();
  const { session, tone } = useServices();
  const { settings, updateSettings } = useSettings();
  const bannerState = useBannerState();
  const [openDialog, setOpenDialog] = useState<'finish' | 'tone' | null>(null);
  const isPaused = phase === 'paused';
  // The notification can pause behind the dialog, and the tone cannot play while paused.
  if (openDialog === 'tone' && isPaused) setOpenDialog(null);

  function acceptToneNotice() {
    updateSettings({ toneNoticeSeen: true });
    tone.startTone();
  }

  return (
    <>
      <CameraLayout
        header={<StatusBanner state={bannerState} />}
        headerColor={BANNER_APPEARANCE[bannerState].background}
        previewArea={<SessionPreviewArea />}
        actions={
          <>
            <Button
              variant={isPaused ? 'primary' : 'secondary'}
              icon={isPaused ? 'play' : 'pause'}
              label={t(isPaused ? 'session.resume' : 'session.pause')}
              isDisabled={phase === 'finished'}
              onPress={() => (isPaused ? session.resumeSession() : session.pauseSession())}
              testID={isPaused ? 'resume-session-button' : 'pause-session-button'}
            />
            <Button
              variant="secondary"
              icon="stop"
              label={t('session.finish')}
              isBusy={phase === 'finished'}
              onPress={() => setOpenDialog('finish')}
              testID="finish-session-button"
            />
          </>
        }
      >
        <View style={styles.timerRow}>
          <ElapsedTimer variant="largeFigure" testID="elapsed-timer" />
          <ToneToggle
            isDisabled={phase !== 'running'}
            onSwitchOn={() => (settings.toneNoticeSeen ? tone.startTone() : setOpenDialog('tone'))}
          />
        </View>
        <StatusCounters />
      </CameraLayout>
      {openDialog === 'finish' && (
        <ConfirmDialog
          title={t('session.finishTitle')}
          message={t('session.finishMessage')}
          confirmLabel={t('session.finish')}
          onConfirm={() => session.finishSession()}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'tone' && (
        <ConfirmDialog
          title={t('tone.noticeTitle')}
          message={t('tone.notice')}
          confirmLabel={t('tone.play')}
          onConfirm={acceptToneNotice}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
