import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants';
import { Card, PagedList, Text } from '../ui';
import { TaskRow } from './TaskRow';
import { buildTaskRows } from './taskRows';
import { TaskSheet } from './TaskSheet';

function getRowType(row) {
  return row.task ? 'task' : 'heading';
}

/**
 * Tasks under their due-date headings.
 *
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query
 * @param {import('../../hooks/useDisplayedTasks').DisplayedTask[]} props.tasks
 * @param {string} props.today
 * @param {import('react').ReactNode} props.emptyState
 */
export function TaskList({ query, tasks, today, emptyState }) {
  const [openTaskId, setOpenTaskId] = useState(null);
  const familyChildren = query.data?.children;
  const rows = useMemo(() => buildTaskRows(tasks, today), [tasks, today]);

  const renderRow = useCallback(
    ({ item: { heading, task } }) =>
      task ? (
        <Card style={styles.card}>
          <TaskRow
            task={task}
            familyChildren={familyChildren}
            today={today}
            onOpen={setOpenTaskId}
          />
        </Card>
      ) : (
        <Text role="heading" variant="overline" color="textSecondary" style={styles.heading}>
          {heading}
        </Text>
      ),
    [familyChildren, today],
  );

  return (
    <>
      <PagedList
        query={query}
        rows={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        emptyState={emptyState}
      />
      <TaskSheet
        task={tasks.find((task) => task.id === openTaskId)}
        familyChildren={familyChildren}
        today={today}
        onClose={() => setOpenTaskId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
