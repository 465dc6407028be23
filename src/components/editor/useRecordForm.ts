import { useState } from 'react';
import type * as z from 'zod';
import { changedFields } from '@/domain/records/changes';
import { rulesOf, type DataOf, type Kind } from '@/domain/records/kinds';
import { getRecordKey } from '@/domain/records/record';
import { useApp } from '@/state/hooks';
import { checkValues, useFields, type Fields, type ToInput } from './useFields';

export interface RecordFormOptions<K extends Kind, Values> {
  kind: K;
  journalId: string;
  /** Absent for a new record. */
  id?: string | undefined;
  /** The id that a new record must take. It also gets a draft of its own. */
  newId?: string | undefined;
  /** Keeps the draft of a new record that starts out filled in apart from the usual one. */
  draftName?: string | undefined;
  /** The form's values for a record, or for a new one. */
  toValues(data: DataOf<K> | undefined): Values;
  /** Needed where the form's values differ from the record's data. */
  toInput?: ToInput<Values>;
}

interface RecordForm<Values> extends Fields<Values> {
  isDirty: boolean;
  /** The editor opened on a draft from earlier. */
  resumed: boolean;
  dropDraft(): Promise<void>;
}

/** A form for one record. It keeps a draft as the user types, and saves only what they changed. */
export function useRecordForm<K extends Kind, Values extends object>(
  {
    kind,
    journalId,
    id,
    newId,
    draftName = 'new',
    toValues,
    toInput,
  }: RecordFormOptions<K, Values>,
  current: DataOf<K> | undefined,
  onSaved: (id: string, data: DataOf<K>) => unknown,
): RecordForm<Values> {
  const { drafts, edits, services } = useApp();
  const key = getRecordKey({ journalId, kind, id: id ?? newId ?? draftName });
  const [opened] = useState(() => {
    const draft = drafts.getState()[key];
    return {
      draft,
      id: id ?? newId ?? draft?.id ?? services.crypto.uuid(),
      base: current && ((draft?.base ?? current) as DataOf<K>),
      values: toValues(current),
    };
  });
  const rules = { schema: rulesOf(kind).schema as z.ZodType<DataOf<K>>, toInput };
  const typedIn = (values: Values) => changedFields(opened.values, values);
  const isDirty = (values: Values) => Object.keys(typedIn(values)).length > 0;

  function storeDraft(values: Values | undefined): Promise<void> {
    const { id, base } = opened;
    const draft = values && { id, base, values: base ? typedIn(values) : values };
    // If the phone can't store the draft it can't store the record either, and Save will say so.
    return drafts.update({ [key]: draft }).catch(() => undefined);
  }

  const form = useFields({
    ...rules,
    initial: { ...opened.values, ...opened.draft?.values },
    onChange: (values) => storeDraft(isDirty(values) ? values : undefined),
    async onSubmit(data) {
      const before = opened.base && checkValues(rules, opened.values).data;
      const changes = before ? changedFields(before, data) : data;
      await edits.save({ journalId, kind, id: opened.id }, changes, opened.base);
      await storeDraft(undefined);
      services.system.haptic('success');
      await onSaved(opened.id, data);
    },
  });

  return {
    ...form,
    isDirty: isDirty(form.values),
    resumed: opened.draft !== undefined,
    dropDraft: () => storeDraft(undefined),
  };
}
