import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, Platform, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { keysAfter, type Mask } from '../../pad/masked-keys';
import { usePad } from '../../pad/pad-store';
import { select, watchReplacing } from './_selection';

export interface Typing {
  /** Also the input's `testID`. */
  readonly id: string;
  /** The keys pressed. */
  readonly keys: string;
  /** Typed on the app's keypad rather than the system's keyboard. */
  readonly keypad: boolean;
  readonly mask?: Mask;
  readonly onChange: (keys: string) => void;
  readonly onNext: () => void;
}

interface Wired {
  readonly shown: string;
  readonly systemKeyboard: boolean;
  readonly focus: () => void;
  readonly onFocus: () => void;
  readonly onBlur: () => void;
  readonly onChangeText: (text: string) => void;
}

/** Lets the keypad, a hardware keyboard and paste all type in one input. */
export function usePadTarget(
  input: RefObject<TextInput | null>,
  { id, keys, keypad, mask, onChange, onNext }: Typing
): Wired {
  const pad = usePad();
  const active = useStore(pad.store, (state) => state.active === id);
  const [letters, setLetters] = useState(false);
  const replacing = useRef(false);
  const refocusing = useRef(false);
  const unreported = useRef(false);
  const caretToEnd = useRef(false);
  const shown = mask ? mask.show(keys) : keys;
  const systemKeyboard = !keypad || letters;

  function enter(): void {
    pad.entered(id, !systemKeyboard);
    replacing.current = keypad;
    if (keypad && input.current) select(input.current, 0, shown.length);
  }

  function focus(): void {
    // Android leaves its keyboard up when focus comes from a text field.
    if (!systemKeyboard && Keyboard.isVisible()) Keyboard.dismiss();
    unreported.current ||= !input.current?.isFocused();
    input.current?.focus();
    enter();
  }

  const write = useEffectEvent((edit: (kept: string) => string) => {
    const kept = replacing.current ? '' : keys;
    replacing.current = false;
    caretToEnd.current = true;
    onChange(edit(kept));
  });
  const focusNow = useEffectEvent(focus);
  const next = useEffectEvent(onNext);

  useEffect(() => {
    if (!input.current) return;
    watchReplacing(input.current, (whole) => (replacing.current = whole));
  }, [input]);

  useEffect(
    () =>
      pad.mount(id, {
        focus: () => focusNow(),
        blur: () => input.current?.blur(),
        type: (characters) => write((kept) => kept + characters),
        erase: () => write((kept) => kept.slice(0, -1)),
        fill(text) {
          write(() => text);
          replacing.current = true;
        },
        next: () => next(),
        switchToLetters: () => setLetters(true),
      }),
    [id, input, pad]
  );

  useLayoutEffect(() => {
    if (!caretToEnd.current || !input.current) return;
    caretToEnd.current = false;
    select(input.current, replacing.current ? 0 : shown.length, shown.length);
  });

  // A phone only changes keyboards when the input is focused anew. Android runs
  // a frame's commands before its new props, so the focus waits for the blur.
  useEffect(() => {
    if (!letters) return;
    refocusing.current = true;
    pad.entered(id, false);
    input.current?.blur();
    return pad.store.subscribe(({ active: now }) => {
      if (now === id) return;
      refocusing.current = false;
      setLetters(false);
    });
  }, [id, input, letters, pad]);

  // Android's Back hides the keyboard, and leaves the input focused.
  useEffect(() => {
    if (Platform.OS !== 'android' || !active || !systemKeyboard) return;
    const hidden = Keyboard.addListener('keyboardDidHide', pad.close);
    return () => hidden.remove();
  }, [active, pad, systemKeyboard]);

  return {
    shown,
    systemKeyboard,
    focus,
    // A phone reports focus late. By then the keypad may have closed or gone on
    // to another field, or a key may be in, and must stay. With none, it selects
    // again: Android selects nothing in an input as it mounts.
    onFocus() {
      const entered = pad.store.getState().active === id;
      const stale = unreported.current && !entered;
      unreported.current = false;
      if (stale) return;
      if (entered && !replacing.current) pad.entered(id, !systemKeyboard);
      else enter();
    },
    onBlur() {
      if (!refocusing.current) return pad.left(id);
      refocusing.current = false;
      focus();
    },
    onChangeText(text) {
      const change = { keys, text, replacing: replacing.current };
      replacing.current = false;
      onChange(mask ? keysAfter(mask, change) : text);
    },
  };
}
