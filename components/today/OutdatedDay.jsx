import { useIsOffline } from '../../hooks/useIsOffline';
import { formatLongDate } from '../../utils/dates';
import { Banner } from '../ui';
import { DatedItemsCard } from './DatedItemsCard';
import { DueTasksCard } from './DueTasksCard';
import { TodaySkeleton } from './TodaySkeleton';

/**
 * Stands in for Today while only a copy from an earlier day is cached. It omits that day's brief
 * and items, and shows what the copy knew of `today` and later days.
 *
 * @param {object} props
 * @param {import('../../api/today').Today} props.day
 * @param {import('../../hooks/useDisplayedTasks').DisplayedTask[]} props.tasks
 * @param {string} props.today
 * @param {boolean} props.hasRefreshFailed
 */
export function OutdatedDay({ day, tasks, today, hasRefreshFailed }) {
  const isOffline = useIsOffline();
  if (!isOffline && !hasRefreshFailed) return <TodaySkeleton />;

  const occurrences = [...day.comingUp, ...day.toCheck]
    .filter(({ date }) => date !== null && date >= today)
    .sort((first, second) => first.date.localeCompare(second.date));

  return (
    <>
      <Banner
        tone="warning"
        icon="history"
        title="Today’s brief hasn’t loaded"
        message={`This is what Gatepost knew on ${formatLongDate(day.date)}, so things may be missing.`}
      />
      <DatedItemsCard
        title="Coming up"
        icon="date-range"
        occurrences={occurrences}
        familyChildren={day.children}
      />
      <DueTasksCard tasks={tasks} familyChildren={day.children} today={today} />
    </>
  );
}
