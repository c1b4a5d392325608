import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radii } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * @param {object} props Other props go to Pressable.
 * @param {string} props.icon
 * @param {string} props.label Read by screen readers.
 * @param {() => void} props.onPress
 * @param {string} [props.color] A key of the theme's `colors`, or a colour value.
 * @param {boolean} [props.filled] Draws a circle behind the icon.
 * @param {boolean} [props.disabled]
 */
export function IconButton({ icon, label, color, filled, disabled, style, ...pressableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, filled && { backgroundColor: colors.surface2 }, style]}
      pressedStyle={{ backgroundColor: colors.disabledFill }}
      {...pressableProps}
    >
      <Icon name={icon} color={disabled ? 'disabledText' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
