import { router } from 'expo-router';

/** The Inbox, filtered to the sources that are not done. */
export const UNRESOLVED_SOURCES_HREF = '/inbox?filter=unresolved';

/** Goes back, or to `fallbackHref` if the screen was opened by a link and has no history. */
export function goBack(fallbackHref = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
