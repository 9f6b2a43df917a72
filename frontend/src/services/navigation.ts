import { router, type Href } from 'expo-router';

/** Goes back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export function goBack(fallback: Href) {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Opens a tab or a sidebar section from anywhere, closing whatever is stacked above the tabs. */
export function openSection(href: Href) {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
