import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import { showToast } from '../../stores/toastStore';
import { formatAbsoluteDate } from '../../utils/dates';
import { ChangedChip } from '../items/ChangedChip';
import { ChildChips } from '../items/ChildChips';
import { Excerpt } from '../items/Excerpt';
import { StatusBadge } from '../items/StatusBadge';
import { useItemUpdate } from '../items/useItemUpdate';
import { TASK_TYPES } from '../tasks/taskLabels';
import { Button, Card, Column, Icon, Row, Separator, Text } from '../ui';
import { ItemHeading } from './ItemHeading';
import { hasQuestions, ItemQuestions } from './ItemQuestions';

const DISMISS_ACTION = { label: 'Not for us', fields: { visibility: 'dismissed' } };
const REINSTATE_ACTION = { label: 'It’s back on', fields: { status: 'scheduled' } };

function listDetails({ location, requests, deadline, notes }, today) {
  return [
    location && { key: 'location', icon: 'place', text: location },
    ...requests.map(({ id, type, title }) => ({
      key: id,
      icon: TASK_TYPES[type].icon,
      text: title,
    })),
    deadline && {
      key: 'deadline',
      icon: 'flag',
      text: `Deadline ${formatAbsoluteDate(deadline, today)}`,
    },
    ...notes.map((note) => ({ key: note, icon: 'info-outline', text: note })),
  ].filter(Boolean);
}

/** @param {{item: import('../../api/items').Item, sourceId: string}} props */
export function SourceItemCard({ item, sourceId }) {
  const update = useItemUpdate(item.id);
  const details = listDetails(item, useFamilyDate());
  const excerpt = item.sources.find(({ id }) => id === sourceId)?.sourceExcerpt;
  const isScheduled = item.status === 'scheduled';
  const action = isScheduled ? DISMISS_ACTION : REINSTATE_ACTION;

  function assignChildren(childIds) {
    if (childIds.length > 0) update.mutate({ childIds });
    else showToast('Choose another child first, or tap “Not for us”.', 'info');
  }

  return (
    <Card style={styles.card}>
      <ItemHeading item={item} />
      <StatusBadge status={item.status} />
      <ChangedChip changes={item.changes} currency={item.currency} />
      {isScheduled && details.length > 0 && (
        <Column gap="xs">
          {details.map(({ key, icon, text }) => (
            <Row key={key} gap="sm" align="flex-start">
              <Icon name={icon} size={20} />
              <Text style={styles.detail}>{text}</Text>
            </Row>
          ))}
        </Column>
      )}
      {hasQuestions(item) ? (
        <ItemQuestions item={item} excerpt={excerpt} />
      ) : (
        <Excerpt text={excerpt} />
      )}
      {!item.isChildUncertain && (
        <ChildChips
          childIds={item.childIds}
          disabled={update.isPending}
          onChange={assignChildren}
        />
      )}
      <Column gap="xs">
        <Separator />
        <Row wrap gap="none" style={styles.actions}>
          <Button
            small
            variant="text"
            label={action.label}
            onPress={() => update.mutate(action.fields)}
          />
          <Button
            small
            variant="text"
            icon="edit"
            label="Edit"
            onPress={() => router.push(`/items/edit/${item.id}`)}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  detail: { flex: 1 },
  actions: { justifyContent: 'space-between', marginHorizontal: -spacing.md },
});
