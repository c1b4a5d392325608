import { Linking } from 'react-native';

import { showToast } from '../stores/toastStore';

/** Opens `url` in the browser, or says that it could not. */
export async function openLink(url) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast('Couldn’t open your browser.', 'error');
  }
}

/** The host of a link from a message, to show where it leads. Null if `url` is malformed. */
export function getLinkHost(url) {
  return URL.canParse(url) ? new URL(url).hostname.replace(/^www\./, '') : null;
}
