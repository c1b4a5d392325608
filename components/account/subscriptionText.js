import { formatShortDate } from '../../utils/dates';

export const STORE_NOTE =
  'Deleting your account does not cancel your store subscription. Cancel it in the store.';

/** @param {import('../../api/subscription').Subscription} subscription */
export function describeSubscription({ state, trialEndDate, renewalDate }) {
  const descriptions = {
    none: { tone: 'neutral', title: 'No subscription yet', detail: 'Everything is available.' },
    trial: {
      tone: 'info',
      title: trialEndDate ? `Free trial until ${formatShortDate(trialEndDate)}` : 'Free trial',
      detail: 'Everything is included, for the whole family.',
    },
    active: {
      tone: 'success',
      title: 'Subscribed',
      detail: renewalDate ? `Renews on ${formatShortDate(renewalDate)}.` : 'Covers the family.',
    },
    expired: {
      tone: 'warning',
      title: renewalDate ? 'Subscription ended' : 'Free trial ended',
      detail: 'New messages aren’t being read. Today, tasks and briefs carry on.',
    },
  };
  return descriptions[state];
}
