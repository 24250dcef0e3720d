import { router } from 'expo-router';

/** Goes back, or Home when a link opened this screen directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
