import { selectChildren } from '../../utils/agenda';
import { formatDate, formatShortDate, formatTimeRange } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

/** @typedef {import('../../api/items').Item} Item */

export const WEEKDAY_LABELS = {
  mon: 'Mon',
  tue: 'Tue',
  wed: 'Wed',
  thu: 'Thu',
  fri: 'Fri',
  sat: 'Sat',
  sun: 'Sun',
};

/** "Maya", "Maya and Leo" or "Maya, Leo and Iris". */
export function formatList(words) {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');
}

export function formatWeekdays(weekdays) {
  return formatList(weekdays.map((weekday) => WEEKDAY_LABELS[weekday]));
}

export function formatCost(costMinor, currency) {
  return costMinor === 0 ? 'Free' : formatMoney(costMinor, currency);
}

/** "Fri 12 Mar", with the year if it is not that of `today`. */
export function formatDay(date, today) {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? undefined : 'ddd D MMM YYYY');
}

/**
 * "Fri 12 Mar", "Mon 14 Jun – Wed 16 Jun" or "Every Wed, 3 Mar – 24 Mar". Null if undated.
 *
 * @param {Item} item
 * @param {string} today
 */
export function formatItemDays({ date, endDate, weekdays }, today) {
  if (!date) return null;
  if (weekdays.length > 0) {
    const period = endDate
      ? `${formatShortDate(date)} – ${formatShortDate(endDate)}`
      : `from ${formatShortDate(date)}`;
    return `Every ${formatWeekdays(weekdays)}, ${period}`;
  }
  const isRange = endDate && endDate !== date;
  return isRange
    ? `${formatDay(date, today)} – ${formatDay(endDate, today)}`
    : formatDay(date, today);
}

/** @param {Item} item */
export function formatItemTime({ startTime, endTime }) {
  if (startTime) return formatTimeRange(startTime, endTime);
  return endTime ? `Until ${endTime}` : null;
}

/** Joins the parts of a summary line that have a value. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatChildNames(familyChildren, childIds) {
  return formatList(selectChildren(familyChildren, childIds).map(({ name }) => name));
}
