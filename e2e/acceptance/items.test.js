import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, findHeading, pressButton } from '../../__tests__/support';
import { createOwner, openApp, setUpServer } from './support';

const server = setUpServer(['--start-time', '2027-03-01T10:00:00+00:00']);

const MAYA = { name: 'Maya', yearGroup: 'Year 4', school: 'Oakfield Primary' };
const IRIS = { name: 'Iris', yearGroup: 'Year 8', school: 'Northgate High' };

async function pasteMessage(children, text) {
  await openApp(await createOwner(server, children), '/add');
  await fillField('Message text', text);
  await pressButton('Add message');
}

async function returnToTab(name) {
  await pressButton('Back');
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

test('acceptance check 2: a pasted trip becomes an item with a form and a payment', async () => {
  await pasteMessage([MAYA], 'Year 4 trip to museum Fri 14 Mar, £8, consent form by 10 Mar');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /museum.*14 Mar.*£8/i })).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: 'Maya' })).toBeChecked();

  await returnToTab(/Tasks/);
  await fireEvent.press(await screen.findByRole('radio', { name: /Form/ }));
  expect(await screen.findByRole('checkbox', { name: /consent form.*Maya/ })).not.toBeChecked();
  await fireEvent.press(screen.getByRole('radio', { name: /Payment/ }));
  expect(await screen.findByRole('checkbox', { name: /Pay £8.*Maya/ })).not.toBeChecked();
});

test('acceptance check 12: a message for either of two schools asks "Check child"', async () => {
  await pasteMessage([MAYA, IRIS], 'The book fair is today at 3.30pm in the hall.');

  expect(await screen.findByText('Needs review')).toBeOnTheScreen();
  expect(await screen.findByText('Check child')).toBeOnTheScreen();

  await returnToTab(/Today/);
  await pressButton(/book fair.*Check child/i);
  await findHeading(/book fair/i);
  await pressButton('Iris');
  await pressButton(/Pasted text/);
  expect(await screen.findByText('Done')).toBeOnTheScreen();
});
