import { router, Stack, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

// Screens are see-through, so one that slid over another would show both at once.
export const STACK_OPTIONS = {
  headerShown: false,
  animation: 'fade',
  animationDuration: 160,
  // Without this, iOS's swipe-back gesture slides regardless of `animation`.
  animationMatchesGesture: true,
  // Swipe back from the edge only: iOS 26's full-width gesture competes with the photo viewer's pan.
  fullScreenGestureEnabled: false,
} as const;

export function PlainStack(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}

/** A screen that a link opened has nothing behind it, and goes to the start instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/start');
}

/** Gives a function that drops every open screen and shows the first one of the current mode. */
export function useGoHome(): () => void {
  const root = useNavigation<{ reset(state: { routes: { name: string }[] }): void }>('/');
  return () => root.reset({ routes: [{ name: 'start' }] });
}

/** Makes a route of a screen, whose props are then the route's parameters. */
export function withParams<Params extends object>(Component: ComponentType<Params>): ComponentType {
  return function Route() {
    return <Component {...(useLocalSearchParams() as Params)} />;
  };
}
