import { FilterChips } from '../ui';
import { TASK_TYPES } from './taskLabels';

export const ALL_TYPES = 'all';

const OPTIONS = [
  { value: ALL_TYPES, label: 'All' },
  ...Object.entries(TASK_TYPES).map(([value, { label }]) => ({ value, label })),
];

/** @param {{value: string, onChange: (taskType: string) => void}} props */
export function TaskFilters({ value, onChange }) {
  return <FilterChips options={OPTIONS} value={value} onChange={onChange} />;
}
