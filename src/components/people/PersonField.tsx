import { router } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { Problem } from '@/domain/problem';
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

const MOST_OFFERED = 4;

interface PersonFieldProps extends FieldProps<string> {
  /** The form's, so that Save takes a name that was typed and left there. */
  beforeSubmit?: (step: () => Promise<unknown>) => () => void;
}

/** Chooses a person's id: a recent one in a tap, any other by name, or a new one on the spot. */
export function PersonField({
  value,
  onChange,
  beforeSubmit,
  ...labels
}: PersonFieldProps): ReactNode {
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

  async function add(): Promise<void> {
    const name = typed ?? '';
    if (!canCreate) throw new Problem('Adding someone new needs a subscription.');
    const id = services.crypto.uuid();
    await edits.save({ journalId: PERSONAL, kind: 'person', id }, { name });
    choose(id);
  }

  async function takeTyped(): Promise<void> {
    if (!sought) return;
    const [only, another] = namesakes;
    if (only && !another) return choose(only.id);
    if (!only && alike.length === 0) return add();
    throw new Problem(`Tap the person you mean by “${typed?.trim()}”, or add them.`);
  }

  const takeOnSave = useEffectEvent(takeTyped);
  useEffect(() => beforeSubmit?.(() => takeOnSave()), [beforeSubmit]);

  const pressAdd = () =>
    canCreate ? run(add) : router.navigate(editorRoute('person', { name: typed ?? '' }));
  const error = newName?.error?.issues[0]?.message ?? labels.error;

  return (
    <Field {...labels} error={error}>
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
          error={error}
          onSubmitEditing={() => run(takeTyped)}
        />
      )}
      <Row role="group" aria-label={labels.label} wrap gap="sm">
        {offered.map((id) => (
          <PersonPill key={id} id={id} selected={id === value} onPress={() => choose(id)} />
        ))}
        {newName?.data ? (
          <Pill label={`Add “${newName.data}”`} icon="add" onPress={pressAdd} />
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
