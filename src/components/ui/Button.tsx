import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { BUTTON_COLORS, type ColorPair, type IconName } from '../../design/appearance';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../design/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

const DISABLED_COLORS: ColorPair = { background: 'card', foreground: 'unmeasurable' };

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : BUTTON_COLORS[variant];
  const borderColor = colors[variant === 'secondary' || isDisabled ? 'border' : background];
  return (
    <SpringPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText
        variant={isCompact ? 'strong' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

/** Puts buttons side by side, and on separate lines when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '42%',
    maxWidth: '100%',
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  compact: { minWidth: '25%', minHeight: MIN_TOUCH_TARGET, borderRadius: RADIUS.sm },
  label: { flexShrink: 1, userSelect: 'none' },
  row: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
