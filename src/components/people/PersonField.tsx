import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { Problem } from '@/domain/problem';
import { useApp, useEntitlement } from '@/state/hooks';
import { pastelFor } from '@/theme/tokens';
import { Pill } from '@/ui/Choices';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { TextBox } from '@/ui/TextField';
import { useAttempt } from '@/ui/useAttempt';
import type { Fields } from '../editor/useFields';
import { editorRoute } from '../records/kindLooks';
import type { PersonValues } from './personValues';
import { usePersonName } from './usePersonName';
import { usePersonSearch } from './usePersonSearch';

const LABEL = 'With';

/** Selects a recent person in one tap, finds any other by name, or creates a new one. */
export function PersonField({ form }: { form: Fields<PersonValues> }): ReactNode {
  const { edits, services } = useApp();
  const canCreate = useEntitlement('single').active;
  const { run } = useAttempt();
  const personId = form.field('personId');
  const personName = form.field('personName');
  const typedName = personName.value.trim();
  const selectedName = usePersonName(typedName ? null : personId.value);
  const { options, exactMatchIds, isLoading } = usePersonSearch(typedName);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function changeName(text: string): void {
    setIsSearchOpen(true);
    personName.onChange(text);
    if (!text.trim()) personId.onChange('');
    else if (!typedName) personId.onChange(services.crypto.uuid());
  }

  function selectPerson(id: string): void {
    setIsSearchOpen(false);
    personName.onChange('');
    personId.onChange(id);
  }

  async function createPerson(): Promise<void> {
    if (!canCreate) throw new Problem('Adding someone new needs a subscription.');
    const id = personId.value;
    await edits.save({ journalId: PERSONAL, kind: 'person', id }, { name: typedName });
    selectPerson(id);
  }

  async function resolveTypedName(): Promise<void> {
    if (!typedName) return;
    const [matchId] = exactMatchIds;
    if (matchId && exactMatchIds.length === 1) return selectPerson(matchId);
    if (options.length === 0) return createPerson();
    throw new Problem(`Tap the person you mean by “${typedName}”, or add them.`);
  }

  const { beforeSubmit } = form;
  const onBeforeSubmit = useEffectEvent(resolveTypedName);
  useEffect(() => beforeSubmit(() => onBeforeSubmit()), [beforeSubmit]);

  // Without an entitlement, the person editor shows the paywall.
  const addPerson = () =>
    canCreate ? run(createPerson) : router.navigate(editorRoute('person', { name: typedName }));
  const showsInput = isSearchOpen || typedName !== '' || (!isLoading && options.length === 0);
  // The ranking changes when the dates arrive, so no option is rendered before that.
  const pills = isLoading ? [] : [...options];
  if (selectedName && !pills.some(({ id }) => id === personId.value)) {
    pills.unshift({ id: personId.value, label: selectedName });
  }
  const error = personName.error ?? personId.error;

  return (
    <Field label={LABEL} error={error}>
      {showsInput && (
        <TextBox
          label="Find or add a person"
          placeholder="Their name or nickname"
          autoCapitalize="words"
          autoComplete="off"
          autoFocus={isSearchOpen}
          returnKeyType="done"
          value={personName.value}
          onChange={changeName}
          error={error}
          onSubmitEditing={() => run(resolveTypedName)}
        />
      )}
      <Row role="group" aria-label={LABEL} wrap gap="sm">
        {pills.map(({ id, label }) => (
          <Pill
            key={id}
            label={label}
            tone={pastelFor(id)}
            selected={id === personId.value}
            onPress={() => selectPerson(id)}
          />
        ))}
        {typedName !== '' && !error && (
          <Pill label={`Add “${typedName}”`} icon="add" onPress={addPerson} />
        )}
        {!showsInput && (
          <Pill
            label="Someone else"
            icon="person-add-outline"
            onPress={() => setIsSearchOpen(true)}
          />
        )}
      </Row>
    </Field>
  );
}
