import type { ReactNode } from 'react';

export const MoveToVaultButton: (props: { photoId: string; journalId: string }) => ReactNode = () =>
  null;
