import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName, Tint } from '../../design/appearance';
import { SPACING } from '../../design/theme';
import { AppText } from './AppText';
import { ButtonRow } from './Button';
import { IconTile } from './IconTile';

interface StateMessageProps extends PropsWithChildren {
  icon: IconName;
  tint?: Tint;
  title?: string;
  message: string;
  testID?: string;
}

/** Fills the space of content that is empty or unavailable. `children` are its buttons. */
export function StateMessage({ icon, tint, title, message, testID, children }: StateMessageProps) {
  return (
    <View aria-live="polite" testID={testID} style={styles.container}>
      <IconTile icon={icon} tint={tint} size={52} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="heading" align="center">
            {title}
          </AppText>
        )}
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {children && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}

export function LoadingIndicator() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useTheme().colors.accent}
      style={styles.container}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { alignSelf: 'stretch', gap: SPACING.xs },
});
