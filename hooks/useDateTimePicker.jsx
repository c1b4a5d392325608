import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useServices } from './useServices';

/**
 * The system's date or time picker. Render `picker`, which is empty until `openPicker` is called.
 *
 * @param {{mode: 'date' | 'time', title: string, initialValue: string,
 *   onConfirm: (value: string) => void}} options
 */
export function useDateTimePicker({ onConfirm, ...pickerProps }) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const isScreenFocused = useIsFocused();

  function confirmValue(value) {
    setIsOpen(false);
    onConfirm(value);
  }

  return {
    openPicker: () => setIsOpen(true),
    picker: isOpen && isScreenFocused && (
      <DateTimePicker {...pickerProps} onConfirm={confirmValue} onCancel={() => setIsOpen(false)} />
    ),
  };
}
