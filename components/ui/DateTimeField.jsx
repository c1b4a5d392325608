import dayjs from 'dayjs';
import { useController } from 'react-hook-form';

import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { DATE_FORMAT, formatDate } from '../../utils/dates';
import { PickerButton } from './PickerButton';

/** @typedef {import('./TextField').FormFieldProps & {clearable?: boolean}} Props */

const MODES = {
  date: {
    icon: 'event',
    placeholder: 'Choose a date',
    formatValue: (date) => formatDate(date, 'ddd D MMM YYYY'),
    getDefaultValue: () => dayjs().format(DATE_FORMAT),
  },
  time: {
    icon: 'schedule',
    placeholder: 'Set time',
    formatValue: (time) => time,
    getDefaultValue: () => '09:00',
  },
};

function DateTimeField({ mode, control, name, rules, label, clearable = false, ...buttonProps }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { icon, placeholder, formatValue, getDefaultValue } = MODES[mode];
  const { openPicker, picker } = useDateTimePicker({
    mode,
    title: label,
    initialValue: field.value || getDefaultValue(),
    onConfirm: field.onChange,
  });

  return (
    <>
      <PickerButton
        label={label}
        icon={icon}
        placeholder={placeholder}
        valueText={field.value && formatValue(field.value)}
        error={fieldState.error?.message}
        onPress={openPicker}
        onClear={clearable ? () => field.onChange(null) : undefined}
        {...buttonProps}
      />
      {picker}
    </>
  );
}

/**
 * A form field whose value is "YYYY-MM-DD", or null once cleared.
 *
 * @param {Props} props
 */
export function DateField(props) {
  return <DateTimeField mode="date" {...props} />;
}

/**
 * A form field whose value is "HH:MM", or null once cleared.
 *
 * @param {Props} props
 */
export function TimeField(props) {
  return <DateTimeField mode="time" {...props} />;
}
