import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Text } from '../../components/ui';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { renderComponent, setAppState } from '../support';

function PollingScreen() {
  return <Text testID="interval">{String(usePollingInterval())}</Text>;
}

function getInterval() {
  return screen.getByTestId('interval', { includeHiddenElements: true });
}

beforeEach(() => renderComponent(<PollingScreen />, { routes: { other: () => null } }));

test('a focused screen polls every 3 s', () => {
  expect(getInterval()).toHaveTextContent('3000');
});

test('polling stops in the background', async () => {
  await setAppState('background');

  expect(getInterval()).toHaveTextContent('false');
});

test('polling stops behind another screen', async () => {
  await act(() => router.push('/other'));

  expect(getInterval()).toHaveTextContent('false');
});
