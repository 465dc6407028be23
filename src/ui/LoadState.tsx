import type { ReactNode } from 'react';
import type { Loading } from '@/state/recordHooks';
import { Notice } from './Notice';
import { Spinner } from './Progress';

/** What to show in place of records that are not here yet, or could not be read. */
export function LoadState({ status, retry }: Loading): ReactNode {
  switch (status) {
    case 'ready':
      return null;
    case 'loading':
      return <Spinner />;
    case 'failed':
      return (
        <Notice
          tone="danger"
          message="This part of your journal couldn't be read. Nothing was changed."
          action={{ label: 'Retry', onPress: retry }}
        />
      );
    case 'damaged':
      return (
        <Notice
          tone="danger"
          message="Some entries on this phone are damaged and can't be shown. A backup can restore them."
        />
      );
  }
}
