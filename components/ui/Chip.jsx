import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** @typedef {{value: any, label: string, icon?: string}} Option */

/**
 * A selectable pill. Other props go to Pressable.
 *
 * @param {{label: string, onPress: () => void, selected?: boolean, icon?: string}} props
 */
export function Chip({ label, selected = false, icon, role = 'button', ...pressableProps }) {
  const { colors } = useTheme();
  const color = selected ? 'onAccent' : 'textSecondary';
  const pillColors = selected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface1, borderColor: colors.border };
  const stateProps =
    role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected };

  return (
    <Touchable role={role} style={styles.target} {...stateProps} {...pressableProps}>
      <Row gap="xs" style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text weight="medium" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/**
 * Wrapping chips, of which one is selected.
 *
 * @param {{options: Option[], value: any, onChange: (value: any) => void}} props
 */
export function ChipGroup({ options, value, onChange }) {
  return (
    <Row wrap gap="none" role="radiogroup" style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/**
 * Wrapping chips, of which any number are selected.
 *
 * @param {{options: Option[], values: any[], onChange: (values: any[]) => void,
 *   disabled?: boolean}} props
 */
export function MultiSelectChips({ options, values, onChange, disabled }) {
  function toggleValue(value) {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <Row wrap gap="none" style={styles.group}>
      {options.map(({ value, label, icon }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          icon={values.includes(value) ? 'check' : icon}
          selected={values.includes(value)}
          disabled={disabled}
          onPress={() => toggleValue(value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.xxl,
  },
  group: { columnGap: spacing.sm },
});
