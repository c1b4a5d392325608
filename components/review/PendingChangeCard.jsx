import { useState } from 'react';

import { deletePendingChange, resolvePendingChange } from '../../api/review';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useChildren } from '../../hooks/useChildren';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { formatChildNames } from '../items/itemLabels';
import { Button, Checkbox, Column, Row } from '../ui';
import { ReviewCard } from './ReviewCard';

/**
 * Asks which items an ambiguous change is about.
 *
 * @param {{change: import('../../api/review').SourceReview['pendingChanges'][0]}} props
 */
export function PendingChangeCard({ change }) {
  const { children } = useChildren();
  const [selectedIds, setSelectedIds] = useState([]);
  const resolution = useApiMutation((itemIds) => resolvePendingChange(change.id, itemIds));
  const deletion = useApiMutation(() => deletePendingChange(change.id));
  const isAnswered = [resolution, deletion].some(
    ({ isPending, isSuccess }) => isPending || isSuccess,
  );
  const hasSelection = selectedIds.length > 0;

  function setSelected(itemId, isSelected) {
    setSelectedIds(
      isSelected ? [...selectedIds, itemId] : selectedIds.filter((id) => id !== itemId),
    );
  }

  return (
    <ReviewCard
      message="Something has changed. Which item is this about?"
      excerpt={change.sourceExcerpt}
    >
      <Column gap="sm">
        {change.candidates.map(({ id, title, date, childIds }) => (
          <Checkbox
            key={id}
            label={joinDetails([
              title,
              date && formatDate(date),
              formatChildNames(children, childIds),
            ])}
            checked={selectedIds.includes(id)}
            onChange={(isSelected) => setSelected(id, isSelected)}
          />
        ))}
      </Column>
      <Row wrap gap="sm">
        <Button
          small
          variant={hasSelection ? 'solid' : 'outline'}
          label={hasSelection ? 'Apply change' : 'It’s a new item'}
          disabled={isAnswered}
          onPress={() => resolution.mutate(selectedIds)}
        />
        <Button
          small
          variant="text"
          label="Ignore"
          disabled={isAnswered}
          onPress={deletion.mutate}
        />
      </Row>
    </ReviewCard>
  );
}
