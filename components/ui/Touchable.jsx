import { Pressable, StyleSheet } from 'react-native';

import { PRESSED_OPACITY } from '../../constants';

/** A Pressable that dims while pressed. Its `role` defaults to "button". */
export function Touchable({ style, pressedStyle, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && [styles.pressed, pressedStyle]]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
