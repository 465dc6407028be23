import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSection } from '@/components/shell/useAppSection';

const FIRST_SCREENS = { welcome: '/', offer: '/offer', couple: '/home', single: '/people' };

/** Redirects to the first screen. Link here and not to `/`, which exists only before set-up. */
export default function StartRoute(): ReactNode {
  return <Redirect href={FIRST_SCREENS[useAppSection()]} />;
}
