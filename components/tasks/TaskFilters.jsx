import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants';
import { ChipGroup } from '../ui';
import { TASK_TYPES } from './taskLabels';

export const ALL_TYPES = 'all';

const OPTIONS = [
  { value: ALL_TYPES, label: 'All' },
  ...Object.entries(TASK_TYPES).map(([value, { label }]) => ({ value, label })),
];

/** @param {{value: string, onChange: (taskType: string) => void}} props */
export function TaskFilters({ value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup options={OPTIONS} value={value} onChange={onChange} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
