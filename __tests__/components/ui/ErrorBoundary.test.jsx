import { screen } from '@testing-library/react-native';

import { Text } from '../../../components/ui';
import { pressButton, renderComponent } from '../../support';

test('a screen that throws can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getText = jest.fn(() => {
    throw new Error('render failed');
  });
  const FailingScreen = () => <Text>{getText()}</Text>;
  await renderComponent(<FailingScreen />);
  await screen.findByText('Something went wrong');

  getText.mockImplementation(() => 'Recovered');
  await pressButton('Try again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
