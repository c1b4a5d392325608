import { useCollapsedRows } from '../../hooks/useCollapsedRows';
import { useTheme } from '../../hooks/useTheme';
import { formatDate, formatShortDate } from '../../utils/dates';
import { ChildTags } from '../items/ChildTags';
import { formatItemTime } from '../items/itemLabels';
import { CardHeading } from './CardHeading';
import { CardLink } from './CardLink';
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
  const { visibleRows, hiddenCount, expandRows } = useCollapsedRows(occurrences, collapsedRowCount);
  if (occurrences.length === 0) return null;

  return (
    <RowCard>
      <CardHeading {...headingProps} />
      {visibleRows.map(({ date, item }) => (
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
        <CardLink label={`Show ${hiddenCount} more`} icon="expand-more" onPress={expandRows} />
      )}
    </RowCard>
  );
}
