import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radii } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui';

const TIMING = { duration: durations.medium };

/** A tab's icon, with a pill that grows behind it while `focused`. */
export function TabIcon({ name, focused }) {
  const { tones } = useTheme();
  const pillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(focused ? 1 : 0, TIMING),
    transform: [{ scaleX: withTiming(focused ? 1 : 0.5, TIMING) }],
  }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.pill, { backgroundColor: tones.neutral.fill }, pillStyle]} />
      <Icon name={name} size={22} color={focused ? tones.neutral.text : 'textSecondary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 52, height: 28, alignItems: 'center', justifyContent: 'center' },
  pill: { position: 'absolute', inset: 0, borderRadius: radii.pill },
});
