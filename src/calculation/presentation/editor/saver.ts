import { dotted } from '@/core/helpers/lists';
import { requiredContext } from '@/core/helpers/required-context';
import { words } from '@/core/words';

import { type Cached, filingOf, titleOf } from '../../domain/calculation';
import { storedValuesOf } from '../../domain/form-values';
import {
  isDensityUnchosen,
  readingOf,
  readingText,
} from '../../domain/material/density';
import { type Issue, type Outcome, problemsOf } from '../../domain/outcome';
import type { Repository } from '../../domain/repository';
import type { Inputs } from '../../domain/tool';
import { afterCommit, type Editor } from './editor';

const DRAFT_DELAY_MS = 300;

/** Gets an editor's inputs into storage: the record on Save, a draft meanwhile. */
export interface Saver {
  /** Resolves true when everything that was typed is saved. */
  save(): Promise<boolean>;
  /** The save that is under way, if one is. */
  underWay(): Promise<boolean> | null;
  /** Writes a waiting draft at once. */
  flush(): void;
  /** Drops the draft, and writes no other. */
  discard(): Promise<void>;
  isDiscarded(): boolean;
  /** Follows edits until the returned function is called. */
  watch(): () => void;
}

function cachedResultOf(
  outcome: Outcome,
  { values }: Inputs
): Cached['result'] {
  return {
    ...outcome.result,
    unfinished: outcome.unfinished !== undefined,
    densityUnchosen: isDensityUnchosen(values),
    complete: problemsOf(outcome).length === 0,
  };
}

/** What a draft is filed under, and its figures or else its headline. */
function gistOf(
  { tool, store }: Editor,
  inputs: Inputs,
  outcome: Outcome
): string {
  const { identity } = store.getState();
  const { material } = inputs.values;
  const { headline } = outcome;
  return dotted([
    filingOf(tool, inputs.values, identity.createdAt).name,
    tool.summarize({ material, result: cachedResultOf(outcome, inputs) }) ||
      (headline && readingText(readingOf(headline))),
  ]);
}

export function createSaver(
  editor: Editor,
  repository: Repository,
  draftId: string
): Saver {
  const { store, feedback, tool } = editor;
  let timer: ReturnType<typeof setTimeout> | null = null;
  let saving: Promise<boolean> | null = null;
  let discarded = false;
  let faultShown = false;

  function cancel(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function writeDraft(): void {
    cancel();
    const { identity, bar, dirty, outcome } = store.getState();
    const agreed = editor.rowEntry?.agreed(editor);
    const inputs = agreed ?? editor.getInputs();
    const { values, rows, stationStyle } = inputs;
    const written = dirty
      ? repository.saveDraft({
          id: draftId,
          calcId: identity.id,
          tool: tool.id,
          title: titleOf(tool, values, identity.createdAt),
          gist: gistOf(
            editor,
            inputs,
            agreed ? tool.evaluate(agreed) : outcome
          ),
          material: values.material,
          createdAt: identity.createdAt,
          updatedAt: new Date().toISOString(),
          body: {
            savedAt: identity.savedAt,
            stationStyle,
            values,
            rows,
            bar,
            barValues: bar ? editor.barForm.getValues() : {},
          },
        })
      : repository.removeDraft(draftId);

    void written.match(
      () => (faultShown = false),
      (fault) => {
        if (!faultShown && dirty) feedback.showFault(fault);
        faultShown = true;
      }
    );
  }

  // Not restarted by later edits, so steady typing cannot put it off.
  function schedule(): void {
    if (!discarded) timer ??= setTimeout(writeDraft, DRAFT_DELAY_MS);
  }

  function flush(): void {
    if (timer !== null) writeDraft();
  }

  async function write(unadded: Issue | null): Promise<boolean> {
    const { identity, outcome, dirty: edited } = store.getState();
    // Saving again would only date an untouched record today.
    if (!edited && identity.savedAt !== null) return true;
    const inputs = editor.getInputs();
    const updatedAt = new Date().toISOString();
    cancel();

    const saved = await repository.save(
      {
        id: identity.id,
        tool: tool.id,
        createdAt: identity.createdAt,
        updatedAt,
        inputs: storedValuesOf(tool.fields, inputs),
        rows: inputs.rows,
        result: cachedResultOf(outcome, inputs),
      },
      draftId
    );
    if (saved.isErr()) {
      // The draft may well fail too, and must not replace this message.
      faultShown = true;
      feedback.showFault(saved.error);
    } else {
      editor.markSaved(inputs, updatedAt);
      feedback.toast(
        unadded && {
          tone: 'error',
          title: words.editor.savedWithout,
          message: words.common.named(unadded.label, unadded.message),
        }
      );
    }
    const { dirty } = store.getState();
    if (dirty) writeDraft();
    return saved.isOk() && !dirty;
  }

  return {
    flush,
    underWay: () => saving,
    isDiscarded: () => discarded,
    save: () =>
      (saving ??= new Promise<boolean>((saved) =>
        afterCommit(editor, (unadded) => saved(write(unadded)))
      ).finally(() => (saving = null))),
    async discard() {
      discarded = true;
      cancel();
      await repository.removeDraft(draftId);
    },
    watch() {
      const onEdit = (): void => {
        if (store.getState().dirty) schedule();
      };
      const stops = [
        editor.form.subscribe(onEdit),
        editor.barForm.subscribe(onEdit),
        store.subscribe((now, before) => {
          const changed =
            now.rows !== before.rows ||
            now.bar !== before.bar ||
            now.dirty !== before.dirty;
          if (changed && (now.dirty || before.dirty)) schedule();
          // A row is written at once, as soon as the command that made it ends.
          if (now.rows !== before.rows) {
            void Promise.resolve().then(() => {
              if (saving === null) flush();
            });
          }
        }),
      ];
      return () => {
        for (const stop of stops) stop();
        flush();
      };
    },
  };
}

export const [SaverContext, useSaver] = requiredContext<Saver>('the saver');
