import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { createBriefQuery } from '../../api/briefs';
import { BriefContent } from '../../components/briefs/BriefContent';
import { Header, QueryState, Screen } from '../../components/ui';
import { BRIEF_SLOTS } from '../../utils/briefs';
import { formatLongDate } from '../../utils/dates';

export default function BriefScreen() {
  const { id } = useLocalSearchParams();
  const query = useQuery(createBriefQuery(id));
  const title = query.data ? BRIEF_SLOTS[query.data.slot].label : 'Brief';
  const subtitle = query.data && `For ${formatLongDate(query.data.forDate)}`;

  return (
    <Screen query={query} header={<Header title={title} subtitle={subtitle} backHref="/briefs" />}>
      <QueryState query={query}>{(brief) => <BriefContent brief={brief} />}</QueryState>
    </Screen>
  );
}
