import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { Feedback } from '@/core/feedback/feedback-store';
import type { Pad } from '@/core/pad/pad-store';

interface ViewState {
  /** The tool's side question is open in the entry bar's place. */
  readonly sideQuestion: boolean;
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
  askSideQuestion(): void;
  /** Closes the sheet, the side question and any panel. */
  showForm(): void;
}

const FORM_ONLY: ViewState = {
  sideQuestion: false,
  expanded: false,
  panel: null,
};

export function createView(pad: Pad, feedback: Feedback): EditorView {
  const store = createStore<ViewState>(() => FORM_ONLY);
  return {
    store,
    setExpanded(expanded) {
      if (expanded) pad.close();
      store.setState({ expanded });
    },
    showPanel(panel) {
      pad.close();
      // It would move over the panel's title.
      feedback.toast(null);
      store.setState({ panel });
    },
    askSideQuestion: () => store.setState({ ...FORM_ONLY, sideQuestion: true }),
    showForm: () => store.setState(FORM_ONLY),
  };
}
