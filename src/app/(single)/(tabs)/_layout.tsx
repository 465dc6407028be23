import type { ReactNode } from 'react';
import { TabButtons } from '@/components/shell/TabButtons';
import { TabNavigator, type Tab } from '@/ui/TabNavigator';

const TABS: Tab[] = [
  { name: 'people', label: 'People', icon: 'people-outline' },
  { name: 'dates', label: 'Dates', icon: 'wine-outline' },
  { name: 'my-plans', label: 'Plans', icon: 'calendar-outline' },
  { name: 'stats', label: 'Stats', icon: 'analytics-outline' },
];

export default function SingleTabs(): ReactNode {
  return <TabNavigator tabs={TABS} buttons={<TabButtons />} />;
}
