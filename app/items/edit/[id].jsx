import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { createItemQuery, updateItem } from '../../../api/items';
import { ItemForm } from '../../../components/items/ItemForm';
import { selectChangedFields } from '../../../components/items/itemFormValues';
import { Header, QueryState, Screen, SkeletonList } from '../../../components/ui';

export default function EditItemScreen() {
  const { id } = useLocalSearchParams();
  const query = useQuery({ ...createItemQuery(id), refetchOnMount: 'always' });
  const headerProps = { title: 'Edit item', backHref: `/items/${id}` };

  // The form reads the item once, so it must not start from an outdated copy.
  const isRevalidating = query.isFetching && !query.isFetchedAfterMount;
  if (!query.data || isRevalidating) {
    return (
      <Screen query={query} header={<Header {...headerProps} />}>
        <QueryState query={query}>{() => <SkeletonList />}</QueryState>
      </Screen>
    );
  }
  return (
    <ItemForm
      {...headerProps}
      item={query.data}
      onSave={(fields, initialFields) =>
        updateItem(query.data.id, selectChangedFields(fields, initialFields))
      }
    />
  );
}
