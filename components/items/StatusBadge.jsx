import { Badge } from '../ui';
import { STATUS_LABELS } from './changeLabels';

/** "Cancelled" or "Postponed". Renders nothing for a scheduled item. */
export function StatusBadge({ status }) {
  if (status === 'scheduled') return null;
  return <Badge tone="error" icon="event-busy" label={STATUS_LABELS[status]} />;
}
