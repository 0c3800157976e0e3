import { createStylesHook } from '../../contexts/ThemeContext';
import type { IconName } from '../../design/appearance';
import { MIN_TOUCH_TARGET, RADIUS } from '../../design/theme';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  testID?: string;
}

export function IconButton({ icon, label, onPress, testID }: IconButtonProps) {
  const styles = useStyles();
  return (
    <SpringPressable
      aria-label={label}
      onPress={() => onPress()}
      testID={testID}
      style={styles.button}
    >
      <Icon name={icon} size={22} color="text" />
    </SpringPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
