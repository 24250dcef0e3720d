import { type Ref, useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';

import {
  isSecondTap,
  KEYPAD,
  rememberTap,
  type Tap,
} from '../../taps/second-tap';
import { SCALES } from '../../tokens';
import { CELLS, type Grid, type PadKey } from './_keys';
import {
  type Frame,
  keepTouches,
  measureOnPage,
  setOpacity,
  timeOf,
} from './_surface';

/** A key that closes the keypad never hears its finger lift. */
const LIKELY_HOLD_MS = 100;

interface Finger {
  readonly tap: Tap;
  readonly view: View;
}

interface Touches {
  /** For the one view that holds all of the keys. */
  readonly surfaceProps: ViewProps & { readonly ref: Ref<View> };
  /** Each key puts its view here. */
  readonly views: WeakMap<PadKey, View | null>;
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
export function useTouches(grid: Grid, press: (key: PadKey) => void): Touches {
  const surface = useRef<View>(null);
  const [views] = useState(() => new WeakMap<PadKey, View | null>());
  const down = useRef(new Map<string, Finger>());
  const latest = useRef<Finger | null>(null);

  useEffect(() => {
    if (surface.current) keepTouches(surface.current);
  }, []);

  function land(event: GestureResponderEvent, frame: Frame): void {
    const timestamp = timeOf(event);
    const touches = Array.from(event.nativeEvent.changedTouches);
    for (const { identifier, pageX, pageY } of touches) {
      const key = keyAt(grid, frame, pageX, pageY);
      const view = key && views.get(key);
      // iOS reports fingers that land together once for each view under them.
      const heard = down.current.get(identifier)?.tap.timestamp === timestamp;
      if (!view || heard) continue;
      const tap = { pageX, pageY, timestamp, repeats: KEYPAD, once: key.once };
      if (isSecondTap(tap)) continue;
      latest.current = { tap, view };
      down.current.set(identifier, latest.current);
      rememberTap({ ...tap, timestamp: timestamp + LIKELY_HOLD_MS });
      setOpacity(view, SCALES.fadedOpacity);
      press(key);
    }
  }

  function lift(event: GestureResponderEvent): void {
    for (const { identifier } of Array.from(event.nativeEvent.changedTouches)) {
      const finger = down.current.get(identifier);
      if (!finger) continue;
      down.current.delete(identifier);
      setOpacity(finger.view, 1);
      if (finger === latest.current)
        rememberTap({ ...finger.tap, timestamp: timeOf(event) });
    }
  }

  return {
    views,
    surfaceProps: {
      ref: surface,
      onTouchStart(event) {
        if (surface.current)
          measureOnPage(surface.current, (frame) => land(event, frame));
      },
      onTouchEnd: lift,
      onTouchCancel: lift,
    },
  };
}
