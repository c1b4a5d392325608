import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../utils/colors';
import { Icon, TONE_ICONS } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PADDING = 14;

/**
 * An inline notice.
 *
 * @param {object} props Other props go to View.
 * @param {import('../../constants/colors').Tone} [props.tone]
 * @param {string} [props.icon] Defaults to the tone's icon.
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 * @param {() => void} [props.onClose] Shows a close button.
 * @param {string} [props.closeLabel] The close button's screen-reader label.
 */
export function Banner({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  onClose,
  closeLabel = 'Dismiss',
  style,
  ...viewProps
}) {
  const { colors, tones, isDark } = useTheme();
  const { text, fill } = tones[tone];
  const surface = {
    backgroundColor: isDark ? applyOpacity(fill, 0.4) : fill,
    borderColor: applyOpacity(colors[tone], 0.18),
  };

  return (
    <Row align="flex-start" style={[styles.banner, surface, style]} {...viewProps}>
      <Icon name={icon} size={20} color={tone} />
      <Column flex gap="xxs">
        {Boolean(title) && (
          <Text weight="bold" color={text}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text color={text}>{message}</Text>}
        {actionLabel && (
          <Touchable onPress={onAction} style={styles.action}>
            <Text weight="bold" color={text}>
              {actionLabel}
            </Text>
            <Icon name="arrow-forward" size={16} color={text} />
          </Touchable>
        )}
      </Column>
      {onClose && (
        <IconButton
          icon="close"
          label={closeLabel}
          color={text}
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: PADDING, borderWidth: 1, borderRadius: radii.lg },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: PADDING,
    marginTop: -spacing.sm,
    marginBottom: -PADDING,
  },
  closeButton: { margin: -PADDING, marginLeft: -spacing.sm },
});
