import {
  addDays,
  formatDeviceTimestamp,
  formatRelativeDate,
  getLocalDateTime,
} from '../../utils/dates';

test.each([
  ['2027-03-27', 'Yesterday'],
  ['2027-03-28', 'Today'],
  ['2027-03-29', 'Tomorrow'],
  ['2027-03-30', 'Tue 30 Mar'],
  ['2028-01-04', 'Tue 4 Jan 2028'],
])('on 2027-03-28, formatRelativeDate(%s) is %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-03-28')).toBe(expected);
});

test('addDays crosses the end of a month and of DST', () => {
  expect(addDays('2027-10-31', 1)).toBe('2027-11-01');
});

test.each([
  ['Europe/London', '2027-06-10T23:05:00Z', { date: '2027-06-11', time: '00:05' }],
  ['Europe/London', '2027-01-10T23:05:00Z', { date: '2027-01-10', time: '23:05' }],
  ['Pacific/Auckland', '2027-12-31T12:00:00Z', { date: '2028-01-01', time: '01:00' }],
])('getLocalDateTime(%s, %s)', (timeZone, instant, expected) => {
  expect(getLocalDateTime(timeZone, instant)).toEqual(expected);
});

test.each([
  ['2027-03-12T07:40', '07:40'],
  ['2027-03-11T19:02', '11 Mar, 19:02'],
])('on 12 March, formatDeviceTimestamp(%s) is %s', (timestamp, expected) => {
  expect(formatDeviceTimestamp(new Date(timestamp), new Date('2027-03-12T08:00'))).toBe(expected);
});
