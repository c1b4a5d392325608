import { countDaysBetween, formatRelativeDate } from './dates';

/**
 * A task with its queued updates applied.
 *
 * @typedef {import('../api/tasks').ListedTask & {isQueued?: boolean}} DisplayedTask
 */

export const TASK_TYPES = {
  form: { label: 'Form', icon: 'edit-note', linkPrefix: 'Open' },
  payment: { label: 'Payment', icon: 'payments', linkPrefix: 'Pay at' },
  bring: { label: 'Bring', icon: 'backpack', linkPrefix: null },
};

const DAYS_PER_WEEK = 7;

/**
 * Returns `tasks` as they will be once the server has applied `updates`, which `user` made.
 *
 * @param {import('../api/tasks').ListedTask[]} tasks
 * @param {import('../stores/taskQueueStore').QueuedUpdate[]} updates
 * @param {{id: string, displayName: string}} user
 * @returns {DisplayedTask[]}
 */
export function applyQueuedUpdates(tasks, updates, user) {
  const changesByTaskId = new Map();
  for (const { taskId, changes } of updates) {
    changesByTaskId.set(taskId, { ...changesByTaskId.get(taskId), ...changes });
  }

  return tasks.flatMap((task) => {
    const { done, dismissed } = changesByTaskId.get(task.id) ?? {};
    if (dismissed) return [];
    if (done === undefined) return task;
    return {
      ...task,
      done,
      doneBy: done ? user.id : null,
      doneByName: done ? user.displayName : null,
      isQueued: true,
    };
  });
}

/** A bring task ends with its day. Only a list cached on an earlier day can still contain it. */
export function isTaskExpired({ type, dueDate }, today) {
  return type === 'bring' && dueDate !== null && dueDate < today;
}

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
  return overdueCount > 0 ? `${openCount} to do · ${overdueCount} overdue` : `${openCount} to do`;
}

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
