import { useFieldArray, useFormState } from 'react-hook-form';

import fieldLimits from '../../api/fieldLimits.json';
import { createLengthRules } from '../../utils/fieldRules';
import { Button, Field, IconButton, Row, TextField } from '../ui';

const REQUEST_TYPES = {
  form: { label: 'Form or reply', placeholder: 'Return consent form' },
  bring: { label: 'Thing to bring', placeholder: 'Bring a packed lunch' },
};

/** The item's forms and things to bring, each of which becomes a task. */
export function RequestFields({ control }) {
  // The default key name, "id", would hide the id of each request.
  const { fields, append, remove } = useFieldArray({ control, name: 'requests', keyName: 'key' });
  const { errors } = useFormState({ control, name: 'requests' });

  return (
    <>
      {fields.map(({ key, type }, index) => (
        <TextField
          key={key}
          control={control}
          name={`requests.${index}.title`}
          rules={createLengthRules(fieldLimits.ItemRequestInput.title)}
          trailing={
            <IconButton
              icon="close"
              label={`Remove ${REQUEST_TYPES[type].label.toLowerCase()}`}
              onPress={() => remove(index)}
            />
          }
          {...REQUEST_TYPES[type]}
        />
      ))}
      <Field error={errors.requests?.message}>
        <Row wrap gap="sm">
          {Object.entries(REQUEST_TYPES).map(([type, { label }]) => (
            <Button
              key={type}
              small
              variant="tonal"
              icon="add"
              label={`Add ${label.toLowerCase()}`}
              onPress={() => append({ type, title: '' })}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
