import { createStore, type StoreApi } from 'zustand';

import type { Fault } from '../faults';
import { requiredContext } from '../helpers/required-context';
import { words } from '../words';
import { copyFault, describeCause } from './fault-details';

export interface Toast {
  readonly tone: 'done' | 'error';
  readonly title: string;
  readonly message?: string;
  readonly action?: { readonly label: string; readonly run: () => void };
  /** Opens the cause of a failure. */
  readonly onDetails?: () => void;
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

export interface FeedbackState {
  readonly toast: Toast | null;
  /** How many places in view will show a toast themselves. */
  readonly hosts: number;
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
    hosts: 0,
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

  const toast = (next: Toast | null): void => store.setState({ toast: next });

  function showFault(fault: Fault, action?: Toast['action']): void {
    const onDetails =
      fault.cause === undefined ? undefined : () => void showDetails(fault);
    toast({ tone: 'error', ...words.faults[fault.kind], action, onDetails });
  }

  async function showDetails(fault: Fault): Promise<void> {
    const { common, faultDetails, faults } = words;
    const answer = await ask({
      title: faults[fault.kind].title,
      message: describeCause(fault.cause),
      answers: [
        { id: 'copy-fault', label: faultDetails.copy },
        { id: 'dialog-cancel', label: common.close },
      ],
    });
    if (answer !== 'copy-fault') return;
    if (await copyFault(fault))
      toast({ tone: 'done', title: faultDetails.copied });
    else showFault({ kind: 'copyFailed' });
  }

  return {
    store,
    ask,
    toast,
    showFault,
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
