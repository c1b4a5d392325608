import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants';
import { selectConfirmedChildren } from '../../utils/children';
import { formatMoney } from '../../utils/money';
import { PricedTitle } from '../items/PricedTitle';
import { Checkbox, Column, Row, Text, Touchable } from '../ui';
import { setTaskDone } from './taskActions';
import { TaskDetails } from './TaskDetails';
import { TaskLink } from './TaskLink';

/** The formatted amount, unless there is none or the title already states it. */
function getSeparateAmount({ title, amountMinor, currency }) {
  if (amountMinor === null) return null;
  const amount = formatMoney(amountMinor, currency);
  return title.split(' ').includes(amount) ? null : amount;
}

/** Tells apart the tasks that share a title: one per child, and one per item. */
function getCheckboxLabel(task, familyChildren) {
  const names = selectConfirmedChildren(familyChildren, task).map(({ name }) => name);
  return [...new Set([task.title, task.itemTitle]), ...names].join(', ');
}

/**
 * @param {object} props
 * @param {import('../../hooks/useDisplayedTasks').DisplayedTask} props.task
 * @param {import('../../api/today').AgendaChild[]} props.familyChildren
 * @param {string} props.today
 * @param {(taskId: string) => void} props.onOpen Not called for a ticked task: a press un-ticks it.
 */
export const TaskRow = memo(function TaskRow({ task, familyChildren, today, onOpen }) {
  function handlePress() {
    if (task.done) setTaskDone(task, false);
    else onOpen(task.id);
  }

  return (
    <Row align="flex-start" gap="none" style={styles.row}>
      <Checkbox
        labelHidden
        label={getCheckboxLabel(task, familyChildren)}
        checked={task.done}
        onChange={(done) => setTaskDone(task, done)}
      />
      <Column flex gap="none">
        <Touchable onPress={handlePress} style={styles.body}>
          <Column gap="none">
            <PricedTitle
              title={task.title}
              amount={getSeparateAmount(task)}
              struckThrough={task.done}
            />
            {task.itemTitle !== task.title && (
              <Text color={task.done ? 'hint' : 'textSecondary'} numberOfLines={2}>
                {task.itemTitle}
              </Text>
            )}
          </Column>
          <TaskDetails task={task} familyChildren={familyChildren} today={today} />
        </Touchable>
        <TaskLink task={task} style={styles.link} />
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.xs, paddingRight: spacing.lg },
  body: { minHeight: MIN_TARGET_SIZE, gap: 6, paddingVertical: spacing.md },
  link: { marginTop: -spacing.md },
});
