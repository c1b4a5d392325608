import { useState } from 'react';

import { createSenderMapping } from '../../api/senderMappings';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useChildren } from '../../hooks/useChildren';
import { formatChildNames } from '../items/itemLabels';
import { Banner } from '../ui';

/**
 * @param {{offer: import('../../api/review').SourceReview['senderOffer'], sourceId: string}} props
 */
export function SenderOffer({ offer: { senderAddress, childIds }, sourceId }) {
  const names = formatChildNames(useChildren().children, childIds);
  const [isClosed, setIsClosed] = useState(false);
  const creation = useApiMutation(createSenderMapping, { successMessage: 'Sender remembered' });
  if (isClosed) return null;

  return (
    <Banner
      tone="accent"
      icon="alternate-email"
      title={`Is this sender always about ${names}?`}
      message={`Mail from ${senderAddress} that names nobody will go to ${names}.`}
      actionLabel="Remember sender"
      onAction={() => creation.mutate({ sourceId, childIds })}
      closeLabel="Not now"
      onClose={() => setIsClosed(true)}
    />
  );
}
