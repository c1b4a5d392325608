import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TARGET_SIZE, radii, spacing } from '../../constants';
import { useTheme } from '../../hooks/useTheme';
import { ChangedChip } from '../items/ChangedChip';
import { formatCost } from '../items/itemLabels';
import { PricedTitle } from '../items/PricedTitle';
import { StatusBadge } from '../items/StatusBadge';
import { UncertaintyBadges } from '../items/UncertaintyBadges';
import { Column, Row, Text, Touchable } from '../ui';

const LABEL_COLUMN_WIDTH = 64;
/** Above this font scale the column would leave too little width, so labels precede the title. */
const MAX_LABEL_COLUMN_SCALE = 1.3;

/**
 * One item, which opens when pressed. `children` is the detail under its title.
 *
 * @param {object} props
 * @param {import('../../api/today').AgendaItem} props.item
 * @param {string} props.label The time or day.
 * @param {string | null} [props.secondaryLabel]
 * @param {string} [props.barColor]
 * @param {boolean} [props.changesHidden]
 */
export function ItemRow({ item, label, secondaryLabel, barColor, changesHidden, children }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const hasLabelColumn = fontScale <= MAX_LABEL_COLUMN_SCALE;
  const isScheduled = item.status === 'scheduled';
  const labels = (
    <>
      <Text variant="label" color={isScheduled ? 'text' : 'hint'}>
        {label}
      </Text>
      {Boolean(secondaryLabel) && (
        <Text variant="caption" color="hint">
          {secondaryLabel}
        </Text>
      )}
    </>
  );

  return (
    <Touchable onPress={() => router.push(`/items/${item.id}`)} style={styles.row}>
      {hasLabelColumn && (
        <View style={[styles.labelColumn, { width: LABEL_COLUMN_WIDTH * fontScale }]}>
          {labels}
        </View>
      )}
      <View style={[styles.bar, { backgroundColor: (isScheduled && barColor) || colors.border }]} />
      <Column flex gap="xs">
        {!hasLabelColumn && (
          <Row wrap gap="sm" align="baseline">
            {labels}
          </Row>
        )}
        <PricedTitle
          title={item.title}
          amount={formatCost(item.costMinor, item.currency)}
          struckThrough={!isScheduled}
        />
        {children}
        <StatusBadge status={item.status} />
        <UncertaintyBadges
          isChildUncertain={item.isChildUncertain}
          isDateUncertain={item.isDateUncertain}
        />
        {!changesHidden && <ChangedChip changes={item.changes} currency={item.currency} />}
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
});
