import { useCallback, useSyncExternalStore } from 'react';
import { createFormControl, type FieldError } from 'react-hook-form';

import type { Issue } from '../../domain/outcome';

type AnyValues = Record<string, string | boolean>;

/** A react-hook-form form: the one home of its fields' text and messages. */
export interface Form<Values extends AnyValues = AnyValues> {
  getValues(): Values;
  getValue(name: string): string | boolean | undefined;
  setValues(values: Partial<Values>): void;
  /** Its `type` is the kind of issue. */
  getError(name: string): FieldError | undefined;
  /** Marks each issue's field, and clears the rest. The first for a field wins. */
  setErrors(issues: readonly Issue[]): void;
  /** Follows one field, or all of them. */
  subscribe(listener: () => void, name?: string): () => void;
}

export function createForm<Values extends AnyValues>(
  defaultValues: Values
): Form<Values> {
  const form = createFormControl<AnyValues>({ defaultValues });
  // Each of the library's own subscriptions copies the form at every key, so
  // there is one, and a change is passed on only to those who follow its field.
  const listeners = new Map<string | undefined, Set<() => void>>();
  let values: Values | null = null;
  let marked: readonly Issue[] = [];

  form.subscribe({
    formState: { values: true, errors: true },
    callback({ name }) {
      values = null;
      for (const key of name ? [name, undefined] : listeners.keys()) {
        for (const listener of listeners.get(key) ?? []) listener();
      }
    },
  });
  const getValues = (): Values =>
    (values ??= { ...defaultValues, ...form.getValues() });
  const getError = (name: string): FieldError | undefined =>
    form.getFieldState(name).error;

  return {
    getError,
    getValues,
    getValue: (name) => getValues()[name],
    setValues(changes) {
      const before = getValues();
      for (const [name, value] of Object.entries(changes)) {
        if (value !== undefined && value !== before[name])
          form.setValue(name, value);
      }
    },
    setErrors(issues) {
      const concerned = [...marked, ...issues];
      marked = issues;
      for (const { field: name = '' } of concerned) {
        if (!(name in defaultValues)) continue;
        const issue = issues.find(({ field }) => field === name);
        if (issue?.message === getError(name)?.message) continue;
        if (!issue) form.clearErrors(name);
        else form.setError(name, { type: issue.kind, message: issue.message });
      }
    },
    subscribe(listener, name) {
      const following = listeners.get(name) ?? new Set();
      listeners.set(name, following.add(listener));
      return () => following.delete(listener);
    },
  };
}

/** Something about one field, re-rendering only when that changes. */
export function useField<Value>(
  form: Form,
  name: string,
  select: () => Value
): Value {
  const subscribe = useCallback(
    (listener: () => void) => form.subscribe(listener, name),
    [form, name]
  );
  return useSyncExternalStore(subscribe, select);
}

/** A value derived from a form's values, re-rendering only when it changes. */
export function useFormValues<Values extends AnyValues, Value>(
  form: Form<Values>,
  select: (values: Values) => Value
): Value {
  return useSyncExternalStore(form.subscribe, () => select(form.getValues()));
}
