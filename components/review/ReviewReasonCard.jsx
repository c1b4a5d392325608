import { settleReviewReason } from '../../api/review';
import { useApiMutation } from '../../hooks/useApiMutation';
import { Button, Row } from '../ui';
import { AddItemButton } from './AddItemButton';
import { ReviewCard } from './ReviewCard';

/** These reasons are about items that exist, so adding one is no answer. */
const EXISTING_ITEM_CODES = [
  'other_year_groups',
  'status_conflict',
  'uncertain_item',
  'unread_change',
];

/**
 * @param {{reason: import('../../api/review').SourceReview['reviewReasons'][0],
 *   sourceId: string}} props
 */
export function ReviewReasonCard({ reason, sourceId }) {
  const settlement = useApiMutation(() => settleReviewReason(sourceId, reason.id));
  const canAddItem = !EXISTING_ITEM_CODES.includes(reason.code);

  return (
    <ReviewCard message={reason.message} excerpt={reason.sourceExcerpt}>
      <Row wrap gap="sm">
        {canAddItem && (
          <AddItemButton
            small
            variant="tonal"
            label="Add item"
            sourceId={sourceId}
            reasonId={reason.id}
          />
        )}
        <Button
          small
          variant="outline"
          label={canAddItem ? 'Nothing to add' : 'I’ve checked'}
          disabled={settlement.isPending}
          onPress={settlement.mutate}
        />
      </Row>
    </ReviewCard>
  );
}
