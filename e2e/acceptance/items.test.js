import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton } from '../../__tests__/support';
import { createOwner, MAYA, openApp, setUpServer } from './support';

const CHILDREN_AT_TWO_SCHOOLS = [
  { ...MAYA, school: 'Oakfield Primary' },
  { name: 'Iris', yearGroup: 'Year 8', school: 'Northgate High' },
];

const server = setUpServer();

async function pasteMessage(children, text) {
  await openApp(await createOwner(server, children), '/add');
  await fillField('Message text', text);
  await pressButton('Add message');
}

async function returnToTab(name) {
  await pressButton('Back');
  await openTab(name);
}

test('acceptance check 2: a pasted trip becomes an item with a form and a payment', async () => {
  await pasteMessage([MAYA], 'Year 4 trip to museum Fri 14 Mar, £8, consent form by 10 Mar');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /museum.*£8.*14 Mar/i })).toBeOnTheScreen();
  expect(await screen.findByRole('checkbox', { name: 'Maya' })).toBeChecked();

  await returnToTab('Tasks');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Form' }));
  expect(await screen.findByRole('checkbox', { name: /consent form.*Maya/i })).not.toBeChecked();
  await fireEvent.press(screen.getByRole('radio', { name: 'Payment' }));
  expect(await screen.findByRole('checkbox', { name: /£8.*Maya/ })).not.toBeChecked();
});

test('acceptance check 12: a message for either of two schools asks "Check child"', async () => {
  await pasteMessage(CHILDREN_AT_TWO_SCHOOLS, 'The book fair is today at 3.30pm in the hall.');

  expect(await screen.findByText('Needs review')).toBeOnTheScreen();
  expect(await screen.findByText('Check child')).toBeOnTheScreen();

  await returnToTab('Today');
  expect(await screen.findByRole('button', { name: /book fair.*Check child/i })).toBeOnTheScreen();
});

test.each([
  ['Check child', 'The book fair is on 9 March.', 'Iris'],
  ['Check date', 'The Year 4 concert is provisionally on 9 March.', 'Yes, that’s right'],
])('one press settles "%s" and the source becomes Done', async (question, text, answer) => {
  await pasteMessage(CHILDREN_AT_TWO_SCHOOLS, text);
  await screen.findByText(question);

  await pressButton(answer);

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(screen.queryByText(question)).toBeNull();
});
