import { Pressable, StyleSheet } from 'react-native';

import { PRESSED_OPACITY } from '../../constants';

/**
 * A Pressable that dims while pressed. Its `role` defaults to "button". `onPress` is called without
 * the press event, so `refetch` and `mutate` can be passed directly.
 */
export function Touchable({ onPress, style, pressedStyle, ...pressableProps }) {
  function handlePress() {
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && [styles.pressed, pressedStyle]]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
