import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants';
import { getLinkHost, openLink } from '../../utils/links';
import { Icon, Text, Touchable } from '../ui';
import { TASK_TYPES } from './taskLabels';

/**
 * The payment or booking link of an open task, if it has one.
 *
 * @param {{task: import('../../api/tasks').ListedTask}} props
 */
export function TaskLink({ task, style }) {
  const { linkPrefix } = TASK_TYPES[task.type];
  const host = task.actionUrl && getLinkHost(task.actionUrl);
  if (task.done || !host || !linkPrefix) return null;

  return (
    <Touchable role="link" onPress={() => openLink(task.actionUrl)} style={[styles.link, style]}>
      <Text variant="label" color="accent" numberOfLines={1} ellipsizeMode="middle">
        {linkPrefix} {host}
      </Text>
      <Icon name="open-in-new" size={16} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
