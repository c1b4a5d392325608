import { useMemo, useState } from 'react';

import { tasksQuery } from '../../api/tasks';
import { ALL_TYPES, TaskFilters } from '../../components/tasks/TaskFilters';
import { summarizeTasks } from '../../components/tasks/taskLabels';
import { TaskList } from '../../components/tasks/TaskList';
import { TasksEmptyState } from '../../components/tasks/TasksEmptyState';
import { Header, Screen } from '../../components/ui';
import { useDayQuery } from '../../hooks/useDayQuery';

export default function TasksScreen() {
  const { query, today, tasks } = useDayQuery(tasksQuery);
  const [taskType, setTaskType] = useState(ALL_TYPES);
  const filteredTasks = useMemo(
    () => tasks.filter((task) => taskType === ALL_TYPES || task.type === taskType),
    [tasks, taskType],
  );

  return (
    <Screen
      query={query}
      scrollable={false}
      header={<Header title="Tasks" subtitle={summarizeTasks(tasks, today)} />}
    >
      <TaskFilters value={taskType} onChange={setTaskType} />
      {/* The key returns the list to its first row when the filter changes. */}
      <TaskList
        key={taskType}
        query={query}
        tasks={filteredTasks}
        today={today}
        emptyState={
          <TasksEmptyState taskType={taskType} onShowAll={() => setTaskType(ALL_TYPES)} />
        }
      />
    </Screen>
  );
}
