import { useChildren } from '../../hooks/useChildren';
import { useDisplayedTasks } from '../../hooks/useDisplayedTasks';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import { setTaskDone } from '../tasks/taskActions';
import { TaskRow } from '../tasks/TaskRow';
import { SettingsGroup } from '../ui';

/**
 * An item's tasks, which can be ticked here. Renders nothing if there are none.
 *
 * @param {{tasks: import('../../api/items').ItemDetail['tasks']}} props
 */
export function ItemTasks({ tasks }) {
  const { children } = useChildren();
  const today = useFamilyDate();
  const displayedTasks = useDisplayedTasks(tasks);
  if (displayedTasks.length === 0) return null;

  return (
    <SettingsGroup title="To do">
      {displayedTasks.map((task) => (
        <TaskRow
          key={task.id}
          // The screen already shows the item's title and link.
          task={{ ...task, itemTitle: task.title, actionUrl: null }}
          familyChildren={children}
          today={today}
          onOpen={() => setTaskDone(task, true)}
        />
      ))}
    </SettingsGroup>
  );
}
