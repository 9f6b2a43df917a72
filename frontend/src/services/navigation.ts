import { router, useSegments, type Href } from 'expo-router';
import { useEffect } from 'react';

/** Goes back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export function goBack(fallback: Href) {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

// In a browser that was opened on a form, the tabs lie above that form, and cannot be dismissed to.
let areTabsOnTop = false;

/** For the app's frame, so that `openSection` knows where it starts from. */
export function TabsTracker() {
  const isInTabs = useSegments().some((segment: string) => segment === '(tabs)');
  useEffect(() => {
    areTabsOnTop = isInTabs;
  }, [isInTabs]);
  return null;
}

/** Opens a tab or a sidebar section from anywhere, closing whatever is stacked above the tabs. */
export function openSection(href: Href) {
  if (!areTabsOnTop && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
