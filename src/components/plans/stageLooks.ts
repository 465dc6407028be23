import type { PlanStage } from '@/domain/plans';
import type { Tone } from '@/theme/tokens';

export const STAGE_LOOKS: Record<PlanStage, { label: string; tone: Tone }> = {
  upcoming: { label: 'Upcoming', tone: 'sky' },
  passed: { label: 'Passed', tone: 'cream' },
  done: { label: 'Done', tone: 'sage' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};
