import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';

/**
 * @typedef {object} LayoutProps Other props go to View.
 * @property {keyof typeof spacing | 'none'} [gap]
 * @property {import('react-native').FlexAlignType} [align]
 * @property {boolean} [flex] Fills the remaining space of the parent.
 */

/** @param {LayoutProps} props */
export function Column({ gap = 'md', align, flex, style, ...viewProps }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, flex && styles.flex, style]}
      {...viewProps}
    />
  );
}

/** @param {LayoutProps & {wrap?: boolean}} props */
export function Row({ align = 'center', wrap, style, ...layoutProps }) {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...layoutProps} />;
}

/** A hairline, indented on the left by `inset` dp. */
export function Separator({ inset = 0, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.separator, { marginLeft: inset, backgroundColor: colors.faintBorder }, style]}
    />
  );
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  separator: { height: 1 },
});
