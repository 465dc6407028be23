import { useForm, useStore } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import type * as z from 'zod';
import { explain } from '@/domain/problem';

/** Turns what was typed into a schema's input, calling `reject` for what can't be read. */
export type ToInput<Values> = (
  values: Values,
  reject: (path: string, message: string) => void,
) => object;

export interface Fields<Values> {
  values: Values;
  /** Spread it into one of the kit's fields. */
  field<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; onChange(value: Values[Name]): void; error: string | undefined };
  /** For a change that arrives later, and so has to start from the value as it is by then. */
  update<Name extends keyof Values & string>(
    name: Name,
    next: (value: Values[Name]) => Values[Name],
  ): void;
  /** Holds a submit back until work that will change the values is done. */
  waitFor(work: Promise<unknown>): void;
  /** Lets a field settle what is half entered in it before each submit, until the result is called. */
  beforeSubmit(step: () => Promise<unknown>): () => void;
  /** The error on show for a path such as `places.0.lat`. */
  errorAt(path: string): string | undefined;
  submit(): Promise<void>;
  /** Spread it into the form's button. */
  submitButton: { onPress(): Promise<void>; disabled: boolean; busy: boolean };
  /** Why the last submit failed. */
  failure: string | undefined;
}

interface FieldsOptions<Values, Data> {
  initial: Values;
  schema: z.ZodType<Data>;
  toInput?: ToInput<Values> | undefined;
  onChange?(values: Values): void;
  onSubmit(data: Data): Promise<unknown>;
}

export function checkValues<Values extends object, Data>(
  { schema, toInput }: Pick<FieldsOptions<Values, Data>, 'schema' | 'toInput'>,
  values: Values,
): { data: Data | undefined; errors: Record<string, string> } {
  const errors: Record<string, string> = {};
  const input = toInput?.(values, (path, message) => (errors[path] ??= message)) ?? values;
  const { data, error } = schema.safeParse(input);
  error?.issues.forEach(({ path, message }) => (errors[path.join('.')] ??= message));
  return { data: Object.keys(errors).length === 0 ? data : undefined, errors };
}

/** A form. An empty field keeps quiet until it is touched or the form is sent. */
export function useFields<Values extends object, Data>(
  options: FieldsOptions<Values, Data>,
): Fields<Values> {
  const [defaultValues] = useState(options.initial as Record<string, unknown>);
  const [failure, setFailure] = useState<string>();
  const sending = useRef(false);
  const lastSteps = useRef(new Set<() => Promise<unknown>>());
  const unfinished = useRef<Promise<unknown>[]>([]);
  const form = useForm({
    defaultValues,
    async onSubmit({ formApi }) {
      await Promise.all(unfinished.current.splice(0));
      for (const step of [...lastSteps.current]) await step();
      const { data } = checkValues(options, formApi.state.values as Values);
      if (data !== undefined) await options.onSubmit(data);
    },
  });
  const state = useStore(form.store, (current) => current);
  const values = state.values as Values;
  const { errors } = checkValues(options, values);

  function errorAt(path: string): string | undefined {
    const [name = ''] = path.split('.');
    const isDue =
      state.submissionAttempts > 0 || state.fieldMeta[name]?.isTouched || state.values[name];
    return isDue ? errors[path] : undefined;
  }

  const update: Fields<Values>['update'] = (name, next) => {
    form.setFieldValue<string>(name, next((form.state.values as Values)[name]));
    setFailure(undefined);
    options.onChange?.(form.state.values as Values);
  };

  async function submit(): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setFailure(undefined);
    await form.handleSubmit().catch((error: unknown) => setFailure(explain(error)));
    sending.current = false;
  }

  return {
    values,
    field: (name) => ({
      value: values[name],
      onChange: (value) => update(name, () => value),
      error: errorAt(name),
    }),
    update,
    waitFor: (work) => void unfinished.current.push(work),
    beforeSubmit(step) {
      lastSteps.current.add(step);
      return () => void lastSteps.current.delete(step);
    },
    errorAt,
    submit,
    submitButton: {
      onPress: submit,
      disabled: Object.keys(errors).some(errorAt),
      busy: state.isSubmitting,
    },
    failure,
  };
}
