import { useEffect, useRef, useState } from 'react';
import type { Day } from '@/domain/days';
import { useToday } from '@/state/hooks';
import type { FieldProps } from '@/ui/Field';
import type { Fields } from '../editor/useFields';

interface PhotoDate {
  dateField: Omit<FieldProps<Day>, 'label'>;
  applyCaptureDay(captureDay: Day): void;
}

/** If `isEnabled`, sets the form's `date` from the first dated photo, unless the user has set it. */
export function usePhotoDate(
  form: Fields<{ date: Day; photoIds: string[] }>,
  isEnabled: boolean,
): PhotoDate {
  const today = useToday();
  const field = form.field('date');
  const [appliedDay, setAppliedDay] = useState<Day>();
  // A ref, because an import calls back after later renders. A draft's other day counts as the user's.
  const dateSource = useRef<'default' | 'photo' | 'user'>(
    isEnabled && field.value === today ? 'default' : 'user',
  );

  const hasPhotos = form.values.photoIds.length > 0;
  useEffect(() => {
    if (!hasPhotos && dateSource.current === 'photo') dateSource.current = 'default';
  }, [hasPhotos]);

  return {
    dateField: {
      ...field,
      hint: field.value === appliedDay ? 'Set to the day your photo was taken.' : undefined,
      onChange(day) {
        dateSource.current = 'user';
        field.onChange(day);
      },
    },
    applyCaptureDay(captureDay) {
      if (dateSource.current !== 'default' || captureDay > today) return;
      dateSource.current = 'photo';
      setAppliedDay(captureDay);
      field.onChange(captureDay);
    },
  };
}
