import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { type StoreApi, useStore } from 'zustand';

import type { Feedback } from '@/core/feedback/feedback-store';
import { requiredContext } from '@/core/helpers/required-context';
import type { Pad } from '@/core/pad/pad-store';

import type { Bar } from '../../domain/draft';
import type { ToolId } from '../../domain/fields';
import type { Issue, Outcome, Reading } from '../../domain/outcome';
import type { Rows } from '../../domain/rows';
import type { Typed, Work } from '../../domain/typed';

/** How a tool with rows takes part in the frame's entry bar. */
interface RowEntry {
  /** `latest` has the bar's keys; `work` is what the results come from. */
  read(latest: Work, bar: Bar, work: Work): Reading;
  /** Adds or updates the bar's row, or shows why it cannot. */
  finish(editor: Editor): void;
  /** Adds a row that was typed but not added. Returns why not, if it cannot. */
  settle(editor: Editor): Issue | null;
  open(editor: Editor, row: NonNullable<Issue['row']>): void;
}

/** What a tool gives the editor frame, besides its fields. */
export interface Tool {
  readonly id: ToolId;
  evaluate(work: Work): Outcome;
  readonly rowEntry?: RowEntry;
  /** The set-up to carry into "New from this", where the tool offers it. */
  setUpOf?(work: Work): Work;
}

/** Which record the editor works on. */
export interface Identity {
  readonly id: string;
  readonly createdAt: string;
  readonly savedAt: string | null;
}

export interface EditorState {
  readonly identity: Identity;
  /** The form's values now, the entry bar's included. */
  readonly typed: Typed;
  /** Keeps its identity while only the entry bar changes. */
  readonly work: Work;
  readonly outcome: Outcome;
  readonly bar: Bar | null;
  readonly barReading: Reading | null;
  /** What is in storage, or null for resumed edits. */
  readonly stored: Work | null;
  readonly dirty: boolean;
  /** The results sheet is open over the form. */
  readonly expanded: boolean;
  /** A view that covers the whole editor, such as a long list. */
  readonly panel: ReactElement | null;
}

export interface Edit {
  readonly typed?: Partial<Typed>;
  readonly rows?: Partial<Rows>;
  readonly bar?: Bar | null;
}

/** One open editor. */
export interface Editor {
  readonly tool: Tool;
  readonly control: Control<Typed>;
  readonly store: StoreApi<EditorState>;
  readonly pad: Pad;
  readonly feedback: Feedback;
  /** Every edit goes through here, and recalculates once. */
  edit(edit: Edit): void;
  markSaved(work: Work, savedAt: string): void;
  /** The next place in the sequence that tickets and checks share. */
  takeOrder(): number;
}

export const [EditorContext, useEditor] = requiredContext<Editor>('the editor');

export function useEditorState<Value>(
  select: (state: EditorState) => Value
): Value {
  return useStore(useEditor().store, select);
}

/** One of the form's values, re-rendering only when it changes. */
export function useTyped<Name extends keyof Typed>(name: Name): Typed[Name] {
  return useEditorState((state) => state.typed[name]);
}
