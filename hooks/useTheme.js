import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from '../constants';

/** The theme for the system's colour scheme. */
export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
