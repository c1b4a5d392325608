import { formatShortDate, formatTime } from '../../utils/dates';
import { formatCost, formatWeekdays } from './itemLabels';

export const STATUS_LABELS = {
  scheduled: 'Back on',
  cancelled: 'Cancelled',
  postponed: 'Postponed',
};

const FIELDS = {
  title: { label: 'Title' },
  date: { label: 'Date', formatValue: formatShortDate },
  endDate: { label: 'Last day', formatValue: formatShortDate },
  weekdays: { label: 'Days', formatValue: (value) => formatWeekdays(value.split(',')) },
  startTime: { label: 'Starts', formatValue: formatTime },
  endTime: { label: 'Ends', formatValue: formatTime },
  location: { label: 'Location' },
  costMinor: {
    label: 'Cost',
    formatValue: (value, currency) => formatCost(Number(value), currency),
  },
  deadline: { label: 'Deadline', formatValue: formatShortDate },
};

/** The values of these fields are clear without their label. */
const SELF_EVIDENT_FIELDS = ['date', 'startTime', 'costMinor', 'location', 'weekdays'];

/**
 * Returns for example `{label: 'Date', text: '14 Mar → 21 Mar'}`.
 *
 * @param {import('../../api/items').ItemChange} change
 * @param {string | null} currency
 * @returns {{label: string | null, text: string}}
 */
export function describeChange({ field, oldValue, newValue }, currency) {
  if (field === 'status') return { label: null, text: STATUS_LABELS[newValue] };
  if (field === 'excludedDates') {
    const text = newValue
      ? `Not on ${formatShortDate(newValue)}`
      : `Back on for ${formatShortDate(oldValue)}`;
    return { label: null, text };
  }
  const { label = null, formatValue = String } = FIELDS[field] ?? {};
  const newText = newValue === null ? 'none' : formatValue(newValue, currency);
  const text =
    oldValue === null ? `${newText} added` : `${formatValue(oldValue, currency)} → ${newText}`;
  return { label, text };
}

/** The text of one change within the Changed chip. */
export function summarizeChange(change, currency) {
  const { label, text } = describeChange(change, currency);
  return label && !SELF_EVIDENT_FIELDS.includes(change.field) ? `${label} ${text}` : text;
}
