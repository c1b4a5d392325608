import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} props.checked
 * @param {(checked: boolean) => void} props.onChange
 * @param {boolean} [props.labelHidden] Draws only the box; screen readers still get `label`.
 */
export function Checkbox({ label, checked, onChange, labelHidden = false }) {
  const { colors } = useTheme();
  const boxColors = checked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.fieldBorder };

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.target, labelHidden && styles.centered]}
    >
      <View style={[styles.box, boxColors]}>
        {checked && <Icon name="check" size={18} color="onAccent" />}
      </View>
      {!labelHidden && <Text variant="bodyLarge">{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  centered: { justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.sm,
  },
});
