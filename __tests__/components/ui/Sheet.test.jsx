import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { Sheet, Text } from '../../../components/ui';
import { pressButton, renderComponent } from '../../support';

test('Android back closes the sheet instead of the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await renderComponent(<Sheet title="Add child" onClose={onClose} />);

  const [, handleBackPress] = addEventListener.mock.lastCall;
  const isHandled = await act(handleBackPress);

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('with unsaved changes, %s calls onClose %i times', async (answer, expectedCallCount) => {
  const onClose = jest.fn();
  await renderComponent(<Sheet hasUnsavedChanges title="Add child" onClose={onClose} />);

  await pressButton('Close');
  await pressButton(answer);

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});

test('a screen reader reaches only the topmost sheet', async () => {
  await renderComponent(
    <>
      <Text role="heading">Children</Text>
      <Sheet title="Add child">
        <Sheet title="Year group" />
      </Sheet>
    </>,
  );

  expect(await screen.findByRole('heading')).toHaveTextContent('Year group');
});
