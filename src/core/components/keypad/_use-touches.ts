import { type RefObject, useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';

import {
  isSecondTap,
  KEYPAD,
  rememberTap,
  type Tap,
} from '../../taps/second-tap';
import { CELLS, type Grid, type PadKey } from './_keys';
import { type Frame, keepTouches, measureOnPage, timeOf } from './_surface';

/** A key that closes the keypad never hears its finger lift. */
const LIKELY_HOLD_MS = 100;

interface Finger {
  readonly key: PadKey;
  readonly tap: Tap;
}

interface Touches {
  /** The keys that have a finger on them. */
  readonly held: readonly PadKey[];
  readonly handlers: ViewProps;
}

function keyAt(grid: Grid, frame: Frame, x: number, y: number): PadKey | null {
  const row = Math.floor((CELLS * (y - frame.top)) / frame.height);
  const column = Math.floor((CELLS * (x - frame.left)) / frame.width);
  return grid[row]?.[column] ?? null;
}

/**
 * Presses the key under each finger as it lands. The key is found by its place:
 * there is one responder at a time, and Android gives every finger the target
 * of the first.
 */
export function useTouches(
  surface: RefObject<View | null>,
  grid: Grid,
  press: (key: PadKey) => void
): Touches {
  const down = useRef(new Map<string, Finger>());
  const latest = useRef<Finger | null>(null);
  const [held, setHeld] = useState<readonly PadKey[]>([]);
  const showHeld = (): void =>
    setHeld(Array.from(down.current.values(), ({ key }) => key));

  useEffect(() => {
    if (surface.current) keepTouches(surface.current);
  }, [surface]);

  function land(event: GestureResponderEvent, frame: Frame): void {
    const timestamp = timeOf(event);
    const touches = Array.from(event.nativeEvent.changedTouches);
    for (const { identifier, pageX, pageY } of touches) {
      const key = keyAt(grid, frame, pageX, pageY);
      // iOS reports fingers that land together once for each view under them.
      const heard = down.current.get(identifier)?.tap.timestamp === timestamp;
      if (!key || heard) continue;
      const tap = { pageX, pageY, timestamp, repeats: KEYPAD, once: key.once };
      if (isSecondTap(tap)) continue;
      latest.current = { key, tap };
      down.current.set(identifier, latest.current);
      rememberTap({ ...tap, timestamp: timestamp + LIKELY_HOLD_MS });
      press(key);
    }
    showHeld();
  }

  function lift(event: GestureResponderEvent): void {
    for (const { identifier } of Array.from(event.nativeEvent.changedTouches)) {
      const finger = down.current.get(identifier);
      if (finger === latest.current)
        rememberTap({ ...finger.tap, timestamp: timeOf(event) });
      down.current.delete(identifier);
    }
    showHeld();
  }

  return {
    held,
    handlers: {
      onTouchStart(event) {
        if (surface.current)
          measureOnPage(surface.current, (frame) => land(event, frame));
      },
      onTouchEnd: lift,
      onTouchCancel: lift,
    },
  };
}
