import { type Href, router } from 'expo-router';

/** `fallbackHref` is for a screen that a link opened, which has no history. */
export function navigateBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

/** Closes the screens above the tabs. Pushing a tab's route would stack a second tab bar. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
