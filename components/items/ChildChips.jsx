import { useChildren } from '../../hooks/useChildren';
import { MultiSelectChips } from '../ui';

/**
 * A multi-select of the family's children.
 *
 * @param {{childIds: string[], onChange: (childIds: string[]) => void, disabled?: boolean}} props
 */
export function ChildChips({ childIds, onChange, disabled }) {
  const { children } = useChildren();
  const options = children.map(({ id, name }) => ({ value: id, label: name, icon: 'add' }));
  return (
    <MultiSelectChips options={options} values={childIds} onChange={onChange} disabled={disabled} />
  );
}
