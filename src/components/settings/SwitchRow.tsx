import { Switch } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../design/appearance';
import { ListRow } from '../ui';

interface SwitchRowProps {
  icon: IconName;
  label: string;
  description: string;
  value: boolean;
  onChange(value: boolean): void;
  testID: string;
}

/** The whole row is the touch target. Keyboards and screen readers operate the switch itself. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  // react-native-web has a separate prop for the thumb of a switch that is on.
  const thumbColors = { thumbColor: colors.onVideo, activeThumbColor: colors.onVideo };
  return (
    <ListRow
      {...rowProps}
      role={undefined}
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      accessory={
        <Switch
          accessibilityLabel={rowProps.label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.unmeasurable, true: colors.accent }}
          {...thumbColors}
        />
      }
    />
  );
}
