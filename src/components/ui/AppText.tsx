import { Text, type TextProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorName } from '../../design/theme';
import { TEXT_VARIANTS, type TextVariant } from '../../design/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  const { colors, textStyles } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      lineBreakStrategyIOS="hangul-word"
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
