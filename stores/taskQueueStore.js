import { createQueueStore, enqueueUpdate } from './createQueueStore';

export const useTaskQueueStore = createQueueStore('gatepost.taskQueue');

/**
 * @param {import('../api/tasks').ListedTask} task
 * @param {import('../api/tasks').TaskUpdate} changes
 */
export function enqueueTaskUpdate(task, changes) {
  enqueueUpdate(useTaskQueueStore, { taskId: task.id, taskTitle: task.title, changes });
}
