import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';

import { usePlatform, useServices } from '../../contexts/AppContext';
import { Button, Notice } from '../ui';

/** Explains a refused sound mode on whichever screen is focused. */
export function SoundModeNotice({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  const { ringer } = usePlatform();
  const { soundMode } = useServices();
  const refusal = useStore(soundMode.store, (state) => state.refusal);
  const isScreenFocused = useIsFocused();
  const openSettings = useMutation({
    mutationFn: async () => ringer?.openPolicyAccessSettings(),
    onSuccess: () => soundMode.dismissRefusal(),
  });
  if (!refusal || !isScreenFocused) return null;

  return (
    <View style={style}>
      <Notice
        icon="notifications-off-outline"
        title={t('soundModeRefusal.title')}
        message={t(openSettings.isError ? 'errors.openSettings' : `soundModeRefusal.${refusal}`)}
        testID="sound-mode-notice"
      >
        <Button
          variant="secondary"
          isCompact
          label={t('common.notNow')}
          onPress={() => soundMode.dismissRefusal()}
          testID="dismiss-sound-mode-button"
        />
        <Button
          isCompact
          label={t('common.openSettings')}
          onPress={openSettings.mutate}
          testID="open-policy-access-button"
        />
      </Notice>
    </View>
  );
}
