import { useState, type ReactNode } from 'react';
import { Segmented } from '@/ui/Segmented';
import { BucketList } from './BucketList';
import { PlanList } from './PlanList';

const LISTS = [
  { value: 'dates', label: 'Planned dates' },
  { value: 'bucket', label: 'Bucket list' },
];

export function CouplePlans(): ReactNode {
  const [list, setList] = useState('dates');
  const toolbar = <Segmented label="Lists" options={LISTS} value={list} onChange={setList} />;
  return list === 'dates' ? <PlanList toolbar={toolbar} /> : <BucketList toolbar={toolbar} />;
}
