import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { formatTime } from '../../utils/dates';
import { ChipGroup, DateField, Field, MultiSelectChips, Row, TimeField } from '../ui';
import { ExcludedDatesField } from './ExcludedDatesField';
import { WEEKDAY_LABELS } from './itemLabels';

const SCHEDULE_OPTIONS = [
  { value: 'single', label: 'One day' },
  { value: 'range', label: 'Several days' },
  { value: 'series', label: 'Weekly' },
];
const WEEKDAY_OPTIONS = Object.entries(WEEKDAY_LABELS).map(([value, label]) => ({ value, label }));

/** The empty values of the fields that each kind of schedule hides. */
const HIDDEN_VALUES = {
  single: { endDate: null, weekdays: [], excludedDates: [] },
  range: { weekdays: [] },
  series: {},
};

function getScheduleKind({ weekdays, endDate }) {
  if (weekdays.length > 0) return 'series';
  return endDate ? 'range' : 'single';
}

function ItemTimeField({ control, name, label }) {
  const time = useWatch({ control, name });
  return (
    <TimeField
      control={control}
      name={name}
      label={label}
      valueText={time && formatTime(time)}
      clearable
      style={styles.time}
    />
  );
}

/** @param {{form: import('react-hook-form').UseFormReturn}} props */
export function ScheduleFields({ form }) {
  const { control } = form;
  const [kind, setKind] = useState(() => getScheduleKind(form.getValues()));

  function changeKind(newKind) {
    setKind(newKind);
    for (const [name, value] of Object.entries(HIDDEN_VALUES[newKind])) {
      form.setValue(name, value, { shouldDirty: true });
      form.clearErrors(name);
    }
  }

  return (
    <>
      <ChipGroup options={SCHEDULE_OPTIONS} value={kind} onChange={changeKind} />
      {kind === 'series' && (
        <Controller
          control={control}
          name="weekdays"
          rules={{ required: 'Choose at least one day' }}
          render={({ field, fieldState }) => (
            <Field label="Every" error={fieldState.error?.message}>
              <MultiSelectChips
                options={WEEKDAY_OPTIONS}
                values={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      )}
      <DateField
        control={control}
        name="date"
        label={kind === 'single' ? 'Date' : 'First day'}
        clearable
      />
      {kind !== 'single' && (
        <>
          <DateField
            control={control}
            name="endDate"
            label="Last day"
            hint={kind === 'series' ? 'Leave empty to run until the school year ends.' : undefined}
            clearable
          />
          <ExcludedDatesField control={control} />
        </>
      )}
      <Row wrap align="flex-start">
        <ItemTimeField control={control} name="startTime" label="Starts" />
        <ItemTimeField control={control} name="endTime" label="Ends" />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ time: { flexGrow: 1, flexBasis: 148 } });
