import { router } from 'expo-router';

import { ADD_MESSAGE_ACTION } from '../add/addMessageAction';
import { EmptyState } from '../ui';

const STEPS = {
  addChild: {
    icon: 'face',
    title: 'Start with your children',
    message: 'Their year groups tell Gatepost who each message is for.',
    actionLabel: 'Add a child',
    onAction: () => router.push('/children'),
  },
  addFirstMessage: {
    icon: 'forward-to-inbox',
    title: 'Add your first school message',
    message: 'Paste a chat, photograph a letter or pick a PDF. Gatepost finds the dates and costs.',
    ...ADD_MESSAGE_ACTION,
  },
  addMessage: {
    icon: 'wb-sunny',
    tone: 'success',
    title: 'A clear week ahead',
    message: 'When school sends something new, forward it or add it here.',
    ...ADD_MESSAGE_ACTION,
  },
};

/**
 * Says what to do next when Today has nothing to list.
 *
 * @param {{hasChildren: boolean, hasSources: boolean}} props
 */
export function NextStep({ hasChildren, hasSources }) {
  if (!hasChildren) return <EmptyState {...STEPS.addChild} />;
  return <EmptyState {...(hasSources ? STEPS.addMessage : STEPS.addFirstMessage)} />;
}
