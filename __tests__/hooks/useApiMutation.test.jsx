import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { apiClient } from '../../api/client';
import { Button, FormError, Text, TextField } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useChildren } from '../../hooks/useChildren';
import {
  createChild,
  createErrorResponse,
  failWithTimeout,
  fillField,
  pressButton,
  renderComponent,
  setNetworkConnected,
} from '../support';

function ChildForm() {
  const { children } = useChildren();
  const form = useForm({ defaultValues: { name: '' } });
  const mutation = useApiMutation((values) => apiClient.post('/children', values), {
    form,
    successMessage: 'Saved',
  });
  return (
    <>
      <Text>Children: {children.length}</Text>
      <TextField control={form.control} name="name" label="Name" />
      <FormError control={form.control} />
      <Button
        label="Save"
        busyLabel="Saving…"
        busy={mutation.isPending}
        onPress={mutation.submitForm}
      />
    </>
  );
}

async function renderFilledForm(handler) {
  const app = await renderComponent(<ChildForm />, { handlers: { 'POST /children': handler } });
  await fillField('Name', 'Maya');
  return app;
}

test('success refreshes mounted queries', async () => {
  const { server } = await renderFilledForm(createChild());
  server.setHandlers({ 'GET /children': [createChild()] });

  await pressButton('Save');

  expect(await screen.findByText('Children: 1')).toBeOnTheScreen();
});

test('a second press during a submission sends nothing', async () => {
  const { server } = await renderFilledForm(new Promise(() => {}));

  await pressButton(/Sav/);
  await pressButton(/Sav/);

  expect(await screen.findByRole('button', { name: 'Saving…' })).toBeDisabled();
  expect(server.getRequests('POST /children')).toHaveLength(1);
});

test('a field error appears on its field', async () => {
  await renderFilledForm(createErrorResponse(422, 'invalid', 'Invalid', { name: 'Too long' }));

  await pressButton('Save');

  expect(await screen.findByText('Too long')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'Too long');
});

test('an error for a field that the form lacks is still shown', async () => {
  await renderFilledForm(
    createErrorResponse(422, 'invalid', 'Invalid', { colour: 'Pick a colour' }),
  );

  await pressButton('Save');

  expect(await screen.findByText('Pick a colour')).toBeOnTheScreen();
});

test('the same input can be resubmitted after a timeout', async () => {
  const { server } = await renderFilledForm(failWithTimeout);
  await pressButton('Save');
  await screen.findByText(/Try again/);

  server.setHandlers({ 'POST /children': createChild() });
  await pressButton('Save');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(server.getRequests('POST /children')[1].body).toEqual({ name: 'Maya' });
  expect(screen.queryByText(/Try again/)).toBeNull();
});

test('an offline submission fails without a request', async () => {
  const { server } = await renderFilledForm(createChild());
  await setNetworkConnected(false);

  await pressButton('Save');

  expect(await screen.findByText(/Can’t reach Gatepost/)).toBeOnTheScreen();
  expect(server.getRequests('POST /children')).toEqual([]);
});
