import { countDaysBetween, formatRelativeDate } from '../../utils/dates';
import { formatNumber, joinDetails } from '../../utils/text';

export const TASK_TYPES = {
  form: { label: 'Form', icon: 'edit-note', linkPrefix: 'Open' },
  payment: { label: 'Payment', icon: 'payments', linkPrefix: 'Pay at' },
  bring: { label: 'Bring', icon: 'backpack', linkPrefix: null },
};

export function isTaskOverdue({ done, dueDate }, today) {
  return !done && dueDate !== null && dueDate < today;
}

/** "Due tomorrow", "Was due Fri 12 Mar", "For today" (a bring task) or "No due date". */
export function formatDueDate({ type, dueDate }, today) {
  if (!dueDate) return 'No due date';
  const dayCount = countDaysBetween(today, dueDate);
  const relativeDate = formatRelativeDate(dueDate, today);
  const dateText = Math.abs(dayCount) <= 1 ? relativeDate.toLowerCase() : relativeDate;
  if (dayCount < 0) return `Was due ${dateText}`;
  return `${type === 'bring' ? 'For' : 'Due'} ${dateText}`;
}

/** `doneByName` is null when that parent has since deleted their account. */
export function formatDoneBy({ doneBy, doneByName }, userId) {
  if (doneBy === userId) return 'Ticked by you';
  return doneByName ? `Ticked by ${doneByName}` : 'Ticked';
}

/** "5 to do · 1 overdue" */
export function summarizeTasks(tasks, today) {
  if (tasks.length === 0) return 'Shared with your family';
  const openCount = tasks.filter((task) => !task.done).length;
  const overdueCount = tasks.filter((task) => isTaskOverdue(task, today)).length;
  if (openCount === 0) return 'All done';
  return joinDetails([
    `${formatNumber(openCount)} to do`,
    overdueCount > 0 && `${formatNumber(overdueCount)} overdue`,
  ]);
}
