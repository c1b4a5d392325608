import { Text as NativeText } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, textVariants } from '../../constants';
import { useTheme } from '../../hooks/useTheme';

/**
 * Themed text. Other props go to React Native's Text.
 *
 * @param {object} props
 * @param {keyof typeof textVariants} [props.variant]
 * @param {keyof typeof fontFamilies} [props.weight] Overrides the variant's weight.
 * @param {string} [props.color] A key of the theme's `colors`, or a colour value.
 * @param {'left' | 'center' | 'right'} [props.align]
 */
export function Text({ variant = 'body', weight, color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color] ?? color, textAlign: align, flexShrink: 1, minWidth: 0 },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
