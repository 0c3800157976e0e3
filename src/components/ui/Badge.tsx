import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { TINTS, type IconName, type Tint } from '../../design/appearance';
import { RADIUS, SPACING } from '../../design/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  icon: IconName;
  label: string;
  tint?: Tint;
  testID?: string;
}

export function Badge({ icon, label, tint = 'neutral', testID }: BadgeProps) {
  const { background, foreground } = TINTS[tint];
  const backgroundColor = useTheme().colors[background];
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={12} color={foreground} />
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  label: { flexShrink: 1 },
});
