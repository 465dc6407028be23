import type { ReactNode } from 'react';
import type { GlanceChoices } from '@/state/glance/glance';
import { useSetting } from '@/state/hooks';
import { Choices } from '@/ui/Choices';
import { DateField } from '@/ui/DateField';
import { Column } from '@/ui/layout';
import { ListGroup, ToggleRow } from '@/ui/ListRow';
import { KIND_LOOKS } from '../records/kindLooks';

const DAYS_BEFORE = [
  { value: 1, label: '1 day' },
  { value: 3, label: '3 days' },
  { value: 7, label: '1 week' },
];
const MINUTES_BEFORE = [
  { value: 60, label: '1 hour' },
  { value: 180, label: '3 hours' },
  { value: 1440, label: '24 hours' },
];

interface ReminderSettingsProps {
  choices: GlanceChoices;
  onChange(change: Partial<GlanceChoices>): void;
}

export function ReminderSettings({ choices, onChange }: ReminderSettingsProps): ReactNode {
  const { specialDay, plan } = KIND_LOOKS;
  const isCouple = useSetting('mode') === 'couple';
  return (
    <>
      {isCouple && (
        <ListGroup>
          <ToggleRow
            title="Special days"
            detail="Anniversaries and milestones too"
            icon={specialDay.icon}
            tone={specialDay.tone}
            value={choices.specialDays}
            onChange={(specialDays) => onChange({ specialDays })}
          />
          {choices.specialDays && (
            <Column padding="md">
              <Choices
                label="On the day, and ahead by"
                options={DAYS_BEFORE}
                value={choices.daysBefore}
                onChange={(daysBefore) => onChange({ daysBefore })}
              />
              <DateField
                label="Time of day"
                mode="time"
                value={choices.time}
                onChange={(time) => time && onChange({ time })}
              />
            </Column>
          )}
        </ListGroup>
      )}
      <ListGroup>
        <ToggleRow
          title="Planned dates"
          detail="A nudge in time to get ready"
          icon={plan.icon}
          tone={plan.tone}
          value={choices.plans}
          onChange={(plans) => onChange({ plans })}
        />
        {choices.plans && (
          <Column padding="md">
            <Choices
              label="Ahead by"
              options={MINUTES_BEFORE}
              value={choices.minutesBefore}
              onChange={(minutesBefore) => onChange({ minutesBefore })}
            />
          </Column>
        )}
      </ListGroup>
    </>
  );
}
