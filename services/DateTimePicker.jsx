import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Dialog } from '../components/ui';
import { useTheme } from '../hooks/useTheme';
import { DATE_FORMAT, TIME_FORMAT } from '../utils/dates';

// The pickers work in the device's zone. Noon and a fixed date keep values out of DST gaps.
function parseValue(mode, value) {
  return dayjs(mode === 'date' ? `${value}T12:00` : `2020-01-15T${value}`).toDate();
}

function formatValue(mode, date) {
  return dayjs(date).format(mode === 'date' ? DATE_FORMAT : TIME_FORMAT);
}

function AndroidPicker({ mode, initialValue, onConfirm, onCancel }) {
  const [initialDate] = useState(() => parseValue(mode, initialValue));
  const confirmDate = useEffectEvent((date) => onConfirm(formatValue(mode, date)));
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialDate]);

  return null;
}

function IosPicker({ mode, title, initialValue, onConfirm, onCancel }) {
  const { colors } = useTheme();
  const [date, setDate] = useState(() => parseValue(mode, initialValue));

  return (
    <Dialog
      title={title}
      confirmLabel="Done"
      onConfirm={() => onConfirm(formatValue(mode, date))}
      onCancel={onCancel}
    >
      <NativePicker
        testID="date-time-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        accentColor={colors.accent}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
    </Dialog>
  );
}

/**
 * The system's date or time picker, open while mounted. Values are "YYYY-MM-DD" or "HH:MM".
 *
 * @type {import('react').ComponentType<{
 *   mode: 'date' | 'time',
 *   title: string,
 *   initialValue: string,
 *   onConfirm: (value: string) => void,
 *   onCancel: () => void,
 * }>}
 */
export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
