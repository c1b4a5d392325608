import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** An ActivityIndicator in the accent colour. */
export function Spinner(props) {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors.accent} {...props} />;
}
