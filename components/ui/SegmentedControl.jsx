import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Switches between two to four views.
 *
 * @param {{options: import('./Chip').Option[], value: any, onChange: (value: any) => void,
 *   disabled?: boolean}} props
 */
export function SegmentedControl({ options, value, onChange, disabled }) {
  const { colors, isDark } = useTheme();
  const selectedStyle = [shadows.raised, { backgroundColor: colors.raisedSurface }];

  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: isDark ? colors.surface2 : colors.surface3 }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={disabled}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            {option.icon && (
              <Icon name={option.icon} size={18} color={isSelected ? 'accent' : 'textSecondary'} />
            )}
            <Text
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.md },
  segment: {
    flex: 1,
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    padding: spacing.xs,
    borderRadius: radii.sm,
  },
});
