import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { timeZonesQuery } from '../../api/family';
import fieldLimits from '../../api/fieldLimits.json';
import { getDeviceTimeZone } from '../../utils/dates';
import { createLengthRules } from '../../utils/fieldRules';
import { Field, Row, SelectField, TextField, TimeField } from '../ui';

/** "America/New_York" becomes "New York (America)". */
function formatTimeZone(timeZone) {
  const [region, ...locations] = timeZone.replaceAll('_', ' ').split('/');
  return locations.length > 0 ? `${locations.at(-1)} (${region})` : region;
}

/** The fields `name`, `timeZone`, `morningTime` and `eveningTime`. */
export function FamilyFields({ control }) {
  const { data: timeZones = [] } = useQuery(timeZonesQuery);
  const selectedTimeZone = useWatch({ control, name: 'timeZone' });
  const orderedTimeZones = new Set([selectedTimeZone, getDeviceTimeZone(), ...timeZones]);
  const timeZoneOptions = [...orderedTimeZones].map((timeZone) => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
  }));

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Family name"
        hint="Shown to anyone you invite."
        rules={createLengthRules(fieldLimits.FamilyInput.name, 'Enter a family name.')}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="timeZone"
        label="Time zone"
        icon="public"
        options={timeZoneOptions}
        searchable
      />
      <Field hint="Mornings cover today, and evenings tomorrow. Each parent can set their own times.">
        <Row wrap align="flex-start">
          <TimeField
            control={control}
            name="morningTime"
            label="Morning brief"
            style={styles.time}
          />
          <TimeField
            control={control}
            name="eveningTime"
            label="Evening brief"
            style={styles.time}
          />
        </Row>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1, flexBasis: 130 },
});
