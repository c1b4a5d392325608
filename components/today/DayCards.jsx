import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../utils/colors';
import { formatTime } from '../../utils/dates';
import { formatList, joinDetails } from '../../utils/text';
import { ChildTags } from '../items/ChildTags';
import { formatDayProgress } from '../items/itemLabels';
import { Text } from '../ui';
import { CardHeading } from './CardHeading';
import { groupItemsByChild } from './itemGroups';
import { ItemRow } from './ItemRow';
import { RowCard } from './RowCard';

/** @param {import('./itemGroups').ItemGroup} group */
function getHeadingProps({ kind, children }) {
  if (kind === 'unassigned') {
    return { title: 'Which child?', icon: 'help-outline', tone: 'warning' };
  }
  if (kind === 'everyone') {
    return {
      title: 'Everyone',
      subtitle: formatList(children.map(({ name }) => name)),
      icon: 'groups',
    };
  }
  const [child] = children;
  return { title: child.name, subtitle: joinDetails([child.yearGroup, child.school]), child };
}

function isActiveClosure(item) {
  return item.isClosure && item.status === 'scheduled';
}

function getTimeLabels({ startTime, endTime }) {
  const endLabel = endTime && formatTime(endTime);
  if (!startTime) return { label: endLabel ? 'Until' : 'All day', secondaryLabel: endLabel };
  return { label: formatTime(startTime), secondaryLabel: endLabel && `to ${endLabel}` };
}

function TimedItemRow({ item, date, barColor, children }) {
  const details = joinDetails([item.location, formatDayProgress(item, date)]);
  return (
    <ItemRow item={item} {...getTimeLabels(item)} barColor={barColor}>
      {details !== '' && <Text color="textSecondary">{details}</Text>}
      {children}
    </ItemRow>
  );
}

/**
 * The items of `date`: closures first, then one card per child.
 *
 * @param {object} props
 * @param {import('../../api/today').AgendaItem[]} props.items
 * @param {import('../../api/today').AgendaChild[]} props.familyChildren
 * @param {string} props.date
 */
export function DayCards({ items, familyChildren, date }) {
  const { colors, childColours } = useTheme();
  const closures = items.filter(isActiveClosure);
  const groups = groupItemsByChild(
    items.filter((item) => !isActiveClosure(item)),
    familyChildren,
  );

  function getBarColor({ kind, children }) {
    if (kind === 'child') return childColours[children[0].colour].fill;
    return kind === 'everyone' ? colors.accent : colors.warning;
  }

  return (
    <>
      {closures.length > 0 && (
        <RowCard style={{ borderColor: applyOpacity(colors.error, 0.5) }}>
          <CardHeading title="Closed today" icon="event-busy" tone="error" />
          {closures.map((item) => (
            <TimedItemRow key={item.id} item={item} date={date} barColor={colors.error}>
              <ChildTags item={item} familyChildren={familyChildren} />
            </TimedItemRow>
          ))}
        </RowCard>
      )}
      {groups.map((group) => (
        <RowCard key={group.key}>
          <CardHeading {...getHeadingProps(group)} />
          {group.items.map((item) => (
            <TimedItemRow key={item.id} item={item} date={date} barColor={getBarColor(group)} />
          ))}
        </RowCard>
      ))}
    </>
  );
}
