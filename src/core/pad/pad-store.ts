import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { requiredContext } from '../helpers/required-context';

/** A mounted field, as the keypad drives it. */
export interface PadTarget {
  focus(): void;
  blur(): void;
  type(characters: string): void;
  erase(): void;
  /** The text is left selected, so that typing replaces it. */
  fill(text: string): void;
  next(): void;
  switchToLetters(): void;
}

interface PadState {
  /** The field being typed in. */
  readonly active: string | null;
  readonly keypadOpen: boolean;
}

/** Joins one screen's fields to its keypad. */
export interface Pad {
  readonly store: StoreApi<PadState>;
  target(): PadTarget | undefined;
  mount(id: string, target: PadTarget): () => void;
  /** Focuses a field now, or as soon as it mounts. */
  focus(id: string): void;
  entered(id: string, keypadOpen: boolean): void;
  left(id: string): void;
  close(): void;
}

const CLOSED: PadState = { active: null, keypadOpen: false };

// A blur comes just before the next field's focus. Waiting this long keeps the
// keypad from closing and reopening between the two.
const HANDOVER_MS = 50;

export function createPad(): Pad {
  const store = createStore<PadState>(() => CLOSED);
  const targets = new Map<string, PadTarget>();
  let awaited: string | null = null;
  let closing: ReturnType<typeof setTimeout> | undefined;

  const target = (): PadTarget | undefined =>
    targets.get(store.getState().active ?? '');

  function left(id: string): void {
    if (store.getState().active !== id) return;
    clearTimeout(closing);
    closing = setTimeout(() => store.setState(CLOSED), HANDOVER_MS);
  }

  function focus(id: string): void {
    const mounted = targets.get(id);
    awaited = mounted ? null : id;
    mounted?.focus();
  }

  return {
    store,
    target,
    left,
    focus,
    mount(id, mounted) {
      targets.set(id, mounted);
      if (awaited === id) focus(id);
      return () => {
        targets.delete(id);
        left(id);
      };
    },
    entered(id, keypadOpen) {
      clearTimeout(closing);
      const now = { active: id, keypadOpen };
      if (!shallow(store.getState(), now)) store.setState(now);
    },
    close() {
      awaited = null;
      target()?.blur();
      store.setState(CLOSED);
    },
  };
}

export const [PadContext, usePad] = requiredContext<Pad>('the keypad');
