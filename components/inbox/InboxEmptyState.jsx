import { ADD_MESSAGE_ACTION } from '../add/addMessageAction';
import { EmptyState } from '../ui';

/** @param {{isFiltered: boolean, onShowAll: () => void}} props */
export function InboxEmptyState({ isFiltered, onShowAll }) {
  if (isFiltered) {
    return (
      <EmptyState
        icon="done-all"
        tone="success"
        title="Nothing to check"
        actionLabel="Show all messages"
        onAction={onShowAll}
      />
    );
  }
  return (
    <EmptyState
      icon="inbox"
      title="No messages yet"
      message="Emails you forward, and anything you paste or photograph, will appear here."
      {...ADD_MESSAGE_ACTION}
    />
  );
}
