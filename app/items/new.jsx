import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { createItem } from '../../api/items';
import { createSourceReviewQuery } from '../../api/review';
import { ItemForm } from '../../components/items/ItemForm';
import { Header, QueryState, Screen } from '../../components/ui';
import { useChildren } from '../../hooks/useChildren';

export default function NewItemScreen() {
  const { sourceId, reasonId } = useLocalSearchParams();
  const reviewQuery = useQuery(createSourceReviewQuery(sourceId));
  const { children, query: childrenQuery } = useChildren();
  const headerProps = { title: 'Add an item', backHref: `/sources/${sourceId}` };

  const pendingQuery = [reviewQuery, childrenQuery].find(({ data }) => !data);
  if (pendingQuery) {
    return (
      <Screen query={pendingQuery} header={<Header {...headerProps} />}>
        <QueryState query={pendingQuery} />
      </Screen>
    );
  }

  const reason = reviewQuery.data.reviewReasons.find(({ id }) => id === reasonId);
  const childIds = children.length === 1 ? [children[0].id] : [];
  return (
    <ItemForm
      {...headerProps}
      item={{ ...reason?.draft, childIds, sourceExcerpt: reason?.sourceExcerpt }}
      onSave={(fields) => createItem(sourceId, { ...fields, reviewReasonId: reasonId })}
    />
  );
}
