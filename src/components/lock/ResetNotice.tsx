import type { ReactNode } from 'react';
import { toInstant } from '@/domain/days';
import { resetReadyAt } from '@/domain/lock';
import { useApp } from '@/state/hooks';
import { useLockStatus, useResetStanding } from '@/state/lock/hooks';
import { Notice } from '@/ui/Notice';

/** Tells the owner that somebody tapped Forgot PIN. */
export function ResetNotice(): ReactNode {
  const { formats } = useApp();
  const { resetAskedAt } = useLockStatus();
  const standing = useResetStanding();
  if (resetAskedAt === null || standing === 'none') return null;
  const news = {
    waiting: `A new PIN can be chosen from ${formats.moment(toInstant(resetReadyAt(resetAskedAt)))}.`,
    ready: 'A new PIN can be chosen now.',
    void: 'The clock went back, so the wait for a new PIN has to be started again.',
  };
  return (
    <Notice
      tone="cream"
      icon="time-outline"
      message={`${news[standing]} The right PIN cancels this.`}
    />
  );
}
