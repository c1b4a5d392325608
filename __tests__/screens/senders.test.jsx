import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support';
import { IRIS, MAYA } from '../support/sampleChildren';

function renderSenders() {
  const mappings = [{ id: 'mapping-1', senderAddress: 'coach@club.example', childIds: [IRIS.id] }];
  return renderApp('/items/senders', {
    handlers: {
      'GET /children': [MAYA, IRIS],
      'GET /sender-mappings': () => mappings,
      'DELETE /sender-mappings/mapping-1': () => mappings.pop(),
    },
  });
}

test('a sender is listed with its children', async () => {
  await renderSenders();

  expect(await screen.findByText('Goes to Iris')).toBeOnTheScreen();
});

test('a sender can be forgotten', async () => {
  await renderSenders();

  await pressButton('Forget coach@club.example');

  expect(await screen.findByText('No senders yet')).toBeOnTheScreen();
});
