import type { ReactNode } from 'react';
import { Figures } from '@/ui/Figures';
import { Divider } from '@/ui/layout';

/** Footer of a backup card. An undefined count renders as a dash. */
export function BackupCounts({
  records,
  photos,
}: {
  records?: number;
  photos?: number;
}): ReactNode {
  return (
    <>
      <Divider />
      <Figures
        items={[
          { value: records ?? '–', label: records === 1 ? 'Record' : 'Records' },
          { value: photos ?? '–', label: photos === 1 ? 'Photo' : 'Photos' },
        ]}
      />
    </>
  );
}
