import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import { createItemQuery } from '../../api/items';
import { ItemActions } from '../../components/items/ItemActions';
import { ItemHistory } from '../../components/items/ItemHistory';
import { ItemNotices } from '../../components/items/ItemNotices';
import { ItemSources } from '../../components/items/ItemSources';
import { ItemSummary } from '../../components/items/ItemSummary';
import { ItemTasks } from '../../components/items/ItemTasks';
import { ItemReview } from '../../components/review/ItemReview';
import { Banner, Header, IconButton, QueryState, Screen } from '../../components/ui';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

export default function ItemScreen() {
  const { id } = useLocalSearchParams();
  const query = useQuery(createItemQuery(id));
  useRefetchOnFocus(query);
  const editButton = query.data && query.error?.status !== 404 && (
    <IconButton icon="edit" label="Edit item" onPress={() => router.push(`/items/edit/${id}`)} />
  );

  return (
    <Screen query={query} header={<Header title="Item" backHref="/" trailing={editButton} />}>
      <QueryState query={query}>
        {(item) => (
          <>
            <ItemNotices item={item} />
            <ItemSummary item={item} />
            <ItemReview item={item} />
            {item.notes.map((note) => (
              <Banner key={note} message={note} />
            ))}
            <ItemTasks tasks={item.tasks} />
            <ItemHistory item={item} />
            <ItemSources sources={item.sources} />
            <ItemActions item={item} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
