import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '../../design/theme';
import { navigateBack } from '../../utils/navigation';
import { AppText, IconButton } from '../ui';

interface ScreenHeaderProps {
  title: string;
  onBack?(): void;
  /** An `IconButton` opposite the back button. */
  action?: ReactNode;
}

export function ScreenHeader({ title, onBack = navigateBack, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={onBack}
        testID="back-button"
      />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  action: { width: MIN_TOUCH_TARGET },
});
