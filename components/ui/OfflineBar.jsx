import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../utils/colors';
import { formatDeviceTimestamp } from '../../utils/dates';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/**
 * Shown while offline.
 *
 * @param {{updatedAt?: number}} props When the screen's data was fetched, in epoch milliseconds.
 */
export function OfflineBar({ updatedAt }) {
  const { text, fill } = useTheme().tones.offline;
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <Row
      gap="sm"
      aria-live="polite"
      style={[styles.bar, { backgroundColor: fill, borderColor: applyOpacity(text, 0.25) }]}
    >
      <Icon name="cloud-off" size={18} color={text} />
      <Text variant="caption" color={text}>
        {updatedAt ? `Offline – last updated ${formatDeviceTimestamp(updatedAt)}` : 'Offline'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.md,
  },
});
