import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { createSourceReviewQuery } from '../../api/review';
import { Card } from '../ui';
import { ChildQuestion } from './ChildQuestion';
import { hasQuestions, ItemQuestions } from './ItemQuestions';
import { SenderOffer } from './SenderOffer';

function MailSenderOffer({ sourceId }) {
  const { data: review } = useQuery(createSourceReviewQuery(sourceId));
  return review?.senderOffer && <SenderOffer offer={review.senderOffer} sourceId={sourceId} />;
}

/**
 * The questions about an item on Item detail. Answering "Check child" for a mail leads to the offer
 * to remember its sender.
 *
 * @param {{item: import('../../api/items').Item}} props
 */
export function ItemReview({ item }) {
  const [wasChildUncertain] = useState(item.isChildUncertain);
  const mail = item.sources.find(({ kind }) => kind === 'email');

  return (
    <>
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
      {mail && wasChildUncertain && !item.isChildUncertain && (
        <MailSenderOffer sourceId={mail.id} />
      )}
    </>
  );
}
