import type { ReactNode } from 'react';
import { createCountFigure, type Figure } from '@/domain/stats/figures';
import { Figures } from '@/ui/Figures';
import { Divider } from '@/ui/layout';

interface BackupCountsProps {
  entryCount: number | undefined;
  photoCount: number | undefined;
}

function createFigure(count: number | undefined, singular: string, plural: string): Figure {
  return count === undefined
    ? { value: '–', label: plural }
    : createCountFigure(count, singular, plural);
}

/** Footer of a backup card. An undefined count renders as a dash. */
export function BackupCounts({ entryCount, photoCount }: BackupCountsProps): ReactNode {
  return (
    <>
      <Divider />
      <Figures
        items={[
          createFigure(entryCount, 'Entry', 'Entries'),
          createFigure(photoCount, 'Photo', 'Photos'),
        ]}
      />
    </>
  );
}
