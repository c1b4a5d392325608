import { formatMoney, parseMoney } from '../../utils/money';

/**
 * The form's values for an item, or for the draft of a new one.
 *
 * @param {Partial<import('../../api/items').Item>} item
 */
export function createFormValues(item) {
  return {
    title: item.title ?? '',
    childIds: item.isChildUncertain ? [] : (item.childIds ?? []),
    date: item.date ?? null,
    endDate: item.endDate ?? null,
    weekdays: item.weekdays ?? [],
    excludedDates: item.excludedDates ?? [],
    startTime: item.startTime ?? null,
    endTime: item.endTime ?? null,
    costMinor: Number.isInteger(item.costMinor) ? formatMoney(item.costMinor) : '',
    deadline: item.deadline ?? null,
    requests: (item.requests ?? []).filter(({ type }) => type !== 'payment'),
    location: item.location ?? '',
    actionUrl: item.actionUrl ?? '',
    isOutdoor: item.isOutdoor ?? false,
    isClosure: item.isClosure ?? false,
  };
}

/** The request body for the form's `values`. With no child chosen, the server matches one. */
export function convertToFields({ childIds, ...values }) {
  return {
    ...values,
    ...(childIds.length > 0 && { childIds }),
    costMinor: parseMoney(values.costMinor),
    requests: values.requests.filter(({ title }) => title.trim()),
  };
}

/** Only edited fields are sent, so that a save keeps what changed meanwhile in the others. */
export function selectChangedFields(fields, initialFields) {
  const entries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[name]),
  );
  const changedFields = Object.fromEntries(entries);
  // Given only a date, the server would also shift the last day that the form showed.
  return 'date' in changedFields ? { ...changedFields, endDate: fields.endDate } : changedFields;
}
