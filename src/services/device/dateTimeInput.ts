import type { ComponentType, ReactNode } from 'react';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty until one is chosen. */
  value: string;
  /** The value in words, for screen readers. */
  valueText: string;
  onChange(value: string): void;
  /** The latest day on offer. */
  max?: string | undefined;
  /** The field as the kit draws it. Pressing it opens the system's picker. */
  children: ReactNode;
}

export type DateTimeInput = ComponentType<DateTimeInputProps>;
