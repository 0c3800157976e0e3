import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../contexts/ThemeContext';
import { SPACING } from '../../design/theme';
import { ElapsedTimer } from '../session/LiveTotals';
import { useBannerState } from '../session/useBannerState';
import { AppText } from '../ui';

export function LiveSessionStatus() {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useBannerState();
  return (
    <View accessible testID="live-session-status" style={styles.row}>
      <View style={styles.text}>
        <AppText variant="caption" color="secondaryText">
          {t('home.currentSession')}
        </AppText>
        <AppText variant="strong">{t(`status.${state}`)}</AppText>
      </View>
      <ElapsedTimer variant="figure" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));
