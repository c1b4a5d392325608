import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import fieldLimits from '../../api/fieldLimits.json';
import { spacing } from '../../constants';
import { createLengthRules } from '../../utils/fieldRules';
import { Chip, Column, Row, TextField } from '../ui';

/** The school's name, with the schools of `siblings` as one-tap suggestions. */
export function SchoolField({ form, siblings }) {
  const typedSchool = useWatch({ control: form.control, name: 'school' }).trim();
  const suggestions = [...new Set(siblings.map((sibling) => sibling.school))].filter(
    (school) => school !== typedSchool && school?.toLowerCase().includes(typedSchool.toLowerCase()),
  );

  return (
    <Column gap="none">
      <TextField
        control={form.control}
        name="school"
        label="School (optional)"
        rules={createLengthRules(fieldLimits.ChildInput.school)}
        autoCapitalize="words"
      />
      <Row wrap gap="none" style={styles.suggestions}>
        {suggestions.map((school) => (
          <Chip
            key={school}
            icon="school"
            label={school}
            onPress={() => form.setValue('school', school, { shouldDirty: true })}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { columnGap: spacing.sm },
});
