import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.icon]
 * @param {import('../../constants/colors').Tone} [props.tone]
 * @param {string} [props.actionLabel] A link on the right.
 * @param {() => void} [props.onAction]
 */
export function SectionHeading({ title, icon, tone, actionLabel, onAction }) {
  return (
    <Row gap="sm">
      {icon && <IconTile icon={icon} tone={tone} size={28} />}
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="label" color="accent">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
