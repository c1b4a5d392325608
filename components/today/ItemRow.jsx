import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { formatMoney } from '../../utils/money';
import { Column, Row, Text, Touchable } from '../ui';
import { ItemFlags } from './ItemFlags';

const LABEL_COLUMN_WIDTH = 50;

/**
 * One item, which opens when pressed. `children` is the detail under its title.
 *
 * @param {object} props
 * @param {import('../../api/today').AgendaItem} props.item
 * @param {string} props.label The time or day, in the left column.
 * @param {string | null} [props.secondaryLabel]
 * @param {string} [props.barColor]
 * @param {boolean} [props.changesHidden]
 */
export function ItemRow({ item, label, secondaryLabel, barColor, changesHidden, children }) {
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const isScheduled = item.status === 'scheduled';
  const textColor = isScheduled ? 'text' : 'hint';

  return (
    <Touchable onPress={() => router.push(`/items/${item.id}`)} style={styles.row}>
      <Column gap="none" style={[styles.labelColumn, { width: LABEL_COLUMN_WIDTH * fontScale }]}>
        <Text variant="label" color={textColor}>
          {label}
        </Text>
        {Boolean(secondaryLabel) && (
          <Text variant="caption" color="hint">
            {secondaryLabel}
          </Text>
        )}
      </Column>
      <View style={[styles.bar, { backgroundColor: (isScheduled && barColor) || colors.border }]} />
      <Column flex gap="xs">
        <Row align="flex-start" gap="sm">
          <Text
            variant="subheading"
            color={textColor}
            style={[styles.title, !isScheduled && styles.cancelledTitle]}
          >
            {item.title}
          </Text>
          {item.costMinor > 0 && (
            <Text variant="subheading" color={textColor}>
              {formatMoney(item.costMinor, item.currency)}
            </Text>
          )}
        </Row>
        {children}
        <ItemFlags item={item} changesHidden={changesHidden} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labelColumn: { paddingTop: spacing.xxs },
  bar: { width: 3, marginRight: spacing.xs, borderRadius: radii.pill },
  title: { flex: 1 },
  cancelledTitle: { textDecorationLine: 'line-through' },
});
