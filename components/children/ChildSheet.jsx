import { useForm, useWatch } from 'react-hook-form';

import { createChild, updateChild } from '../../api/children';
import fieldLimits from '../../api/fieldLimits.json';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useChildren } from '../../hooks/useChildren';
import { createLengthRules } from '../../utils/fieldRules';
import { Button, FormSheet, SelectField, TextField } from '../ui';
import {
  convertChildToValues,
  convertValuesToChild,
  createEmptyValues,
  CUSTOM_YEAR_GROUP,
  YEAR_GROUP_OPTIONS,
} from './childForm';
import { ColourField } from './ColourField';
import { SchoolField } from './SchoolField';
import { useChildDeletion } from './useChildDeletion';

/**
 * @param {object} props
 * @param {import('../../api/children').Child} [props.child] Omitted to add a child.
 * @param {() => void} props.onClose
 */
export function ChildSheet({ child, onClose }) {
  const siblings = useChildren().children.filter((other) => other.id !== child?.id);
  const form = useForm({
    defaultValues: child ? convertChildToValues(child) : createEmptyValues(siblings),
  });
  const { control } = form;
  const yearGroup = useWatch({ control, name: 'yearGroup' });
  const confirmDeletion = useChildDeletion(onClose);

  function saveChild(values) {
    const details = convertValuesToChild(values);
    return child ? updateChild(child.id, details) : createChild(details);
  }

  const mutation = useApiMutation(saveChild, { form, onSuccess: onClose });
  const deleteButton = child && (
    <Button
      variant="text"
      destructive
      label="Delete child"
      onPress={() => confirmDeletion(child)}
    />
  );

  return (
    <FormSheet
      title={child ? 'Edit child' : 'Add a child'}
      control={control}
      mutation={mutation}
      footer={deleteButton}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        rules={createLengthRules(fieldLimits.ChildInput.name, 'Enter their name.')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="yearGroup"
        label="Year group"
        rules={{ required: 'Choose a year group.' }}
        options={YEAR_GROUP_OPTIONS}
      />
      {yearGroup === CUSTOM_YEAR_GROUP && (
        <TextField
          control={control}
          name="customYearGroup"
          label="What the school calls it"
          hint="Such as P4, Grade 3 or Senior Infants."
          rules={createLengthRules(fieldLimits.ChildInput.yearGroup, 'Enter the year group.')}
          autoCapitalize="words"
        />
      )}
      <SchoolField form={form} siblings={siblings} />
      <TextField
        control={control}
        name="classNames"
        label="Class or team names (optional)"
        hint="Names that messages use, with commas between: Otters, 4B."
        autoCapitalize="words"
      />
      <ColourField control={control} />
    </FormSheet>
  );
}
