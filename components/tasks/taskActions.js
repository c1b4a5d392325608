import * as Haptics from 'expo-haptics';

import { confirmAction } from '../../stores/confirmationStore';
import { enqueueTaskUpdate } from '../../stores/taskQueueStore';

/** @typedef {import('../../api/tasks').ListedTask} ListedTask */

/**
 * @param {ListedTask} task
 * @param {boolean} done
 */
export function setTaskDone(task, done) {
  if (done) Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  else Haptics.selectionAsync();
  enqueueTaskUpdate(task, { done });
}

/** @param {ListedTask} task */
export async function dismissTask(task) {
  const isConfirmed = await confirmAction({
    icon: 'remove-done',
    title: 'Dismiss this task?',
    message: `“${task.title}” will leave the list and the briefs for the whole family.`,
    confirmLabel: 'Dismiss',
    destructive: true,
  });
  if (isConfirmed) enqueueTaskUpdate(task, { dismissed: true });
}
