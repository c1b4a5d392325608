import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/**
 * @typedef {object} QueuedUpdate
 * @property {string} taskId
 * @property {string} taskTitle Names the task if the server rejects the update.
 * @property {import('../api/tasks').TaskUpdate} changes
 */

const INITIAL_STATE = {
  /** @type {QueuedUpdate[]} Oldest first. */
  updates: [],
  /** Consecutive failed attempts to send the oldest update. */
  failureCount: 0,
};

/** Task updates that the server has not yet confirmed. api/taskSync.js restores and sends them. */
export const useTaskQueueStore = create(
  persist(() => INITIAL_STATE, {
    name: 'gatepost.taskQueue',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ updates }) => ({ updates }),
    merge: (storedState) => ({ ...INITIAL_STATE, ...storedState }),
    skipHydration: true,
  }),
);

/**
 * @param {import('../api/tasks').ListedTask} task
 * @param {import('../api/tasks').TaskUpdate} changes
 */
export function enqueueTaskUpdate(task, changes) {
  useTaskQueueStore.setState(({ updates }) => ({
    updates: [...updates, { taskId: task.id, taskTitle: task.title, changes }],
  }));
}

/** @param {QueuedUpdate} update */
export function dequeueTaskUpdate(update) {
  useTaskQueueStore.setState(({ updates }) => ({
    updates: updates.filter((other) => other !== update),
    failureCount: 0,
  }));
}

export function clearTaskQueue() {
  return useTaskQueueStore.setState(INITIAL_STATE);
}
