import { screen } from '@testing-library/react-native';

import { ChangedChip } from '../../../components/items/ChangedChip';
import { renderComponent } from '../../support';

test.each([
  ['date', '2027-03-14', '2027-03-21', '14 Mar → 21 Mar'],
  ['deadline', null, '2027-03-10', 'Deadline 10 Mar added'],
  ['startTime', '09:00', '14:30', '9am → 2:30pm'],
  ['costMinor', '850', '0', '£8.50 → Free'],
  ['weekdays', 'tue', 'tue,thu', 'Tue → Tue and Thu'],
  ['excludedDates', null, '2027-03-10', 'Not on 10 Mar'],
  ['status', 'cancelled', 'scheduled', 'Back on'],
])('describes a change of %s', async (field, oldValue, newValue, expected) => {
  await renderComponent(<ChangedChip changes={[{ field, oldValue, newValue }]} currency="GBP" />);

  expect(await screen.findByText(`Changed: ${expected}`)).toBeOnTheScreen();
});

test('each further change has a badge of its own', async () => {
  const changes = [
    { field: 'date', oldValue: '2027-03-14', newValue: '2027-03-21' },
    { field: 'costMinor', oldValue: '800', newValue: '900' },
  ];
  await renderComponent(<ChangedChip changes={changes} currency="GBP" />);

  expect(await screen.findByText('£8 → £9')).toBeOnTheScreen();
});
