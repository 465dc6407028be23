import { useState, type ReactNode } from 'react';
import { CURRENCIES, currencyName } from '@/domain/money/currencies';
import { useApp } from '@/state/hooks';
import type { FieldProps } from '@/ui/Field';
import { PickerField } from '@/ui/PickerField';

/** Every currency, after the one that it opened on and the region's. */
export function CurrencyField(props: Omit<FieldProps<string>, 'label'>): ReactNode {
  const { region } = useApp().services.system;
  const [options] = useState(() =>
    Array.from(new Set([props.value, region.currency, ...CURRENCIES]), (value) => ({
      value,
      label: [value, currencyName(value)].filter(Boolean).join(' · '),
    })),
  );
  return <PickerField label="Currency" options={options} {...props} />;
}
