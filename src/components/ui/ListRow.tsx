import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import { createStylesHook } from '../../contexts/ThemeContext';
import type { IconName, Tint } from '../../design/appearance';
import { SPACING } from '../../design/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

interface ListRowProps extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconName;
  tint?: Tint;
  label: string;
  description?: string;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
}

export function ListRow({
  icon,
  tint,
  label,
  description,
  value,
  accessory,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      <IconTile icon={icon} tint={tint} />
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <AppText
            variant="strong"
            color={tint === 'danger' ? 'danger' : 'text'}
            style={styles.shrink}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="secondaryText" style={styles.shrink}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
    </>
  );

  if (!props.onPress) {
    return (
      <View accessible testID={props.testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      role="button"
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...props}
    >
      {content}
      {accessory === undefined ? (
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      ) : (
        accessory
      )}
    </AppPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    // The enclosing card clips a focus ring that is drawn outside the row.
    outlineOffset: -SPACING.xs,
  },
  pressed: { backgroundColor: colors.raised },
  text: { flex: 1, gap: 2 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  shrink: { flexShrink: 1 },
}));
