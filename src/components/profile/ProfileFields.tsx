import type { ReactNode } from 'react';
import type { DataOf } from '@/domain/records/kinds';
import { TextField } from '@/ui/TextField';
import { CurrencyField } from '../dates/CurrencyField';
import type { Fields } from '../editor/useFields';

export function ProfileFields({ form }: { form: Fields<DataOf<'profile'>> }): ReactNode {
  return (
    <>
      <TextField
        label="Your name"
        autoCapitalize="words"
        autoComplete="given-name"
        {...form.field('displayName')}
      />
      <CurrencyField
        hint="New dates start in this currency. Amounts are never converted."
        {...form.field('currency')}
      />
    </>
  );
}
