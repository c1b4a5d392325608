import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui';

/** A sentence quoted from a message. Renders nothing if `text` is empty. */
export function Excerpt({ text }) {
  const { colors } = useTheme();
  if (!text) return null;
  return (
    <View style={[styles.quotation, { borderLeftColor: colors.border }]}>
      <Text color="textSecondary">“{text}”</Text>
    </View>
  );
}

const styles = StyleSheet.create({ quotation: { paddingLeft: spacing.md, borderLeftWidth: 3 } });
