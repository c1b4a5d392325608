import { useQuery } from '@tanstack/react-query';

import { createSourceReviewQuery } from '../../api/review';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { Banner, Card, Column, QueryState, SectionHeading, SkeletonList, Text } from '../ui';
import { AddItemButton } from './AddItemButton';
import { OtherYearGroupItems } from './OtherYearGroupItems';
import { PendingChangeCard } from './PendingChangeCard';
import { RemovedItemCard } from './RemovedItemCard';
import { ReviewReasonCard } from './ReviewReasonCard';
import { SenderOffer } from './SenderOffer';
import { SourceItemCard } from './SourceItemCard';

/** @param {{review: import('../../api/review').SourceReview, sourceId: string}} props */
function ReviewSections({ review, sourceId }) {
  const { items, reviewReasons, pendingChanges, news, senderOffer } = review;
  const familyItems = items.filter(({ visibility }) => visibility !== 'other_year_group');
  const otherItems = items.filter(({ visibility }) => visibility === 'other_year_group');
  const hasQuestions = reviewReasons.length + pendingChanges.length > 0;

  return (
    <Column>
      {hasQuestions && <SectionHeading title="Please check" icon="help-outline" tone="warning" />}
      {pendingChanges.map((change) => (
        <PendingChangeCard key={change.id} change={change} />
      ))}
      {reviewReasons.map((reason) => (
        <ReviewReasonCard key={reason.id} reason={reason} sourceId={sourceId} />
      ))}

      {familyItems.length > 0 && <SectionHeading title="What we found" icon="event-available" />}
      {familyItems.map((item) =>
        item.visibility === 'visible' ? (
          <SourceItemCard key={item.id} item={item} sourceId={sourceId} />
        ) : (
          <RemovedItemCard key={item.id} item={item} />
        ),
      )}
      {senderOffer && <SenderOffer offer={senderOffer} sourceId={sourceId} />}
      {items.length === 0 && !hasQuestions && (
        <Banner
          tone="neutral"
          icon="search-off"
          title="Nothing to do here"
          message="We found no dates, costs or deadlines in this message."
        />
      )}
      <OtherYearGroupItems items={otherItems} />
      <AddItemButton variant="outline" label="Add something we missed" sourceId={sourceId} />

      {news.length > 0 && (
        <>
          <SectionHeading title="Also from school" icon="campaign" tone="neutral" />
          <Card>
            {news.map((headline) => (
              <Text key={headline}>{headline}</Text>
            ))}
          </Card>
        </>
      )}
    </Column>
  );
}

function ProcessedSourceItems({ sourceId }) {
  const query = useQuery(createSourceReviewQuery(sourceId));
  useRefetchOnFocus(query);
  return (
    <QueryState query={query} skeleton={<SkeletonList rowCount={1} />}>
      {(review) => <ReviewSections review={review} sourceId={sourceId} />}
    </QueryState>
  );
}

/**
 * What was found in a source, and what the parent has to settle about it.
 *
 * @param {{source: {id: string, status: string}}} props
 */
export function SourceItems({ source }) {
  if (source.status === 'processing') return null;
  if (source.status === 'failed') {
    return <AddItemButton variant="outline" label="Add an item yourself" sourceId={source.id} />;
  }
  return <ProcessedSourceItems sourceId={source.id} />;
}
