import { ADD_MESSAGE_ACTION } from '../add/addMessageAction';
import { EmptyState } from '../ui';
import { ALL_TYPES } from './TaskFilters';
import { TASK_TYPES } from './taskLabels';

const TITLES = { form: 'No forms to return', payment: 'Nothing to pay', bring: 'Nothing to bring' };

/** @param {{taskType: string, onShowAll: () => void}} props */
export function TasksEmptyState({ taskType, onShowAll }) {
  if (taskType !== ALL_TYPES) {
    return (
      <EmptyState
        icon={TASK_TYPES[taskType].icon}
        title={TITLES[taskType]}
        actionLabel="Show all tasks"
        onAction={onShowAll}
      />
    );
  }
  return (
    <EmptyState
      icon="task-alt"
      title="No tasks"
      message="Forms, payments and things to bring appear here when a message asks for them."
      {...ADD_MESSAGE_ACTION}
    />
  );
}
