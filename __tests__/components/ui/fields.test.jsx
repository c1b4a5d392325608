import { fireEvent, screen } from '@testing-library/react-native';
import { useForm, useWatch } from 'react-hook-form';

import { DateField, PasswordField, SelectField, Text, TimeField } from '../../../components/ui';
import { fillField, pickDateTime, pressButton, renderComponent } from '../../support';

function SingleFieldForm({ FieldComponent, defaultValue = null, ...fieldProps }) {
  const { control } = useForm({ defaultValues: { value: defaultValue } });
  const value = useWatch({ control, name: 'value' });
  return (
    <>
      <FieldComponent control={control} name="value" label="Value" {...fieldProps} />
      <Text testID="value">{String(value)}</Text>
    </>
  );
}

test.each([
  ['DateField', DateField, '2027-03-28'],
  ['TimeField', TimeField, '01:30'],
])('%s stores the picked value as a string', async (_name, FieldComponent, value) => {
  await renderComponent(<SingleFieldForm FieldComponent={FieldComponent} />);

  await pickDateTime('Value', value);

  expect(screen.getByTestId('value')).toHaveTextContent(value);
});

test('a cleared DateField stores null and shows its placeholder', async () => {
  await renderComponent(
    <SingleFieldForm FieldComponent={DateField} defaultValue="2027-03-12" clearable />,
  );

  await pressButton('Clear Value');

  expect(screen.getByTestId('value')).toHaveTextContent('null');
  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
});

test('SelectField finds an option regardless of case and spaces', async () => {
  const options = [
    { value: 'Europe/London', label: 'London' },
    { value: 'America/New_York', label: 'New York' },
  ];
  await renderComponent(
    <SingleFieldForm FieldComponent={SelectField} options={options} searchable />,
  );

  await pressButton('Value');
  await fillField('Search', ' new  YORK ');
  await fireEvent.press(screen.getByRole('radio'));

  expect(screen.getByTestId('value')).toHaveTextContent('America/New_York');
});

test('PasswordField reveals its text on request', async () => {
  await renderComponent(<SingleFieldForm FieldComponent={PasswordField} />);
  expect(screen.getByLabelText('Value')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Value')).toHaveProp('secureTextEntry', false);
});
