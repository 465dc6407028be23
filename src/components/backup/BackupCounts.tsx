import type { ReactNode } from 'react';
import { Figures } from '@/ui/Figures';
import { Divider } from '@/ui/layout';

interface BackupCountsProps {
  entryCount: number | undefined;
  photoCount: number | undefined;
}

/** Footer of a backup card. An undefined count renders as a dash. */
export function BackupCounts({ entryCount, photoCount }: BackupCountsProps): ReactNode {
  return (
    <>
      <Divider />
      <Figures
        items={[
          { value: entryCount ?? '–', label: entryCount === 1 ? 'Entry' : 'Entries' },
          { value: photoCount ?? '–', label: photoCount === 1 ? 'Photo' : 'Photos' },
        ]}
      />
    </>
  );
}
