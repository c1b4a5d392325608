import { router } from 'expo-router';
import { useState } from 'react';

import { summarizeTasks } from '../tasks/taskLabels';
import { TaskRow } from '../tasks/TaskRow';
import { TaskSheet } from '../tasks/TaskSheet';
import { CardHeading } from './CardHeading';
import { CardLink } from './CardLink';
import { RowCard } from './RowCard';

/** This card is not virtualized, so a longer list continues on the Tasks screen. */
const MAX_ROW_COUNT = 30;

/**
 * Renders nothing if there are no tasks.
 *
 * @param {object} props
 * @param {import('../../hooks/useDisplayedTasks').DisplayedTask[]} props.tasks
 * @param {import('../../api/today').AgendaChild[]} props.familyChildren
 * @param {string} props.today
 */
export function DueTasksCard({ tasks, familyChildren, today }) {
  const [openTaskId, setOpenTaskId] = useState(null);
  if (tasks.length === 0) return null;
  const hiddenCount = tasks.length - MAX_ROW_COUNT;
  const sharedProps = { familyChildren, today };

  return (
    <>
      <RowCard>
        <CardHeading title="Due soon" subtitle={summarizeTasks(tasks, today)} icon="task-alt" />
        {tasks.slice(0, MAX_ROW_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} onOpen={setOpenTaskId} {...sharedProps} />
        ))}
        <CardLink
          label={hiddenCount > 0 ? `${hiddenCount} more in Tasks` : 'All tasks'}
          icon="arrow-forward"
          onPress={() => router.navigate('/tasks')}
        />
      </RowCard>
      <TaskSheet
        task={tasks.find((task) => task.id === openTaskId)}
        onClose={() => setOpenTaskId(null)}
        {...sharedProps}
      />
    </>
  );
}
