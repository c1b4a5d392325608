import { StyleSheet } from 'react-native';

import { spacing } from '../../constants';
import { useAccount } from '../../hooks/useAccount';
import { useTaskQueueStore } from '../../stores/taskQueueStore';
import { selectConfirmedChildren } from '../../utils/children';
import { UncertaintyBadges } from '../items/UncertaintyBadges';
import { ChildTag, Icon, Row, Text } from '../ui';
import { formatDoneBy, formatDueDate, isTaskOverdue, TASK_TYPES } from './taskLabels';

function StatusLabel({ icon, label, color }) {
  return (
    <Row gap="xs" style={styles.status}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Row>
  );
}

/**
 * A task's children, and its due date or who ticked it.
 *
 * @param {object} props
 * @param {import('../../hooks/useDisplayedTasks').DisplayedTask} props.task
 * @param {import('../../api/today').AgendaChild[]} props.familyChildren
 * @param {string} props.today
 */
export function TaskDetails({ task, familyChildren, today }) {
  const { user } = useAccount();
  const isRetrying = useTaskQueueStore((state) => state.failureCount > 0);

  return (
    <Row wrap style={styles.details}>
      {selectConfirmedChildren(familyChildren, task).map((child) => (
        <ChildTag key={child.id} child={child} />
      ))}
      <UncertaintyBadges isChildUncertain={task.isChildUncertain} />
      {task.done ? (
        <StatusLabel icon="done" color="success" label={formatDoneBy(task, user?.id)} />
      ) : (
        <StatusLabel
          icon={TASK_TYPES[task.type].icon}
          color={isTaskOverdue(task, today) ? 'error' : 'textSecondary'}
          label={formatDueDate(task, today)}
        />
      )}
      {task.isQueued && isRetrying && (
        <StatusLabel icon="sync" color="hint" label="Waiting to sync" />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: spacing.xs },
  status: { maxWidth: '100%' },
});
