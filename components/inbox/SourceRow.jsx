import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { formatCount, joinDetails } from '../../utils/text';
import { describeOrigin, SOURCE_KINDS, STATUS_BADGES } from '../sources/sourceLabels';
import { useReceivedLabel } from '../sources/useReceivedLabel';
import { Badge, Card, Column, IconTile, Row, Text } from '../ui';

function describeItemCount({ status, itemCount }) {
  if (itemCount > 0) return formatCount(itemCount, 'item');
  return status === 'done' ? 'No items' : null;
}

/** @param {{source: import('../../api/sources').SourceSummary}} props */
export function SourceRow({ source }) {
  const receivedLabel = useReceivedLabel(source);
  const kind = SOURCE_KINDS[source.kind];
  const badge = STATUS_BADGES[source.status];
  const details = source.error ?? joinDetails([describeItemCount(source), describeOrigin(source)]);

  return (
    <Card
      aria-label={[source.title, kind.label, badge.label, details, receivedLabel].join(', ')}
      onPress={() => router.push(`/sources/${source.id}`)}
    >
      <Row align="flex-start">
        <IconTile icon={kind.icon} />
        <Column flex gap="sm">
          <Column gap="none">
            <Text variant="subheading" numberOfLines={2}>
              {source.title}
            </Text>
            <Text color="textSecondary" numberOfLines={source.error ? 2 : 1}>
              {details}
            </Text>
          </Column>
          <Row wrap gap="xs" style={styles.status}>
            <Badge {...badge} />
            <Text variant="caption" color="hint">
              {receivedLabel}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'space-between' },
});
