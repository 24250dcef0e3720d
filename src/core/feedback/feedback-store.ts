import { createStore, type StoreApi } from 'zustand';

import type { Fault } from '../faults';
import { requiredContext } from '../helpers/required-context';
import { words } from '../words';

export interface Toast {
  readonly tone: 'done' | 'error';
  readonly title: string;
  readonly message?: string;
  readonly action?: { readonly label: string; readonly run: () => void };
}

export interface Answer<Id extends string = string> {
  /** Also the button's `testID`. */
  readonly id: Id;
  readonly label: string;
  readonly destructive?: boolean;
}

export interface Question<Id extends string = string> {
  readonly title: string;
  readonly message: string;
  readonly answers: readonly Answer<Id>[];
}

interface FeedbackState {
  readonly toast: Toast | null;
  readonly question:
    (Question & { readonly reply: (id: string | null) => void }) | null;
}

interface Confirmation {
  readonly title: string;
  readonly message: string;
  readonly confirm: string;
}

/** Toasts and prompts, for the whole app. */
export interface Feedback {
  readonly store: StoreApi<FeedbackState>;
  toast(toast: Toast | null): void;
  showFault(fault: Fault, action?: Toast['action']): void;
  /** Resolves with the answer's id, or null when dismissed. */
  ask<Id extends string>(question: Question<Id>): Promise<Id | null>;
  confirm(confirmation: Confirmation): Promise<boolean>;
}

export function createFeedback(): Feedback {
  const store = createStore<FeedbackState>(() => ({
    toast: null,
    question: null,
  }));

  function ask<Id extends string>(question: Question<Id>): Promise<Id | null> {
    store.getState().question?.reply(null);
    return new Promise((resolve) => {
      const reply = (id: string | null): void => {
        store.setState({ question: null });
        resolve(question.answers.find((one) => one.id === id)?.id ?? null);
      };
      store.setState({ question: { ...question, reply } });
    });
  }

  return {
    store,
    ask,
    toast: (toast) => store.setState({ toast }),
    showFault: (fault, action) =>
      store.setState({
        toast: { tone: 'error', ...words.faults[fault.kind], action },
      }),
    confirm: async ({ title, message, confirm }) =>
      (await ask({
        title,
        message,
        answers: [
          { id: 'dialog-confirm', label: confirm, destructive: true },
          { id: 'dialog-cancel', label: words.common.cancel },
        ],
      })) === 'dialog-confirm',
  };
}

export const [FeedbackContext, useFeedback] =
  requiredContext<Feedback>('feedback');
