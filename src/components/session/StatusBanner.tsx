import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { MIN_TOUCH_TARGET, SPACING } from '../../design/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLiveSession } from '../../hooks/useLiveSession';
import { navigateHome } from '../../utils/navigation';
import { AppText, Icon, SpringPressable } from '../ui';
import { BANNER_APPEARANCE, type BannerState } from './useBannerState';

/** In points: the width that the icons take, and that of a letter at the display size. */
const ICON_AREA_WIDTH = 112;
const DISPLAY_LETTER_WIDTH = 19;

export function StatusBanner({ state }: { state: BannerState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isScreenFocused = useIsFocused();
  const textWidth = useWindowDimensions().width - ICON_AREA_WIDTH;
  const unfocusedCause = useLiveSession('unfocusedCause');
  const { icon, foreground } = BANNER_APPEARANCE[state];
  const title = t(`status.${state}`);
  const detail =
    state === 'unfocused'
      ? unfocusedCause && t(`clipReason.${unfocusedCause}`)
      : t(`statusDetail.${state}`);
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      {isScreenFocused && foreground !== 'text' && (
        <StatusBar style={colors[foreground] === colors.onAccent ? 'dark' : 'light'} />
      )}
      <Icon name={icon} size={36} color={foreground} />
      <View accessible aria-live="polite" testID="status-banner" style={styles.text}>
        <AppText
          role="heading"
          variant={title.length * DISPLAY_LETTER_WIDTH > textWidth ? 'title' : 'display'}
          color={foreground}
          allowFontScaling={false}
        >
          {title}
        </AppText>
        <AppText variant="strong" color={foreground} maxFontSizeMultiplier={1.3}>
          {detail}
        </AppText>
      </View>
      <SpringPressable
        aria-label={t('session.goHome')}
        onPress={navigateHome}
        testID="leave-session-button"
        style={styles.homeButton}
      >
        <Icon name="home-outline" size={22} color={foreground} />
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 96,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, marginLeft: SPACING.sm },
  homeButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
