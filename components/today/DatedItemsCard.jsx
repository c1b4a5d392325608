import { useState } from 'react';

import { useTheme } from '../../hooks/useTheme';
import { formatDate, formatShortDate } from '../../utils/dates';
import { formatItemTime } from '../items/itemLabels';
import { CardHeading } from './CardHeading';
import { CardLink } from './CardLink';
import { ChildTags } from './ChildTags';
import { ItemRow } from './ItemRow';
import { RowCard } from './RowCard';

function formatTiming(item) {
  return !item.date && item.deadline ? 'Deadline' : formatItemTime(item);
}

/**
 * A card of items on other days. Renders nothing if there are none.
 *
 * @param {object} props Other props go to CardHeading.
 * @param {{date: string | null, item: import('../../api/today').AgendaItem}[]} props.occurrences
 * @param {import('../../api/today').AgendaChild[]} props.familyChildren
 * @param {number} [props.collapsedRowCount] Further rows are behind "Show more".
 * @param {boolean} [props.changesHidden]
 */
export function DatedItemsCard({
  occurrences,
  familyChildren,
  collapsedRowCount = Infinity,
  changesHidden,
  ...headingProps
}) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  if (occurrences.length === 0) return null;
  const visibleOccurrences = isExpanded ? occurrences : occurrences.slice(0, collapsedRowCount);
  const hiddenCount = occurrences.length - visibleOccurrences.length;

  return (
    <RowCard>
      <CardHeading {...headingProps} />
      {visibleOccurrences.map(({ date, item }) => (
        <ItemRow
          key={item.id}
          item={item}
          label={date ? formatDate(date, 'ddd') : 'No date'}
          secondaryLabel={date && formatShortDate(date)}
          barColor={item.isClosure ? colors.error : undefined}
          changesHidden={changesHidden}
        >
          <ChildTags item={item} familyChildren={familyChildren} caption={formatTiming(item)} />
        </ItemRow>
      ))}
      {hiddenCount > 0 && (
        <CardLink
          label={`Show ${hiddenCount} more`}
          icon="expand-more"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowCard>
  );
}
