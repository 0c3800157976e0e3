import { View } from 'react-native';

import { createStylesHook } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../design/theme';
import { AppPressable, AppText, Dialog, Icon } from '../ui';

export interface OptionDialogProps<Value extends string> {
  title: string;
  message?: string;
  options: readonly Value[];
  value: Value;
  getLabel(option: Value): string;
  onChange(option: Value): void;
  onClose(): void;
}

export function OptionDialog<Value extends string>({
  options,
  value,
  getLabel,
  onChange,
  ...dialogProps
}: OptionDialogProps<Value>) {
  const styles = useStyles();
  function selectOption(option: Value) {
    dialogProps.onClose();
    onChange(option);
  }
  return (
    <Dialog {...dialogProps}>
      <View role="radiogroup" aria-label={dialogProps.title}>
        {options.map((option) => {
          const isSelected = option === value;
          return (
            <AppPressable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              testID={`option-${option}`}
              style={({ pressed }) => [
                styles.option,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                size={22}
                color={isSelected ? 'accentText' : 'secondaryText'}
              />
              <AppText style={styles.label}>{getLabel(option)}</AppText>
            </AppPressable>
          );
        })}
      </View>
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.sm,
    outlineOffset: -2,
  },
  selected: { backgroundColor: colors.accentSurface },
  pressed: { backgroundColor: colors.raised },
  label: { flex: 1 },
}));
