import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../design/theme';
import { ignoreRepeatedTaps } from '../../utils/doubleTap';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { FadeInView } from './FadeInView';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  onClose(): void;
  /** Shown beside Cancel. */
  action?: ReactNode;
}

/**
 * Open while mounted. iOS presents one modal at a time, so only a press opens a dialog, and
 * failures are inline notices. It has no native transition, which would race with navigation.
 */
export function Dialog({ title, message, onClose, action, children }: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <FadeInView style={styles.backdrop}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={ignoreRepeatedTaps(onClose)}
        />
        <View
          testID="dialog"
          onAccessibilityEscape={onClose}
          style={[styles.dialog, { marginTop: top, marginBottom: bottom }]}
        >
          <ScrollView
            style={styles.scrollView}
            contentContainerStyle={styles.content}
            alwaysBounceVertical={false}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
            {children}
          </ScrollView>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={onClose}
              testID="cancel-dialog-button"
            />
            {action}
          </ButtonRow>
        </View>
      </FadeInView>
    </Modal>
  );
}

interface ConfirmDialogProps extends Pick<DialogProps, 'title' | 'message' | 'onClose'> {
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive,
  onConfirm,
  ...props
}: ConfirmDialogProps) {
  function handleConfirm() {
    props.onClose();
    onConfirm();
  }
  return (
    <Dialog
      {...props}
      action={
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={handleConfirm}
          testID="confirm-dialog-button"
        />
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    gap: SPACING.gutter,
    padding: SPACING.gutter,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm },
}));
