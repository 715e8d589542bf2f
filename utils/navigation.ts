import { router } from 'expo-router';

/** A screen opened from a link has no history, so it goes to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  router.dismissTo('/');
}
