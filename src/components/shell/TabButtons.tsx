import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/Button';

export function TabButtons(): ReactNode {
  return (
    <>
      <IconButton label="Search" icon="search-outline" onPress={() => router.navigate('/search')} />
      <IconButton
        label="Settings"
        icon="settings-outline"
        onPress={() => router.navigate('/settings')}
      />
    </>
  );
}
