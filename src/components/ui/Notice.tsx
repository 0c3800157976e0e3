import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { TINTS, type IconName, type Tint } from '../../design/appearance';
import { RADIUS, SPACING } from '../../design/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { ButtonRow } from './Button';
import { Icon } from './Icon';

interface NoticeProps extends PropsWithChildren {
  title?: string;
  message: string;
  icon?: IconName;
  tint?: Tint;
  testID?: string;
}

/** An inline message that blocks nothing. `children` are its buttons. */
export function Notice({
  title,
  message,
  icon = 'warning-outline',
  tint = 'warning',
  testID,
  children,
}: NoticeProps) {
  const { background, foreground } = TINTS[tint];
  const backgroundColor = useTheme().colors[background];
  useAnnouncement(title ?? message);
  return (
    <View
      role="alert"
      aria-live="polite"
      testID={testID}
      style={[styles.notice, { backgroundColor }]}
    >
      <View style={styles.content}>
        <Icon name={icon} color={foreground} />
        <View style={styles.text}>
          {title !== undefined && (
            <AppText variant="strong" color={foreground}>
              {title}
            </AppText>
          )}
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      {children && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}

/** Reports an action that failed. */
export function ErrorNotice({ message }: { message: string }) {
  return (
    <Notice tint="danger" icon="alert-circle-outline" message={message} testID="error-notice" />
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.md },
  content: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
});
