import type { DataOf } from '@/domain/records/kinds';
import type { Tone } from '@/theme/tokens';

export type Status = DataOf<'person'>['status'];

export const STATUS_LOOKS: Record<Status, { label: string; tone: Tone }> = {
  seeing: { label: 'Seeing', tone: 'sage' },
  paused: { label: 'Paused', tone: 'cream' },
  ended: { label: 'Ended', tone: 'neutral' },
};

export const STATUS_OPTIONS = Object.entries(STATUS_LOOKS).map(([value, { label }]) => ({
  value: value as Status,
  label,
}));
