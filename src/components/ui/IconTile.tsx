import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { TINTS, type IconName, type Tint } from '../../design/appearance';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tint?: Tint;
  size?: number;
}

export function IconTile({ icon, tint = 'neutral', size = 40 }: IconTileProps) {
  const { background, foreground } = TINTS[tint];
  const backgroundColor = useTheme().colors[background];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
