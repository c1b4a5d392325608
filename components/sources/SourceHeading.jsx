import { Badge, Column, Row, Text } from '../ui';
import { describeOrigin, STATUS_BADGES } from './sourceLabels';
import { useReceivedLabel } from './useReceivedLabel';

/** @param {{source: import('../../api/sources').Source}} props */
export function SourceHeading({ source }) {
  const receivedLabel = useReceivedLabel(source);
  return (
    <Column gap="sm">
      <Row wrap gap="sm" aria-live="polite">
        <Badge {...STATUS_BADGES[source.status]} />
        <Text variant="caption" color="textSecondary">
          {receivedLabel}
        </Text>
      </Row>
      {Boolean(source.subject) && (
        <Text role="heading" variant="heading" numberOfLines={6}>
          {source.subject}
        </Text>
      )}
      <Column gap="none">
        <Text weight="medium" color="textSecondary" numberOfLines={2}>
          {describeOrigin(source)}
        </Text>
        {Boolean(source.fromName && source.fromAddress) && (
          <Text selectable variant="caption" color="hint">
            {source.fromAddress}
          </Text>
        )}
      </Column>
    </Column>
  );
}
