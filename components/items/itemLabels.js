import { selectChildren } from '../../utils/children';
import {
  countDaysBetween,
  formatAbsoluteDate,
  formatShortDate,
  formatTime,
} from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatList } from '../../utils/text';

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

export function formatWeekdays(weekdays) {
  return formatList(weekdays.map((weekday) => WEEKDAY_LABELS[weekday]));
}

/** "£8" or "Free". Null if no cost is known. */
export function formatCost(costMinor, currency) {
  if (costMinor === null) return null;
  return costMinor === 0 ? 'Free' : formatMoney(costMinor, currency);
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
    ? `${formatAbsoluteDate(date, today)} – ${formatAbsoluteDate(endDate, today)}`
    : formatAbsoluteDate(date, today);
}

/** "9am", "9am–3:30pm" or "Until 3:30pm". Null if the item has no time. */
export function formatItemTime({ startTime, endTime }) {
  if (!endTime) return startTime && formatTime(startTime);
  if (!startTime) return `Until ${formatTime(endTime)}`;
  return `${formatTime(startTime)}–${formatTime(endTime)}`;
}

export function formatChildNames(familyChildren, childIds) {
  return formatList(selectChildren(familyChildren, childIds).map(({ name }) => name));
}

/** "Day 2 of 3" for an item that spans days, otherwise null. */
export function formatDayProgress(item, date) {
  if (!item.endDate || item.endDate === item.date || item.weekdays.length > 0) return null;
  const dayCount = countDaysBetween(item.date, item.endDate) + 1;
  return `Day ${countDaysBetween(item.date, date) + 1} of ${dayCount}`;
}
