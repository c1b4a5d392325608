import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Row } from './Layout';
import { Text } from './Text';

/**
 * A child's initial on their colour. Decorative: show the name beside it.
 *
 * @param {{child: {name: string, colour: string}, size?: number}} props
 */
export function ChildAvatar({ child, size = 40 }) {
  const { childColours } = useTheme();
  const { text, fill } = childColours[child.colour] ?? childColours.purple;
  const [initial = ''] = Array.from(child.name.trim());

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        weight="bold"
        color={text}
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.44), lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

/**
 * A small avatar with the child's name.
 *
 * @param {{child: {name: string, colour: string}}} props
 */
export function ChildTag({ child }) {
  return (
    <Row style={styles.tag}>
      <ChildAvatar child={child} size={20} />
      <Text variant="caption" weight="semibold" color="textSecondary" numberOfLines={1}>
        {child.name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  tag: { flexShrink: 1, maxWidth: '100%', gap: 6 },
});
