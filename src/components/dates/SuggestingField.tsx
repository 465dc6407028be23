import { useMemo, type ReactNode } from 'react';
import { distinctSpellings, suggestionsFor } from '@/domain/suggestions';
import { Pill } from '@/ui/Choices';
import type { FieldProps } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { TextField } from '@/ui/TextField';

const MOST_SUGGESTED = 3;

interface SuggestingFieldProps extends FieldProps<string> {
  placeholder: string;
  /** What was written here before, the latest first. */
  earlier: readonly string[];
}

/** A text field that can be filled in with one tap. */
export function SuggestingField({ earlier, ...field }: SuggestingFieldProps): ReactNode {
  const spellings = useMemo(() => distinctSpellings(earlier), [earlier]);
  const suggestions = suggestionsFor(field.value, spellings, MOST_SUGGESTED);
  return (
    <Column gap="sm">
      <TextField autoComplete="off" {...field} />
      {suggestions.length > 0 && (
        <Row wrap gap="sm">
          {suggestions.map((text) => (
            <Pill key={text} label={text} onPress={() => field.onChange(text)} />
          ))}
        </Row>
      )}
    </Column>
  );
}
