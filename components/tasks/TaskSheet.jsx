import { router } from 'expo-router';

import { formatRelativeDate } from '../../utils/dates';
import { Button, Card, Column, Icon, IconTile, Row, Sheet, Text } from '../ui';
import { dismissTask, setTaskDone } from './taskActions';
import { TaskDetails } from './TaskDetails';

/**
 * The actions on one task. Closed while `task` is undefined.
 *
 * @param {object} props
 * @param {import('../../hooks/useDisplayedTasks').DisplayedTask} [props.task]
 * @param {import('../../api/today').AgendaChild[]} props.familyChildren
 * @param {string} props.today
 * @param {() => void} props.onClose
 */
export function TaskSheet({ task, familyChildren, today, onClose }) {
  if (!task) return null;

  function openItem() {
    onClose();
    router.push(`/items/${task.itemId}`);
  }

  function toggleDone() {
    onClose();
    setTaskDone(task, !task.done);
  }

  function requestDismissal() {
    onClose();
    dismissTask(task);
  }

  return (
    <Sheet title={task.title} onClose={onClose}>
      <TaskDetails task={task} familyChildren={familyChildren} today={today} />
      <Card aria-label={`Open ${task.itemTitle}`} onPress={openItem}>
        <Row>
          <IconTile icon="event-note" />
          <Column flex gap="none">
            <Text variant="subheading">{task.itemTitle}</Text>
            <Text variant="caption" color="textSecondary">
              {task.itemDate ? formatRelativeDate(task.itemDate, today) : 'Details and message'}
            </Text>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </Card>
      <Column gap="xs">
        <Button
          variant={task.done ? 'tonal' : 'solid'}
          icon={task.done ? 'undo' : 'check'}
          label={task.done ? 'Mark as not done' : 'Mark as done'}
          onPress={toggleDone}
        />
        <Button variant="text" destructive label="Dismiss task" onPress={requestDismissal} />
      </Column>
    </Sheet>
  );
}
