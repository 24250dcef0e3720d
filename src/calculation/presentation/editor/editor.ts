import { type StoreApi, useStore } from 'zustand';

import type { Feedback } from '@/core/feedback/feedback-store';
import { requiredContext } from '@/core/helpers/required-context';
import type { Pad } from '@/core/pad/pad-store';

import type { Bar } from '../../domain/draft';
import { type Field, fieldNamed } from '../../domain/fields';
import type { Issue, Outcome, Validation } from '../../domain/outcome';
import type { Inputs, Tool, ToolTypes } from '../../domain/tool';
import type { Form } from './form';
import type { EditorView } from './view-store';

/** How a tool with rows takes part in the frame's entry bar. */
export interface RowEntry<Types extends ToolTypes = ToolTypes> {
  validate(
    editor: Editor<Types>,
    bar: Bar,
    outcome: Outcome<Types['numbers']>
  ): Validation;
  /** Opens the row that an issue names. */
  open(editor: Editor<Types>, issue: Issue): void;
  /** Done: adds or updates the bar's row, or shows why it cannot. */
  submit(editor: Editor<Types>): void;
  /**
   * Adds a row that was typed but not added, as Done would, and then goes on:
   * at once, unless the row has a question. `unadded` says why it stays open.
   */
  commit(editor: Editor<Types>, then: (unadded: Issue | null) => void): void;
  /** Commits and closes the bar, and goes on. Otherwise it says why not. */
  close(editor: Editor<Types>, then: () => void): void;
  /** Brings the bar up to date with rows that changed beneath it. */
  refresh(editor: Editor<Types>): void;
  /** The inputs without a change that awaits its question, if one does. A draft keeps these. */
  agreed(editor: Editor<Types>): Inputs<Types> | null;
  /** The form's values that follow from any change. */
  follow(inputs: Inputs<Types>): Partial<Types['values']>;
}

/** Which record the editor works on. */
export interface Identity {
  readonly id: string;
  readonly createdAt: string;
  readonly savedAt: string | null;
}

/** The last change, which can be taken back until the next. */
export interface Undo {
  readonly title: string;
  readonly message?: string;
  /** It shows plainly enough by itself, and is not announced. */
  readonly quiet?: boolean;
  /** The change was itself an Undo. */
  readonly undone?: boolean;
  run(): void;
}

export interface EditorState<Types extends ToolTypes = ToolTypes> {
  readonly identity: Identity;
  readonly rows: Types['rows'];
  readonly outcome: Outcome<Types['numbers']>;
  readonly bar: Bar | null;
  readonly barValidation: Validation | null;
  /** The bar holds something that the app did not put there. */
  readonly barEdited: boolean;
  /** There are edits that Save has not stored. */
  readonly dirty: boolean;
  readonly undo: Undo | null;
}

export interface Edit<Types extends ToolTypes = ToolTypes> {
  readonly values?: Partial<Types['values']>;
  readonly rows?: Partial<Types['rows']>;
  readonly bar?: Bar | null;
  readonly barValues?: Partial<Types['barValues']>;
  /** Takes the place of those two, where they follow from the edit's result. */
  barFor?(
    outcome: Outcome<Types['numbers']>
  ): Pick<Edit<Types>, 'bar' | 'barValues'>;
}

/** One open editor. */
export interface Editor<Types extends ToolTypes = ToolTypes> {
  readonly tool: Tool<Types>;
  readonly rowEntry: RowEntry<Types> | undefined;
  readonly form: Form<Types['values']>;
  readonly barForm: Form<Types['barValues']>;
  readonly stationStyle: Inputs['stationStyle'];
  readonly store: Pick<
    StoreApi<EditorState<Types>>,
    'getState' | 'getInitialState' | 'subscribe'
  >;
  readonly view: EditorView;
  readonly pad: Pad;
  readonly feedback: Feedback;
  /** The form's values and the rows, as they stand. */
  getInputs(): Inputs<Types>;
  /** Every edit goes through here, and recalculates once. */
  edit(edit: Edit<Types>): void;
  offerUndo(undo: Undo | null): void;
  markSaved(inputs: Inputs<Types>, savedAt: string): void;
}

export const [EditorContext, useEditor] = requiredContext<Editor>('the editor');

function isEditorOf<Types extends ToolTypes>(
  editor: { readonly tool: object },
  tool: Tool<Types>
): editor is Editor<Types> {
  return editor.tool === tool;
}

/** The editor, with the types of the tool that it is known to hold. */
export function useEditorOf<Types extends ToolTypes>(
  tool: Tool<Types>
): Editor<Types> {
  const editor: { readonly tool: object } = useEditor();
  if (!isEditorOf(editor, tool)) throw new Error(`Not a ${tool.id} editor`);
  return editor;
}

export function useEditorState<Value>(
  select: (state: EditorState) => Value
): Value {
  return useStore(useEditor().store, select);
}

export function isBarField({ tool }: Editor, name: string): boolean {
  return name in tool.barFields;
}

/** A field by its name: its declaration, its form, and how to change it. */
export function fieldIn(
  editor: Editor,
  name: string
): { field: Field; form: Form; setValue: (value: string) => void } {
  const inBar = isBarField(editor, name);
  return {
    field: fieldNamed(editor.tool[inBar ? 'barFields' : 'fields'], name),
    form: inBar ? editor.barForm : editor.form,
    setValue: (value) =>
      editor.edit({ [inBar ? 'barValues' : 'values']: { [name]: value } }),
  };
}

/** Goes on once any open row is added, or is known to stay open. */
export function afterCommit(
  editor: Editor,
  then: (unadded: Issue | null) => void
): void {
  if (editor.rowEntry) editor.rowEntry.commit(editor, then);
  else then(null);
}

/** Whether a field shows: exactly when the tool's calculation reads it. */
export function isShown(
  { outcome, barValidation }: EditorState,
  name: string
): boolean {
  return (
    outcome.fields.includes(name) ||
    (barValidation?.fields.includes(name) ?? false)
  );
}

/** What is wrong in the open row. No result stands while something is. */
export function barProblemOf({
  bar,
  barValidation,
}: EditorState): Issue | undefined {
  // Once Done is refused for a blank, a listed row's old value no longer stands.
  const emptied = bar?.submitted && bar.rowId !== null;
  return barValidation?.issues.find(
    ({ kind }) => kind === 'invalid' || (kind === 'needed' && emptied)
  );
}
