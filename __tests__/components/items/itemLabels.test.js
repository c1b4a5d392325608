import { formatItemTime } from '../../../components/items/itemLabels';

test.each([
  [null, null, null],
  ['00:05', null, '12:05am'],
  ['09:00', '15:30', '9am–3:30pm'],
  [null, '12:00', 'Until 12pm'],
])('formatItemTime with startTime=%s and endTime=%s is %s', (startTime, endTime, expected) => {
  expect(formatItemTime({ startTime, endTime })).toBe(expected);
});
