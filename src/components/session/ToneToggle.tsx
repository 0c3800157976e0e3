import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/AppContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../design/theme';
import { AppText, Icon, SpringPressable } from '../ui';

interface ToneToggleProps {
  isDisabled: boolean;
  onSwitchOn(): void;
}

/** Hidden without speaker support. Stops the tone when its screen loses focus. */
export function ToneToggle({ isDisabled, onSwitchOn }: ToneToggleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tone } = useServices();
  const isSupported = useStore(tone.store, (state) => state.isSupported);
  const isPlaying = useStore(tone.store, (state) => state.isPlaying);
  useFocusEffect(useCallback(() => () => tone.stopTone(), [tone]));
  if (!isSupported) return null;

  const idleColor = isDisabled ? 'unmeasurable' : 'text';
  const color = isPlaying ? 'onAccent' : idleColor;
  return (
    <SpringPressable
      role="switch"
      aria-checked={isPlaying}
      aria-label={t('tone.name')}
      disabled={isDisabled}
      onPress={() => (isPlaying ? tone.stopTone() : onSwitchOn())}
      testID="tone-toggle"
      style={[styles.toggle, isPlaying && styles.playing]}
    >
      <Icon name={isPlaying ? 'volume-high' : 'volume-mute-outline'} size={18} color={color} />
      <AppText variant="label" color={color}>
        {t('tone.frequency')}
      </AppText>
    </SpringPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  toggle: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  playing: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
