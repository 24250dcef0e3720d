import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Pad } from '@/core/pad/pad-store';

interface ViewState {
  /** The results sheet is open over the form. */
  readonly expanded: boolean;
  /** A view that covers the whole editor, such as a long list. */
  readonly panel: ReactElement | null;
}

/** What covers an editor's form. None of it is saved. */
export interface EditorView {
  readonly store: StoreApi<ViewState>;
  setExpanded(expanded: boolean): void;
  showPanel(panel: ReactElement): void;
  /** Closes the sheet and any panel. */
  showForm(): void;
}

export function createView(pad: Pad): EditorView {
  const store = createStore<ViewState>(() => ({
    expanded: false,
    panel: null,
  }));
  return {
    store,
    setExpanded(expanded) {
      if (expanded) pad.close();
      store.setState({ expanded });
    },
    showPanel(panel) {
      pad.close();
      store.setState({ panel });
    },
    showForm: () => store.setState({ expanded: false, panel: null }),
  };
}
