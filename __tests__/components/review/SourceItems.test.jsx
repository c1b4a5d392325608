import { fireEvent, screen } from '@testing-library/react-native';

import { SourceItems } from '../../../components/review/SourceItems';
import { pressButton, renderComponent } from '../../support';
import { createItem, createSourceReview, REVIEW_REASON } from '../../support/itemFactories';
import { IRIS, MAYA } from '../../support/sampleChildren';

/** Returns a function that lists the bodies sent to `route`. */
async function renderReview(review, route = 'PATCH /items/item-1') {
  const { server } = await renderComponent(
    <SourceItems source={{ id: 'source-1', status: 'needs_review' }} />,
    {
      handlers: {
        'GET /children': [MAYA, IRIS],
        'GET /sources/source-1/items': createSourceReview(review),
        [route]: createItem(),
      },
    },
  );
  return () => server.getRequests(route).map(({ body }) => body);
}

test.each([
  ['Iris', { isChildUncertain: true }, { childIds: [IRIS.id] }],
  ['Both', { isChildUncertain: true }, { childIds: [MAYA.id, IRIS.id] }],
  ['Maya', { visibility: 'other_year_group', childIds: [] }, { childIds: [MAYA.id] }],
  ['Not for us', {}, { visibility: 'dismissed' }],
])('one press on "%s" updates the item', async (label, overrides, expected) => {
  const listBodies = await renderReview({ items: [createItem(overrides)] });

  await pressButton(label);

  expect(listBodies()).toEqual([expected]);
});

test.each([
  ['adds a child', 'Iris', [{ childIds: [MAYA.id, IRIS.id] }]],
  ['keeps the last child', 'Maya', []],
])('the multi-select %s', async (_description, name, expected) => {
  const listBodies = await renderReview({ items: [createItem()] });

  await fireEvent.press(await screen.findByRole('checkbox', { name }));

  expect(listBodies()).toEqual(expected);
});

test('a reason quotes its sentence', async () => {
  await renderReview({ reviewReasons: [REVIEW_REASON] });

  expect(await screen.findByText('“The big dig is on 9 May.”')).toBeOnTheScreen();
});

test('a reason can be settled', async () => {
  const listBodies = await renderReview(
    { reviewReasons: [REVIEW_REASON] },
    'DELETE /sources/source-1/review-reasons/reason-1',
  );

  await pressButton('Nothing to add');

  expect(listBodies()).toHaveLength(1);
});

test('an ambiguous change is applied to the chosen item', async () => {
  const candidates = [createItem(), createItem({ id: 'item-2', title: 'Zoo trip' })];
  const change = { id: 'c1', sourceExcerpt: 'The trip is off.', candidates };
  const listBodies = await renderReview(
    { pendingChanges: [change] },
    'POST /pending-changes/c1/resolution',
  );

  await fireEvent.press(await screen.findByRole('checkbox', { name: /Zoo trip/ }));
  await pressButton('Apply change');

  expect(listBodies()).toEqual([{ itemIds: ['item-2'] }]);
});

test('the offered sender is remembered', async () => {
  const senderOffer = { senderAddress: 'coach@club.example', childIds: [IRIS.id] };
  const listBodies = await renderReview({ senderOffer }, 'POST /sender-mappings');

  await pressButton('Remember sender');

  expect(listBodies()).toEqual([{ sourceId: 'source-1', childIds: [IRIS.id] }]);
});

test('a dismissed item is restored', async () => {
  const listBodies = await renderReview(
    { items: [createItem({ visibility: 'dismissed' })] },
    'POST /items/item-1/restore',
  );

  await pressButton('Undo');

  expect(listBodies()).toHaveLength(1);
});

test('a source with only news says that there is nothing to do', async () => {
  await renderReview({ news: ['New lunch menu'] });

  expect(await screen.findByText('New lunch menu')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to do here')).toBeOnTheScreen();
});
