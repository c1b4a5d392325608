import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../../constants';
import { useFamilyDate } from '../../hooks/useFamilyDate';
import { joinDetails } from '../../utils/text';
import { formatCost, formatItemDays, formatItemTime } from '../items/itemLabels';
import { PricedTitle } from '../items/PricedTitle';
import { Column, Icon, Text, Touchable } from '../ui';

/**
 * An item's title, date, time and cost. Opens the item when pressed.
 *
 * @param {{item: import('../../api/items').Item, prefix?: string}} props
 */
export function ItemHeading({ item, prefix }) {
  const days = formatItemDays(item, useFamilyDate());
  const details = joinDetails([prefix, days, formatItemTime(item)]);

  return (
    <Touchable onPress={() => router.push(`/items/${item.id}`)} style={styles.heading}>
      <Column flex gap="xxs">
        <PricedTitle
          title={item.title}
          amount={formatCost(item.costMinor, item.currency)}
          struckThrough={item.status !== 'scheduled'}
        />
        {Boolean(details) && <Text color="textSecondary">{details}</Text>}
      </Column>
      <Icon name="chevron-right" color="hint" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
});
