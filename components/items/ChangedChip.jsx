import { Badge, Row } from '../ui';
import { summarizeChange } from './changeLabels';

/**
 * What messages have recently changed, each as an old → new badge. Renders nothing if there is no
 * change. A cancellation is left out, because the item's status badge states it.
 *
 * @param {{changes: import('../../api/items').ItemChange[], currency: string | null}} props
 */
export function ChangedChip({ changes, currency }) {
  const summaries = changes
    .filter(({ field, newValue }) => field !== 'status' || newValue === 'scheduled')
    .map((change) => summarizeChange(change, currency));
  if (summaries.length === 0) return null;
  const [firstSummary, ...otherSummaries] = summaries;

  return (
    <Row wrap gap="xs">
      <Badge tone="info" icon="update" label={`Changed: ${firstSummary}`} />
      {otherSummaries.map((summary) => (
        <Badge key={summary} tone="info" label={summary} />
      ))}
    </Row>
  );
}
