import type { ReactNode } from 'react';
import type { Day } from '@/domain/days';
import { useApp } from '@/state/hooks';
import { Field, FieldFace, type FieldProps } from './Field';

interface DateFieldProps extends FieldProps<string> {
  /** A `Day`, or a `TimeOfDay`. */
  mode?: 'date' | 'time';
  max?: Day;
}

export function DateField({
  mode = 'date',
  max,
  value,
  onChange,
  ...labels
}: DateFieldProps): ReactNode {
  const { services, formats } = useApp();
  const valueText = value ? formats[mode === 'date' ? 'day' : 'time'](value) : `Choose a ${mode}`;
  return (
    <Field {...labels}>
      <services.DateTimeInput {...{ label: labels.label, mode, max, value, valueText, onChange }}>
        <FieldFace
          text={valueText}
          icon={mode === 'date' ? 'calendar-clear-outline' : 'time-outline'}
          isEmpty={!value}
          invalid={!!labels.error}
        />
      </services.DateTimeInput>
    </Field>
  );
}
