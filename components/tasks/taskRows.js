import { countDaysBetween, formatRelativeDate } from '../../utils/dates';
import { isTaskOverdue } from './taskLabels';

/** @typedef {import('../../hooks/useDisplayedTasks').DisplayedTask} DisplayedTask */

const DAYS_PER_WEEK = 7;

function getDueGroupTitle(dueDate, today) {
  if (!dueDate) return 'No due date';
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return 'Earlier';
  if (dayCount <= 1) return formatRelativeDate(dueDate, today);
  return dayCount <= DAYS_PER_WEEK ? 'Next 7 days' : 'Later';
}

/**
 * Flattens `tasks`, which are sorted by due date, into a heading row per group and its task rows.
 * A ticked task keeps its position, so that no row moves while the user is ticking.
 *
 * @param {DisplayedTask[]} tasks
 * @param {string} today
 * @returns {{id: string, heading?: string, task?: DisplayedTask}[]}
 */
export function buildTaskRows(tasks, today) {
  const hasOverdueTask = tasks.some((task) => isTaskOverdue(task, today));
  const rows = [];
  let previousDueDate;
  let previousTitle;
  for (const task of tasks) {
    const title =
      task.dueDate === previousDueDate ? previousTitle : getDueGroupTitle(task.dueDate, today);
    if (title !== previousTitle) {
      rows.push({ id: title, heading: title === 'Earlier' && hasOverdueTask ? 'Overdue' : title });
    }
    rows.push({ id: task.id, task });
    previousDueDate = task.dueDate;
    previousTitle = title;
  }
  return rows;
}
