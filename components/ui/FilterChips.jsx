import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants';
import { ChipGroup } from './Chip';

/** One scrolling line of chips above a list. Props go to ChipGroup. */
export function FilterChips(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
