import type { ReactNode } from 'react';
import { inUnit, rangeName, stepped, unitOf, type Bounds, type Range } from '@/domain/stats/range';
import { useApp, useToday } from '@/state/hooks';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';

const UNITS = [
  { value: 'all', label: 'All time' },
  { value: 'year', label: 'Year' },
  { value: 'month', label: 'Month' },
] as const;

interface RangePickerProps {
  range: Range;
  bounds: Bounds;
  onChange(range: Range): void;
}

export function RangePicker({ range, bounds, onChange }: RangePickerProps): ReactNode {
  const { formats } = useApp();
  const today = useToday();
  const unit = unitOf(range);
  const stepBy = (step: 1 | -1) => {
    const next = stepped(range, step, bounds);
    return { disabled: !next, onPress: () => onChange(next ?? range) };
  };
  return (
    <Column gap="sm">
      <Segmented
        label="Range"
        options={UNITS}
        value={unit}
        onChange={(chosen) => onChange(inUnit(range, chosen, today))}
      />
      {unit !== 'all' && (
        <Row justify="space-between">
          <IconButton label={`Previous ${unit}`} icon="chevron-back" {...stepBy(-1)} />
          <Column fill aria-live="polite">
            <Text variant="heading" centered maxFontSizeMultiplier={1.4}>
              {rangeName(range, formats)}
            </Text>
          </Column>
          <IconButton label={`Next ${unit}`} icon="chevron-forward" {...stepBy(1)} />
        </Row>
      )}
    </Column>
  );
}
