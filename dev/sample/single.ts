import type { Day } from '@/domain/days';
import type { Seed } from './seed';

export const sampleSingle: (today: Day) => Seed = () => ({
  profile: { displayName: 'Alex', currency: 'EUR' },
});
