import { router } from 'expo-router';

import { todayQuery } from '../../api/today';
import { CurrentDay } from '../../components/today/CurrentDay';
import { OutdatedDay } from '../../components/today/OutdatedDay';
import { TodaySkeleton } from '../../components/today/TodaySkeleton';
import { useDisplayedDay } from '../../components/today/useDisplayedDay';
import { useOfflinePrefetch } from '../../components/today/useOfflinePrefetch';
import { Header, IconButton, Logo, QueryState, Screen } from '../../components/ui';
import { useDayQuery } from '../../hooks/useDayQuery';
import { formatLongDate } from '../../utils/dates';

export default function TodayScreen() {
  const { query, today, tasks } = useDayQuery(todayQuery);
  const day = useDisplayedDay(query.data);
  useOfflinePrefetch(query.data);
  const briefsButton = (
    <IconButton filled icon="history" label="Past briefs" onPress={() => router.push('/briefs')} />
  );

  return (
    <Screen
      query={query}
      header={
        <Header
          title="Today"
          subtitle={formatLongDate(today)}
          leading={<Logo />}
          trailing={briefsButton}
        />
      }
    >
      <QueryState query={query} skeleton={<TodaySkeleton />}>
        {() =>
          day.date === today ? (
            <CurrentDay day={day} tasks={tasks} />
          ) : (
            <OutdatedDay day={day} tasks={tasks} today={today} hasRefreshFailed={query.isError} />
          )
        }
      </QueryState>
    </Screen>
  );
}
