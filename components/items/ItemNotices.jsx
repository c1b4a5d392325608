import { Banner } from '../ui';
import { STATUS_LABELS } from './changeLabels';
import { useItemUpdate } from './useItemUpdate';

/**
 * Says why an item is off or hidden, with the action that reverses it.
 *
 * @param {{item: import('../../api/items').Item}} props
 */
export function ItemNotices({ item }) {
  const update = useItemUpdate(item.id);
  return (
    <>
      {item.visibility === 'dismissed' && (
        <Banner
          tone="neutral"
          icon="visibility-off"
          title="Not for us"
          message="This stays out of Today, Tasks and your briefs."
          actionLabel="Bring it back"
          onAction={() => update.mutate({ visibility: 'visible' })}
        />
      )}
      {item.status !== 'scheduled' && (
        <Banner
          tone="error"
          icon="event-busy"
          title={STATUS_LABELS[item.status]}
          message={
            item.status === 'postponed'
              ? 'There’s no new date yet. Its tasks return when there is.'
              : 'Its tasks are off your list.'
          }
          actionLabel="It’s back on"
          onAction={() => update.mutate({ status: 'scheduled' })}
        />
      )}
    </>
  );
}
