import { useState } from 'react';
import { useController } from 'react-hook-form';

import { ChipGroup } from './Chip';
import { PickerButton } from './PickerButton';
import { SearchableOptionList } from './SearchableOptionList';
import { Sheet } from './Sheet';

/**
 * A form field that picks one of `options` in a sheet: from chips, or from a `searchable` list.
 *
 * @param {import('./TextField').FormFieldProps & {options: import('./Chip').Option[],
 *   searchable?: boolean, icon?: string}} props
 */
export function SelectField({
  control,
  name,
  rules,
  label,
  options,
  searchable = false,
  ...buttonProps
}) {
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  const Options = searchable ? SearchableOptionList : ChipGroup;

  function selectValue(value) {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <>
      <PickerButton
        label={label}
        placeholder="Choose"
        valueText={selectedOption?.label ?? field.value}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <Sheet title={label} fullHeight={searchable} onClose={() => setIsOpen(false)}>
          <Options options={options} value={field.value} onChange={selectValue} />
        </Sheet>
      )}
    </>
  );
}
