import { router } from 'expo-router';

export function navigateHome(): void {
  router.dismissTo('/');
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateHome();
}
