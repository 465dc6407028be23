import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Entry } from '@/domain/records/record';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';

interface CalendarButtonProps {
  plan: Entry<'plan'>;
  isUpcoming: boolean;
}

/** "Add to calendar", and afterwards how the event stands. */
export function CalendarButton({ plan, isUpcoming }: CalendarButtonProps): ReactNode {
  const { planCalendar, services } = useApp();
  const standing = useStore(planCalendar.links, () => planCalendar.standingOf(plan));
  const { toast } = useOverlays();
  const { run, busy } = useAttempt();
  const write = () =>
    run(async () => {
      await planCalendar.write(plan);
      services.system.haptic('success');
      toast(standing === 'absent' ? 'Added to your calendar' : 'Your calendar is up to date');
    });
  // Also offered while all seems well, since the event may have been deleted in the calendar.
  const update = { icon: 'calendar-outline', action: { label: 'Update', onPress: write } } as const;

  if (standing === 'behind') {
    return <Notice tone="cream" message="Your calendar missed the last change." {...update} />;
  }
  if (!isUpcoming) return null;
  if (standing === 'current') return <Notice tone="sage" message="In your calendar" {...update} />;
  return <Button label="Add to calendar" icon="calendar-outline" busy={busy} onPress={write} />;
}
