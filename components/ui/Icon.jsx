import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { useTheme } from '../../hooks/useTheme';

export const TONE_ICONS = {
  accent: 'campaign',
  neutral: 'info-outline',
  info: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  error: 'error-outline',
};

/**
 * A decorative Material icon, hidden from screen readers.
 *
 * @param {object} props
 * @param {string} props.name
 * @param {number} [props.size]
 * @param {string} [props.color] A key of the theme's `colors`, or a colour value.
 */
export function Icon({ name, size = 24, color = 'textSecondary', style }) {
  const { colors } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
