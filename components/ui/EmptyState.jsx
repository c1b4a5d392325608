import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

/**
 * Says why there is no content and what to do next, centred in the available space.
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {import('../../constants/colors').Tone} [props.tone]
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 */
export function EmptyState({ icon, title, message, tone = 'accent', actionLabel, onAction }) {
  const { text, fill } = useTheme().tones[tone];
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <View style={[styles.circle, { backgroundColor: fill }]}>
        <Icon name={icon} size={32} color={text} />
      </View>
      <Column gap="xs" style={styles.text}>
        <Text variant="subheading" weight="bold" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      {actionLabel && <Button variant="tonal" label={actionLabel} onPress={onAction} />}
    </Column>
  );
}

/** @param {{title?: string, message: string, onRetry: () => void}} props */
export function ErrorState({ title = 'Couldn’t load this', message, onRetry }) {
  return (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={title}
      message={message}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  circle: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { maxWidth: 300 },
});
