import { router } from 'expo-router';

/** Pops the stack, or opens Home when a deep link left nothing below the screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** `dismissTo` cannot switch tabs, so the current stack is emptied first. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
