import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import * as field from '@/domain/records/fields';
import { fold } from '@/domain/text';
import { useApp, useEntitlement } from '@/state/hooks';
import { pastelFor } from '@/theme/tokens';
import { Pill } from '@/ui/Choices';
import { Field, type FieldProps } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { TextBox } from '@/ui/TextField';
import { useAttempt } from '@/ui/useAttempt';
import { editorRoute } from '../records/kindLooks';
import { useAcquaintances } from './useAcquaintances';
import { usePersonName } from './usePersonName';

const MOST_OFFERED = 5;

/** Chooses a person's id: a recent one in a tap, any other by name, or a new one on the spot. */
export function PersonField({ value, onChange, ...labels }: FieldProps<string>): ReactNode {
  const { edits, services } = useApp();
  const canCreate = useEntitlement('single').active;
  const { run } = useAttempt();
  const { everyone, status } = useAcquaintances();
  const [typed, setTyped] = useState<string>();
  const named = useMemo(
    () => everyone.map(({ id, person }) => ({ id, name: fold(person.data.name) })),
    [everyone],
  );

  const sought = fold(typed ?? '');
  const namesakes = named.filter(({ name }) => name === sought);
  const alike = named.filter(({ name }) => name !== sought && name.includes(sought));
  const offered = [...namesakes, ...alike.slice(0, MOST_OFFERED)].map(({ id }) => id);
  if (value && !offered.includes(value)) offered.unshift(value);
  const newName = sought ? field.name.safeParse(typed) : undefined;
  const isTyping = typed !== undefined || (status === 'ready' && everyone.length === 0);

  function choose(id: string): void {
    setTyped(undefined);
    onChange(id);
  }

  async function add(name: string): Promise<void> {
    if (!canCreate) return router.navigate(editorRoute('person', { name }));
    const id = services.crypto.uuid();
    const saved = await run(() =>
      edits.save({ journalId: PERSONAL, kind: 'person', id }, { name }),
    );
    if (saved) choose(id);
  }

  function takeTyped(): void {
    if (namesakes[0]) choose(namesakes[0].id);
    else if (newName?.data) void add(newName.data);
  }

  return (
    <Field {...labels} error={newName?.error?.issues[0]?.message ?? labels.error}>
      {isTyping && (
        <TextBox
          label="Find or add a person"
          placeholder="Their name or nickname"
          autoCapitalize="words"
          autoComplete="off"
          autoFocus={typed !== undefined}
          returnKeyType="done"
          value={typed ?? ''}
          onChange={setTyped}
          onSubmitEditing={takeTyped}
        />
      )}
      <Row role="group" aria-label={labels.label} wrap gap="sm">
        {offered.map((id) => (
          <PersonPill key={id} id={id} selected={id === value} onPress={() => choose(id)} />
        ))}
        {newName?.data ? (
          <Pill label={`Add “${newName.data}”`} icon="add" onPress={() => add(newName.data)} />
        ) : null}
        {!isTyping && (
          <Pill label="Someone else" icon="person-add-outline" onPress={() => setTyped('')} />
        )}
      </Row>
    </Field>
  );
}

function PersonPill({
  id,
  ...pill
}: {
  id: string;
  selected: boolean;
  onPress(): void;
}): ReactNode {
  return <Pill label={usePersonName(id)} tone={pastelFor(id)} {...pill} />;
}
