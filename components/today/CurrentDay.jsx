import { memo } from 'react';

import { enqueueDismissal } from '../../stores/dismissalQueueStore';
import { NoticeBanner } from '../notices/NoticeBanner';
import { WeatherSuggestion } from '../weather/WeatherSuggestion';
import { BriefCard } from './BriefCard';
import { DatedItemsCard } from './DatedItemsCard';
import { DayCards } from './DayCards';
import { DueTasksCard } from './DueTasksCard';
import { NewsCard } from './NewsCard';
import { NextStep } from './NextStep';

const COLLAPSED_ROW_COUNT = 5;

/**
 * The sections of Today. Memoized, because every unchanged poll renders the screen again.
 *
 * @param {object} props
 * @param {import('../../api/today').Today} props.day
 * @param {import('../../hooks/useDisplayedTasks').DisplayedTask[]} props.tasks
 */
export const CurrentDay = memo(function CurrentDay({ day, tasks }) {
  const { date, children, items, toCheck, changed, comingUp, news, weather } = day;
  const hasChildren = children.length > 0;
  const isEmpty =
    day.unresolvedSourceCount === 0 &&
    [items, tasks, toCheck, changed, comingUp, news].every((list) => list.length === 0);

  return (
    <>
      <NoticeBanner notices={day.notices} />
      <BriefCard day={day} />
      <DayCards items={items} familyChildren={children} date={date} />
      <DueTasksCard tasks={tasks} familyChildren={children} today={date} />
      {weather && (
        <WeatherSuggestion
          summary={weather.summary}
          onClose={() => enqueueDismissal({ weatherDate: weather.date })}
        />
      )}
      <DatedItemsCard
        title="Please check"
        subtitle="Gatepost isn’t sure"
        icon="help-outline"
        tone="warning"
        occurrences={toCheck}
        familyChildren={children}
        collapsedRowCount={COLLAPSED_ROW_COUNT}
      />
      <DatedItemsCard
        title="Recent changes"
        icon="update"
        tone="info"
        occurrences={changed}
        familyChildren={children}
      />
      <DatedItemsCard
        title="Coming up"
        subtitle="The next 7 days"
        icon="date-range"
        occurrences={comingUp}
        familyChildren={children}
        collapsedRowCount={COLLAPSED_ROW_COUNT}
        changesHidden
      />
      <NewsCard news={news} />
      {(isEmpty || !hasChildren) && (
        <NextStep hasChildren={hasChildren} hasSources={day.hasSources} />
      )}
    </>
  );
});
