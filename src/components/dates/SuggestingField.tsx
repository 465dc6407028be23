import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { distinctSpellings, suggestionsFor } from '@/domain/suggestions';
import { space } from '@/theme/tokens';
import { Pill } from '@/ui/Choices';
import type { FieldProps } from '@/ui/Field';
import { Column } from '@/ui/layout';
import { TextField } from '@/ui/TextField';

const MOST_SUGGESTED = 8;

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
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.toTheEdges}
          contentContainerStyle={styles.pills}
        >
          {suggestions.map((text) => (
            <Pill key={text} label={text} onPress={() => field.onChange(text)} />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toTheEdges: { marginHorizontal: -space.xl },
  pills: { paddingHorizontal: space.xl, gap: space.sm },
});
