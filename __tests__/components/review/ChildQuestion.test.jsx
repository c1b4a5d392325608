import { fireEvent, screen } from '@testing-library/react-native';

import { ChildQuestion } from '../../../components/review/ChildQuestion';
import { pressButton, renderComponent } from '../../support';
import { createItemHandlers } from '../../support/itemFactories';
import { IRIS, LEO, MAYA } from '../../support/sampleChildren';

/** Returns a function that gives the ids of the assigned children. */
async function renderWithThreeChildren() {
  const { server } = await renderComponent(<ChildQuestion itemId="item-1" question="Who?" />, {
    handlers: { ...createItemHandlers(), 'GET /children': [MAYA, LEO, IRIS] },
  });
  return () => server.getRequests('PATCH /items/item-1')[0].body.childIds;
}

test('one press assigns every child', async () => {
  const getAssignedIds = await renderWithThreeChildren();

  await pressButton('Everyone');

  expect(getAssignedIds()).toEqual([MAYA.id, LEO.id, IRIS.id]);
});

test('some of the children can be assigned', async () => {
  const getAssignedIds = await renderWithThreeChildren();

  await pressButton('Some of them');
  for (const name of ['Maya', 'Iris'])
    await fireEvent.press(screen.getByRole('checkbox', { name }));
  await pressButton('Confirm');

  expect(getAssignedIds()).toEqual([MAYA.id, IRIS.id]);
});
