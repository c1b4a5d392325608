import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import { Button } from '../ui';

/**
 * A button that opens the date picker. Other props go to Button.
 *
 * @param {{label: string, initialDate?: string | null, onConfirm: (date: string) => void}} props
 */
export function DatePickerButton({ label, initialDate, onConfirm, ...buttonProps }) {
  const today = useFamilyDate();
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    title: label,
    initialValue: initialDate ?? today,
    onConfirm,
  });

  return (
    <>
      <Button small label={label} onPress={openPicker} {...buttonProps} />
      {picker}
    </>
  );
}
