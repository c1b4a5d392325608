import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import { createItemQuery } from '../../api/items';
import { ItemActions } from '../../components/items/ItemActions';
import { ItemHistory } from '../../components/items/ItemHistory';
import { ItemNotices } from '../../components/items/ItemNotices';
import { ItemSources } from '../../components/items/ItemSources';
import { ItemSummary } from '../../components/items/ItemSummary';
import { ItemTasks } from '../../components/items/ItemTasks';
import { ChildQuestion } from '../../components/review/ChildQuestion';
import { hasQuestions, ItemQuestions } from '../../components/review/ItemQuestions';
import { Banner, Card, Header, IconButton, QueryState, Screen } from '../../components/ui';

export default function ItemScreen() {
  const { id } = useLocalSearchParams();
  const query = useQuery({ ...createItemQuery(id), refetchOnMount: 'always' });
  const editButton = query.data && (
    <IconButton icon="edit" label="Edit item" onPress={() => router.push(`/items/edit/${id}`)} />
  );

  return (
    <Screen query={query} header={<Header title="Item" backHref="/" trailing={editButton} />}>
      <QueryState query={query}>
        {(item) => (
          <>
            <ItemNotices item={item} />
            <ItemSummary item={item} />
            {hasQuestions(item) && (
              <Card variant="hero">
                <ItemQuestions item={item} excerpt={item.sourceExcerpt} />
              </Card>
            )}
            {item.visibility === 'other_year_group' && (
              <Card variant="hero">
                <ChildQuestion
                  itemId={item.id}
                  question="This is for another year group. Add it anyway for"
                />
              </Card>
            )}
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
