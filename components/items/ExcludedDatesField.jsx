import { useController } from 'react-hook-form';

import { formatDate } from '../../utils/dates';
import { Chip, Field, Row } from '../ui';
import { DatePickerButton } from './DatePickerButton';

/** The days on which a range or weekly series does not take place. */
export function ExcludedDatesField({ control }) {
  const { field, fieldState } = useController({ control, name: 'excludedDates' });
  const dates = field.value;

  return (
    <Field label="Not on" error={fieldState.error?.message}>
      <Row wrap gap="sm">
        {dates.map((date) => (
          <Chip
            key={date}
            icon="close"
            label={formatDate(date)}
            aria-label={`Remove ${formatDate(date)}`}
            onPress={() => field.onChange(dates.filter((other) => other !== date))}
          />
        ))}
        <DatePickerButton
          variant="tonal"
          icon="add"
          label="Skip a day"
          onConfirm={(date) => field.onChange([...new Set([...dates, date])].sort())}
        />
      </Row>
    </Field>
  );
}
