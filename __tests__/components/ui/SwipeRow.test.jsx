import { fireEvent, screen } from '@testing-library/react-native';

import { SwipeRow, Text } from '../../../components/ui';
import { renderComponent } from '../../support';

test('a screen reader can delete without swiping', async () => {
  const onDelete = jest.fn();
  await renderComponent(
    <SwipeRow deleteLabel="Delete Maya" onDelete={onDelete}>
      <Text>Maya</Text>
    </SwipeRow>,
  );

  await fireEvent(screen.getByText('Maya'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(onDelete).toHaveBeenCalledTimes(1);
});
