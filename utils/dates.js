// The server sends dates ("YYYY-MM-DD") and times ("HH:MM") already in the family's zone. They are
// parsed as UTC so that the device's zone and its DST changes cannot move them.
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const NUMERIC_FORMAT_OPTIONS = {
  hour12: false,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
};

/** Constructing a formatter is slow on Hermes, and list rows read the date on every render. */
const formatterByTimeZone = {};

/** "Fri 12 Mar", or `date` in another dayjs `format`. */
export function formatDate(date, format = 'ddd D MMM') {
  return dayjs.utc(date).format(format);
}

/** "Friday 12 March" */
export function formatLongDate(date) {
  return formatDate(date, 'dddd D MMMM');
}

/** "12 Mar", with a non-breaking space. */
export function formatShortDate(date) {
  return formatDate(date, 'D\u00a0MMM');
}

/** "Fri 12 Mar", with the year if it is not that of `today`. */
export function formatAbsoluteDate(date, today) {
  const isSameYear = dayjs.utc(date).year() === dayjs.utc(today).year();
  return isSameYear ? formatDate(date) : formatDate(date, 'ddd D MMM YYYY');
}

/** "Yesterday", "Today", "Tomorrow" or the absolute date. */
export function formatRelativeDate(date, today) {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatAbsoluteDate(date, today);
}

/** "9am" or "3:30pm", as the server's briefs write the time of an item. */
export function formatTime(time) {
  return dayjs.utc(`2000-01-01T${time}`).format(time.endsWith(':00') ? 'ha' : 'h:mma');
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Calendar days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return dayjs.utc(endDate).startOf('day').diff(dayjs.utc(startDate).startOf('day'), 'day');
}

export function getDeviceTimeZone() {
  return dayjs.tz.guess();
}

/** Uses the device's zone if its time zone data is older than the server's and lacks `timeZone`. */
function createZoneFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', { ...NUMERIC_FORMAT_OPTIONS, timeZone });
  } catch {
    return new Intl.DateTimeFormat('en-US', NUMERIC_FORMAT_OPTIONS);
  }
}

/**
 * The date and time of `instant` in the IANA zone `timeZone`. Reads the digits of Intl's output,
 * because dayjs's `.tz()` and `formatToParts` are unreliable on Hermes.
 *
 * @param {string} timeZone
 * @param {string | number | Date} [instant] Defaults to now.
 * @returns {{date: string, time: string}}
 */
export function getLocalDateTime(timeZone, instant = Date.now()) {
  formatterByTimeZone[timeZone] ??= createZoneFormatter(timeZone);
  const [month, day, year, hour, minute] = formatterByTimeZone[timeZone]
    .format(new Date(instant))
    .match(/\d+/g);
  // With hour12: false, some engines format the hour after midnight as 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/** `timestamp` on the device's clock: "07:40" if it is today, otherwise "11 Mar, 07:40". */
export function formatDeviceTimestamp(timestamp, now = Date.now()) {
  const instant = dayjs(timestamp);
  return instant.format(instant.isSame(now, 'day') ? TIME_FORMAT : `D MMM, ${TIME_FORMAT}`);
}
