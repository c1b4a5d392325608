import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../utils/colors';
import { Icon } from './Icon';

/**
 * An icon on a tint of its own colour.
 *
 * @param {{icon: string, tone?: import('../../constants/colors').Tone, size?: number}} props
 */
export function IconTile({ icon, tone = 'accent', size = 42 }) {
  const { colors, isDark } = useTheme();
  const backgroundColor = applyOpacity(colors[tone], isDark ? 0.16 : 0.1);

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
