import { openLink } from '../../utils/links';
import { Banner } from '../ui';

/** @param {{url: string}} props The server accepts only Gmail's own confirmation URL. */
export function GmailConfirmation({ url }) {
  return (
    <Banner
      icon="mark-email-unread"
      title="Gmail’s confirmation has arrived"
      message="If you or your family asked Gmail to forward here, confirm it. Once is enough."
      actionLabel="Confirm with Gmail"
      onAction={() => openLink(url)}
    />
  );
}
