import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { rulesOf, type Kind } from '@/domain/records/kinds';
import type { Entry } from '@/domain/records/record';
import { capitalised } from '@/domain/text';
import { useCanEdit } from '@/state/journalHooks';
import { useEntry } from '@/state/recordHooks';
import { IconButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { DeleteButton } from './DeleteButton';
import { editorRoute, type ListedKind } from './kindLooks';
import { MissingRecord } from './MissingRecord';

interface RecordDetailProps<K extends Kind> {
  journalId: string;
  kind: K;
  id: string;
  children(entry: Entry<K>): ReactNode;
}

/** The screen that shows one record, with Edit and Delete where its journal allows them. */
export function RecordDetail<K extends ListedKind>({
  children,
  ...record
}: RecordDetailProps<K>): ReactNode {
  const { journalId, kind, id } = record;
  const { entry, ...loading } = useEntry(journalId, kind, id);
  const canEdit = useCanEdit(journalId);
  if (!entry) return <MissingRecord kind={kind} loading={loading} />;
  const buttons = canEdit && (
    <>
      <DeleteButton record={record} />
      <IconButton
        label="Edit"
        icon="create-outline"
        onPress={() => router.navigate(editorRoute(kind, { id }))}
      />
    </>
  );
  return (
    <Screen title={capitalised(rulesOf(kind).noun)} buttons={buttons}>
      {children(entry)}
    </Screen>
  );
}
