import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, radii } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Card } from './Card';
import { Column, Row } from './Layout';

/**
 * A pulsing placeholder block.
 *
 * @param {{width?: number | string, height?: number, radius?: number}} props
 */
export function Skeleton({ width = '100%', height = 14, radius = radii.sm }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durations.skeletonCycle / 2 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surface4 },
        animatedStyle,
      ]}
    />
  );
}

/** `rowCount` placeholder cards, announced as "Loading". */
export function SkeletonList({ rowCount = 3 }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <Skeleton width={42} height={42} radius={radii.md} />
            <Column flex gap="sm">
              <Skeleton width="75%" />
              <Skeleton width="45%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
