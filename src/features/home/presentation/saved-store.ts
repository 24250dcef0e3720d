import { ResultAsync } from 'neverthrow';
import { createStore, type StoreApi } from 'zustand';

import type { Summary } from '@/calculation/domain/calculation';
import type { DraftSummary } from '@/calculation/domain/draft';
import type { Listed, Repository } from '@/calculation/domain/repository';
import type { Fault } from '@/core/faults';

/** Home reads this many records at first, and more as the list is scrolled. */
const PAGE = 40;

type SavedState =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly fault: Fault }
  | {
      readonly status: 'loaded';
      readonly records: readonly Listed<Summary>[];
      readonly drafts: readonly Listed<DraftSummary>[];
    };

export interface SavedStore {
  readonly store: StoreApi<SavedState>;
  refresh(): void;
  loadMore(): void;
}

export function createSavedStore(repository: Repository): SavedStore {
  const store = createStore<SavedState>(() => ({ status: 'loading' }));
  let limit = PAGE;

  function refresh(): void {
    // An editor may have just saved the first, so "none yet" is no longer known.
    const state = store.getState();
    if (
      state.status === 'loaded' &&
      state.records.length + state.drafts.length === 0
    )
      store.setState({ status: 'loading' }, true);

    void ResultAsync.combine([
      repository.list(limit),
      repository.listDrafts(),
    ]).match(
      ([records, drafts]) =>
        store.setState({ status: 'loaded', records, drafts }, true),
      (fault) => store.setState({ status: 'failed', fault }, true)
    );
  }

  return {
    store,
    refresh,
    loadMore() {
      const state = store.getState();
      if (state.status !== 'loaded' || state.records.length < limit) return;
      limit *= 2;
      refresh();
    },
  };
}
