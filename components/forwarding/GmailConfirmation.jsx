import { Linking } from 'react-native';

import { showToast } from '../../stores/toastStore';
import { Banner } from '../ui';

/** @param {{url: string}} props The server accepts only Gmail's own confirmation URL. */
export function GmailConfirmation({ url }) {
  function openConfirmation() {
    Linking.openURL(url).catch(() => showToast('Couldn’t open your browser.', 'error'));
  }

  return (
    <Banner
      icon="mark-email-unread"
      title="Gmail’s confirmation has arrived"
      message="If you or your family asked Gmail to forward here, confirm it. Once is enough."
      actionLabel="Confirm with Gmail"
      onAction={openConfirmation}
    />
  );
}
