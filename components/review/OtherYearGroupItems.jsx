import { useCollapsedRows } from '../../hooks/useCollapsedRows';
import { formatList } from '../../utils/text';
import { Button, Card, SectionHeading } from '../ui';
import { ChildQuestion } from './ChildQuestion';
import { ItemHeading } from './ItemHeading';

/** A newsletter can hold dozens of items for other year groups. */
const COLLAPSED_ITEM_COUNT = 3;

/** @param {{items: import('../../api/items').Item[]}} props */
export function OtherYearGroupItems({ items }) {
  const { visibleRows, hiddenCount, expandRows } = useCollapsedRows(items, COLLAPSED_ITEM_COUNT);
  if (items.length === 0) return null;

  return (
    <>
      <SectionHeading title="For other year groups" icon="groups" tone="neutral" />
      {visibleRows.map((item) => (
        <Card key={item.id} variant="filled">
          <ItemHeading item={item} prefix={formatList(item.groupLabels)} />
          <ChildQuestion itemId={item.id} question="Add it anyway for" />
        </Card>
      ))}
      {hiddenCount > 0 && (
        <Button variant="text" label={`Show ${hiddenCount} more`} onPress={expandRows} />
      )}
    </>
  );
}
