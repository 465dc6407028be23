import type { ReactNode } from 'react';
import { toInstant } from '@/domain/days';
import { getPinResetTime } from '@/domain/lock';
import { useApp } from '@/state/hooks';
import { useLockStatus, usePinResetStatus } from '@/state/lock/hooks';
import { Notice } from '@/ui/Notice';

/** Tells the owner that somebody tapped Forgot PIN. */
export function PinResetNotice(): ReactNode {
  const { formats } = useApp();
  const { resetAskedAt } = useLockStatus();
  const resetStatus = usePinResetStatus();
  if (resetAskedAt === null || resetStatus === 'none') return null;
  const messages = {
    waiting: `A new PIN can be chosen after ${formats.moment(toInstant(getPinResetTime(resetAskedAt)))}.`,
    ready: 'A new PIN can be chosen now.',
    invalid: 'The clock went back, so the wait for a new PIN has to start again.',
  };
  return (
    <Notice
      tone="cream"
      icon="time-outline"
      message={`${messages[resetStatus]} Didn't ask for one? Your PIN cancels this.`}
    />
  );
}
