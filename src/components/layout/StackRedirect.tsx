import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Unlike expo-router's `Redirect`, returns to `href` if it is in the stack instead of adding a copy. */
export function StackRedirect({ href }: { href: Extract<Href, string> }) {
  useFocusEffect(useCallback(() => router.dismissTo(href), [href]));
  return null;
}

export function HomeRedirect() {
  return <StackRedirect href="/" />;
}
