import { createStore } from 'zustand';

import type { Feedback } from '@/core/feedback/feedback-store';
import { mapValues } from '@/core/helpers/records';
import { createPad } from '@/core/pad/pad-store';

import type { Bar } from '../../domain/draft';
import { formValueOf } from '../../domain/form-values';
import type { Issue, Validation } from '../../domain/outcome';
import {
  type Inputs,
  type Rows,
  sameInputs,
  type Tool,
} from '../../domain/tool';
import type { Edit, Editor, EditorState, RowEntry } from './editor';
import { createForm } from './form';
import type { InitialState } from './initial-state';
import { createView } from './view-store';

/** What is marked at a field, errors first. A blank is one only after Done. */
function marked(validation: Validation | null, submitted = false): Issue[] {
  const issues = validation?.issues ?? [];
  return [
    ...issues.filter(
      ({ kind }) => kind === 'invalid' || (kind === 'needed' && submitted)
    ),
    ...issues.filter(({ kind }) => kind === 'warning'),
  ];
}

export function createEditor(
  { tool, rowEntry }: { readonly tool: Tool; readonly rowEntry?: RowEntry },
  initial: InitialState,
  feedback: Feedback
): Editor {
  const { stationStyle } = initial.inputs;
  const blankBar = mapValues(tool.barFields, (field) =>
    String(formValueOf(field, null, stationStyle))
  );
  const barNames = Object.keys(blankBar);
  const pad = createPad();
  const view = createView(pad, feedback);
  const form = createForm(initial.inputs.values);
  const barForm = createForm({ ...blankBar, ...initial.barValues });
  const store = createStore<EditorState>(() => ({
    identity: initial.identity,
    rows: initial.inputs.rows,
    outcome: tool.evaluate(initial.inputs),
    bar: initial.bar,
    barValidation: null,
    barEdited: false,
    dirty: initial.resumed,
    undo: null,
  }));
  let saved = initial.resumed ? null : initial.inputs;
  let evaluatedTyping: string | null = null;

  function inputsWith(rows: Rows): Inputs {
    const { active } = pad.store.getState();
    const typing = active !== null && active in tool.fields ? active : null;
    return { values: form.getValues(), rows, stationStyle, typing };
  }

  function differs(
    values: Edit['barValues'],
    { prefill }: Pick<Bar, 'prefill'>
  ): boolean {
    return barNames.some(
      (name) => values?.[name] !== (prefill[name] ?? blankBar[name])
    );
  }

  function edit(change: Edit): void {
    const state = store.getState();
    if (change.values) form.setValues(change.values);
    const rows = change.rows
      ? mapValues(state.rows, (list, kind) => change.rows?.[kind] ?? list)
      : state.rows;
    if ((change.rows ?? change.values) && rowEntry)
      form.setValues(rowEntry.follow(inputsWith(rows)));
    const inputs = inputsWith(rows);
    // A key in the entry bar changes no result, so it recalculates nothing.
    const stale =
      change.values ?? change.rows ?? inputs.typing !== evaluatedTyping;
    evaluatedTyping = inputs.typing;
    const outcome = stale ? tool.evaluate(inputs) : state.outcome;

    const { bar = state.bar, barValues } = change.barFor?.(outcome) ?? change;
    if (bar !== null && barValues) barForm.setValues(barValues);
    if (bar === null && state.bar !== null) barForm.setValues(blankBar);
    const barValidation =
      (bar && rowEntry?.validate(editor, bar, outcome)) ?? null;
    const barEdited =
      bar !== null &&
      (differs(barForm.getValues(), bar) ||
        (bar.under !== null && differs(bar.under.values, bar.under)));
    const dirty = saved === null || barEdited || !sameInputs(inputs, saved);

    form.setErrors(marked(outcome));
    barForm.setErrors(marked(barValidation, bar?.submitted));
    const undo = (change.values ?? change.rows) ? null : state.undo;
    store.setState({
      rows,
      outcome,
      bar,
      barValidation,
      barEdited,
      dirty,
      undo,
    });
  }

  const editor: Editor = {
    tool,
    rowEntry,
    form,
    barForm,
    stationStyle,
    store,
    view,
    pad,
    feedback,
    edit,
    getInputs: () => inputsWith(store.getState().rows),
    offerUndo: (undo) => store.setState({ undo }),
    markSaved(inputs, savedAt) {
      saved = inputs;
      store.setState({ identity: { ...store.getState().identity, savedAt } });
      edit({});
    },
  };

  pad.store.subscribe(({ active }, before) => {
    if (active === before.active) return;
    if (active !== null) view.setExpanded(false);
    edit({});
  });
  edit({});
  return editor;
}
