import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { Button } from '../ui';
import { useFamilyDate } from './useFamilyDate';

/**
 * A button that opens the date picker. Other props go to Button.
 *
 * @param {{label: string, initialDate?: string | null, onConfirm: (date: string) => void}} props
 */
export function DatePickerButton({ label, initialDate, onConfirm, ...buttonProps }) {
  const { DateTimePicker } = useServices();
  const today = useFamilyDate();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date) {
    setIsOpen(false);
    onConfirm(date);
  }

  return (
    <>
      <Button small label={label} onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          initialValue={initialDate ?? today}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
