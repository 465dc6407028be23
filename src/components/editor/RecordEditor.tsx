import { useState, type ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { rulesOf, type DataOf, type Kind } from '@/domain/records/kinds';
import { useEntry } from '@/state/recordHooks';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { CreationGate } from '../paywall/CreationGate';
import { DeleteButton } from '../records/DeleteButton';
import { MissingRecord } from '../records/MissingRecord';
import { SubmitButton } from './SubmitButton';
import type { Fields } from './useFields';
import { useRecordForm, type RecordFormOptions } from './useRecordForm';

interface RecordEditorProps<K extends Kind, Values> extends RecordFormOptions<K, Values> {
  /** "New memory" or "Edit memory", unless named. */
  title?: string;
  saveLabel?: string;
  /** For kinds that have no detail screen to delete from. */
  deletable?: boolean;
  /** In place of going back. */
  onSaved?: ((id: string, data: DataOf<K>) => unknown) | undefined;
  children(form: Fields<Values>): ReactNode;
}

/** The screen that adds or edits any record. A new one is behind the paywall; an edit never is. */
export function RecordEditor<K extends Kind, Values extends object>(
  props: RecordEditorProps<K, Values>,
): ReactNode {
  const { journalId, kind, id } = props;
  const { entry, ...loading } = useEntry(journalId, kind, id);
  const [restarts, setRestarts] = useState(0);
  // The editor stays open even if the record is deleted elsewhere meanwhile.
  const [known, setKnown] = useState(entry?.data);
  if (entry && entry.data !== known) setKnown(entry.data);

  const editor = (
    <Editor key={restarts} {...props} current={known} restart={() => setRestarts(restarts + 1)} />
  );
  if (id) return known ? editor : <MissingRecord kind={kind} loading={loading} />;
  return <CreationGate area={journalId === PERSONAL ? 'single' : 'couple'}>{editor}</CreationGate>;
}

function Editor<K extends Kind, Values extends object>(
  props: RecordEditorProps<K, Values> & { current: DataOf<K> | undefined; restart(): void },
): ReactNode {
  const { journalId, kind, id, title, saveLabel = 'Save', deletable, onSaved = goBack } = props;
  const { ask } = useOverlays();
  const form = useRecordForm(props, props.current, onSaved);

  async function leave(): Promise<void> {
    const choice = form.isDirty
      ? await ask({
          title: 'Keep this as a draft?',
          message: "It isn't saved yet. A draft waits here until you come back.",
          answers: [
            { value: 'keep', label: 'Keep draft', variant: 'primary' },
            { value: 'discard', label: 'Discard', variant: 'danger' },
          ],
        })
      : 'discard';
    if (choice === 'discard') await form.dropDraft();
    if (choice) goBack();
  }

  return (
    <Screen
      title={title ?? `${id ? 'Edit' : 'New'} ${rulesOf(kind).noun}`}
      gap="lg"
      onBack={leave}
      buttons={deletable && id ? <DeleteButton record={{ journalId, kind, id }} /> : null}
      footer={<SubmitButton label={saveLabel} form={form} />}
    >
      {form.resumed && (
        <Notice
          icon="document-text-outline"
          message="Your draft is as you left it."
          action={{ label: 'Start over', onPress: () => form.dropDraft().then(props.restart) }}
        />
      )}
      {props.children(form)}
    </Screen>
  );
}
