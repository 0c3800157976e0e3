import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../contexts/ThemeContext';
import type { IconName } from '../../design/appearance';
import type { ColorName } from '../../design/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: adjacent text or the enclosing control carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
