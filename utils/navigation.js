import { router } from 'expo-router';

/** Goes back, or to `fallbackHref` if the screen was opened by a link and has no history. */
export function goBack(fallbackHref = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
