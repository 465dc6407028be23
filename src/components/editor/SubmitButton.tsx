import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import type { Fields } from './useFields';

interface SubmitButtonProps {
  label: string;
  form: Pick<Fields<object>, 'failure' | 'submitButton'>;
}

/** A form's footer: its button, under the reason why the last try failed. */
export function SubmitButton({ label, form }: SubmitButtonProps): ReactNode {
  return (
    <>
      {form.failure ? <Notice tone="danger" message={form.failure} /> : null}
      <Button label={label} {...form.submitButton} />
    </>
  );
}
