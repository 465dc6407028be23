import type { ReactNode } from 'react';
import { TabButtons } from '@/components/shell/TabButtons';
import { TabNavigator, type Tab } from '@/ui/TabNavigator';

const TABS: Tab[] = [
  { name: 'home', label: 'Home', icon: 'heart-outline' },
  { name: 'memories', label: 'Memories', icon: 'images-outline' },
  { name: 'plans', label: 'Plans', icon: 'calendar-outline' },
  { name: 'trips', label: 'Trips', icon: 'airplane-outline' },
  { name: 'game', label: 'Game', icon: 'chatbubbles-outline' },
];

export default function CoupleTabs(): ReactNode {
  return <TabNavigator tabs={TABS} buttons={<TabButtons />} />;
}
