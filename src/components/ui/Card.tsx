import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../design/theme';

interface CardProps extends ViewProps {
  /** False for a card of rows, which bring their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: SPACING.gutter, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
