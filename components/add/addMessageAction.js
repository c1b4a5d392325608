import { router } from 'expo-router';

/** The action props of an EmptyState that leads to the Add tab. */
export const ADD_MESSAGE_ACTION = {
  actionLabel: 'Add a message',
  onAction: () => router.navigate('/add'),
};
