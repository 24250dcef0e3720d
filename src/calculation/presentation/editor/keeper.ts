import { requiredContext } from '@/core/helpers/required-context';
import { words } from '@/core/words';

import { problemsOf } from '../../domain/outcome';
import type { Repository } from '../../domain/repository';
import { inputsFrom } from '../../domain/typed';
import type { Editor } from './editor';

const DRAFT_DELAY_MS = 300;

/** Gets an editor's work into storage: the record on Save, a draft meanwhile. */
export interface Keeper {
  /** Resolves true when everything that was typed is saved. */
  save(): Promise<boolean>;
  /** Writes a waiting draft at once. */
  flush(): void;
  /** Drops the draft, and writes no other. */
  discard(): Promise<void>;
  /** Follows edits until the returned function is called. */
  watch(): () => void;
}

export function createKeeper(
  editor: Editor,
  repository: Repository,
  draftId: string
): Keeper {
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
    const { identity, typed, work, bar, dirty } = store.getState();
    const written = dirty
      ? repository.saveDraft({
          id: draftId,
          calcId: identity.id,
          tool: tool.id,
          title: typed.title,
          material: typed.material,
          createdAt: identity.createdAt,
          updatedAt: new Date().toISOString(),
          body: {
            savedAt: identity.savedAt,
            stationStyle: work.stationStyle,
            rows: work.rows,
            typed,
            bar,
          },
        })
      : repository.removeDraft(draftId);

    void written.match(
      () => (faultShown = false),
      () => {
        if (!faultShown && dirty) feedback.showFault({ kind: 'draftFailed' });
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

  async function saveOnce(): Promise<boolean> {
    const unadded = tool.rowEntry?.settle(editor) ?? null;
    const { identity, work, outcome } = store.getState();
    const updatedAt = new Date().toISOString();
    cancel();

    const saved = await repository.save(
      {
        id: identity.id,
        tool: tool.id,
        createdAt: identity.createdAt,
        updatedAt,
        inputs: inputsFrom(work.typed, work.stationStyle),
        rows: work.rows,
        result: {
          ...outcome.result,
          complete: problemsOf(outcome).length === 0,
        },
      },
      draftId
    );
    if (saved.isErr()) {
      // The draft may well fail too, and must not replace this message.
      faultShown = true;
      feedback.showFault(saved.error);
    } else {
      editor.markSaved(work, updatedAt);
      feedback.toast(
        unadded
          ? {
              tone: 'error',
              title: words.editor.savedWithout,
              message: words.common.named(unadded.label, unadded.message),
            }
          : { tone: 'done', title: words.editor.saved }
      );
    }
    const { dirty } = store.getState();
    if (dirty) writeDraft();
    return saved.isOk() && !dirty;
  }

  return {
    flush,
    save: () => (saving ??= saveOnce().finally(() => (saving = null))),
    async discard() {
      discarded = true;
      cancel();
      await repository.removeDraft(draftId);
    },
    watch() {
      const stop = store.subscribe((now, before) => {
        const edited =
          now.typed !== before.typed ||
          now.work.rows !== before.work.rows ||
          now.bar !== before.bar;
        if (edited && (now.dirty || before.dirty)) schedule();
      });
      return () => {
        stop();
        flush();
      };
    },
  };
}

export const [KeeperContext, useKeeper] = requiredContext<Keeper>('the keeper');
