import { apiClient } from './client';
import { createConditionalQuery } from './conditionalGet';

/** @typedef {import('./schema').components['schemas']['ListedTask']} ListedTask */
/** @typedef {import('./schema').components['schemas']['TaskUpdate']} TaskUpdate */

export const tasksQuery = createConditionalQuery(['tasks'], '/tasks');

/**
 * @param {string} taskId
 * @param {TaskUpdate} changes
 * @returns {Promise<ListedTask>}
 */
export async function updateTask(taskId, changes) {
  const response = await apiClient.patch(`/tasks/${taskId}`, changes);
  return response.data;
}
