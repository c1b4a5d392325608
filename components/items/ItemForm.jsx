import { Controller, useForm } from 'react-hook-form';

import fieldLimits from '../../api/fieldLimits.json';
import { cacheItem } from '../../api/items';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useChildren } from '../../hooks/useChildren';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { createLengthRules } from '../../utils/fieldRules';
import { getCurrencySymbol, validateMoney } from '../../utils/money';
import { goBack } from '../../utils/navigation';
import {
  Button,
  Card,
  Checkbox,
  Column,
  DateField,
  Field,
  FormError,
  Header,
  Screen,
  SectionHeading,
  Text,
  TextField,
} from '../ui';
import { ChildChips } from './ChildChips';
import { Excerpt } from './Excerpt';
import { convertToFields, createFormValues } from './itemFormValues';
import { RequestFields } from './RequestFields';
import { ScheduleFields } from './ScheduleFields';

const LIMITS = fieldLimits.ItemUpdate;

function CheckboxField({ control, name, label }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <Checkbox label={label} checked={field.value} onChange={field.onChange} />
      )}
    />
  );
}

/**
 * The screen that edits or adds an item. It closes after a save.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.backHref
 * @param {Partial<import('../../api/items').Item>} props.item Read once, when the form mounts.
 * @param {(fields: object, initialFields: object) => Promise<object>} props.onSave
 */
export function ItemForm({ title, backHref, item, onSave }) {
  const { children } = useChildren();
  const form = useForm({ defaultValues: createFormValues(item) });
  const { control } = form;
  const { defaultValues, errors, isDirty } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);
  const save = useApiMutation(
    (values) => onSave(convertToFields(values), convertToFields(defaultValues)),
    {
      form,
      successMessage: 'Item saved',
      onSuccess: (savedItem) => {
        cacheItem(savedItem);
        disableGuard();
        goBack(backHref);
      },
    },
  );

  // An existing item can be edited without answering "Check child".
  const isChildOptional = Boolean(item.id) && defaultValues.childIds.length === 0;
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');
  const footer = (
    <Column gap="sm">
      <FormError control={control} />
      {hasFieldErrors && (
        <Text color="error" align="center">
          Check the highlighted details.
        </Text>
      )}
      <Button label="Save" busyLabel="Saving…" busy={save.isPending} onPress={save.submitForm} />
    </Column>
  );

  return (
    <Screen header={<Header title={title} backHref={backHref} />} footer={footer}>
      <Excerpt text={item.sourceExcerpt} />
      <Card>
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="Museum trip"
          rules={createLengthRules(LIMITS.title, 'Enter a title')}
        />
        {children.length > 0 && (
          <Controller
            control={control}
            name="childIds"
            rules={{
              validate: (ids) => isChildOptional || ids.length > 0 || 'Choose at least one child',
            }}
            render={({ field, fieldState }) => (
              <Field label="Who it’s for" error={fieldState.error?.message}>
                <ChildChips childIds={field.value} onChange={field.onChange} />
              </Field>
            )}
          />
        )}
      </Card>
      <Card>
        <SectionHeading title="When" icon="event" />
        <ScheduleFields form={form} />
      </Card>
      <Card>
        <SectionHeading title="To do" icon="checklist" />
        <TextField
          control={control}
          name="costMinor"
          label="Cost per child"
          placeholder={`${getCurrencySymbol(item.currency)}0.00`}
          inputMode="decimal"
          rules={{ validate: validateMoney }}
        />
        <DateField control={control} name="deadline" label="Deadline" clearable />
        <RequestFields control={control} />
      </Card>
      <Card>
        <SectionHeading title="Details" icon="place" />
        <TextField
          control={control}
          name="location"
          label="Location"
          rules={createLengthRules(LIMITS.location)}
        />
        <TextField
          control={control}
          name="actionUrl"
          label="Link to pay or book"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          rules={createLengthRules(LIMITS.actionUrl)}
        />
        <Column gap="none">
          <CheckboxField control={control} name="isOutdoor" label="It’s outdoors" />
          <CheckboxField control={control} name="isClosure" label="School is closed" />
        </Column>
      </Card>
    </Screen>
  );
}
