import { createFormControl } from 'react-hook-form';
import { createStore } from 'zustand';

import type { Feedback } from '@/core/feedback/feedback-store';
import { keysOf } from '@/core/helpers/records';
import { createPad } from '@/core/pad/pad-store';

import { type Bar, holdsTyping } from '../../domain/draft';
import { type FieldName, isBarValue, isFieldName } from '../../domain/fields';
import { ROW_KINDS } from '../../domain/rows';
import type { Typed, Work } from '../../domain/typed';
import type { Edit, Editor, EditorState, Identity, Tool } from './editor';

/** Where an editor starts from. */
export interface Opening {
  readonly identity: Identity;
  readonly work: Work;
  readonly bar: Bar | null;
  readonly draftId: string;
  /** The work comes from a draft, so it is unsaved from the start. */
  readonly resumed: boolean;
  readonly notice: string | null;
}

function differs(one: Work, other: Work): boolean {
  return (
    ROW_KINDS.some((kind) => one.rows[kind] !== other.rows[kind]) ||
    keysOf(one.typed).some(
      (name) => !isBarValue(name) && one.typed[name] !== other.typed[name]
    )
  );
}

function inlineErrors(state: EditorState): Map<FieldName, string> {
  const { outcome, bar, barReading } = state;
  const shown = [
    ...outcome.issues.filter(({ kind }) => kind === 'invalid'),
    ...(barReading?.issues ?? []).filter(
      ({ kind }) => kind === 'invalid' || (kind === 'needed' && bar?.insisted)
    ),
  ];
  return new Map(
    shown.flatMap(({ field, message }) => (field ? [[field, message]] : []))
  );
}

export function createEditor(
  tool: Tool,
  opening: Opening,
  feedback: Feedback
): Editor {
  const pad = createPad();
  const form = createFormControl<Typed>({ defaultValues: opening.work.typed });
  // A form that no `useForm` owns only reports its values once subscribed to.
  form.subscribe({ formState: {}, callback: () => {} });

  const store = createStore<EditorState>(() => ({
    identity: opening.identity,
    typed: opening.work.typed,
    work: opening.work,
    outcome: tool.evaluate(opening.work),
    bar: opening.bar,
    barReading: null,
    stored: opening.resumed ? null : opening.work,
    dirty: opening.resumed,
    expanded: false,
    panel: null,
  }));

  let errors = new Map<FieldName, string>();
  function markFields(): void {
    const before = errors;
    errors = inlineErrors(store.getState());
    for (const name of before.keys()) {
      if (!errors.has(name)) form.clearErrors(name);
    }
    for (const [name, message] of errors) {
      if (before.get(name) !== message) form.setError(name, { message });
    }
  }

  function edit({ typed: values = {}, rows, bar: newBar }: Edit): void {
    for (const name of keysOf(values)) {
      const value = values[name];
      if (value !== undefined) form.setValue(name, value);
    }
    const state = store.getState();
    const { active } = pad.store.getState();
    const typing = isFieldName(active) ? active : null;
    const typed = keysOf(values).length ? form.getValues() : state.typed;
    const bar = newBar === undefined ? state.bar : newBar;
    const latest: Work = {
      ...state.work,
      typed,
      typing,
      rows: rows ? { ...state.work.rows, ...rows } : state.work.rows,
    };

    // A key in the entry bar changes no result, so it recalculates nothing.
    const formTyping = typing !== null && !isBarValue(typing) ? typing : null;
    const changed =
      differs(latest, state.work) || formTyping !== state.work.typing;
    const work = changed ? { ...latest, typing: formTyping } : state.work;

    store.setState({
      typed,
      work,
      bar,
      outcome: changed ? tool.evaluate(work) : state.outcome,
      barReading: (bar && tool.rowEntry?.read(latest, bar, work)) ?? null,
      dirty:
        state.stored === null ||
        differs(work, state.stored) ||
        holdsTyping(bar, typed),
    });
    markFields();
  }

  pad.store.subscribe(({ active }, before) => {
    if (active === before.active) return;
    if (active !== null) store.setState({ expanded: false });
    edit({});
  });
  edit({});

  // Never reused, so an undone removal goes back to where it was.
  const { ticket, deduction, check } = opening.work.rows;
  let lastOrder = Math.max(
    0,
    ...[...ticket, ...deduction, ...check].map(({ order }) => order)
  );

  return {
    tool,
    store,
    pad,
    feedback,
    edit,
    control: form.control,
    takeOrder: () => ++lastOrder,
    markSaved(stored, savedAt) {
      const identity = { ...store.getState().identity, savedAt };
      store.setState({ stored, identity });
      edit({});
    },
  };
}
