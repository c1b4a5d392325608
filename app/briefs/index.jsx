import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { briefListQuery } from '../../api/briefs';
import { BriefRow } from '../../components/briefs/BriefRow';
import { EmptyState, Header, IconButton, PagedList, Screen } from '../../components/ui';
import { useFamilyDate } from '../../hooks/useFamilyDate';

function openBriefSettings() {
  router.push('/brief-settings');
}

export default function BriefsScreen() {
  const query = useInfiniteQuery(briefListQuery);
  const today = useFamilyDate();
  const settingsButton = (
    <IconButton icon="tune" label="Brief settings" onPress={openBriefSettings} />
  );

  return (
    <Screen
      query={query}
      scrollable={false}
      header={<Header title="Briefs" backHref="/" trailing={settingsButton} />}
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <BriefRow brief={item} today={today} />}
        emptyState={
          <EmptyState
            icon="wb-twilight"
            title="No briefs yet"
            message="Your morning and evening briefs are kept here, to read again."
            actionLabel="Choose your times"
            onAction={openBriefSettings}
          />
        }
      />
    </Screen>
  );
}
