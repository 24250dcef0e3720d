// In a browser one set of listeners guards the whole page, inputs included.
import type { ViewProps } from 'react-native';

import type { PressProps } from '../components/tappable.types';
import { isSecondTap, rememberTap, type Tap } from './second-tap';

/** A pointer that travels further than this was dragging, not clicking. */
const CLICK_SLOP = 24;
const FIRST = { capture: true };

/** The pointer's latest press, and what it has turned out to be. */
let press: (Tap & { kind: 'tap' | 'second' | 'drag' }) | null = null;

function onPointerDown(event: PointerEvent): void {
  const { pageX, pageY, timeStamp, target, pointerType } = event;
  const control =
    target instanceof Element
      ? target.closest<HTMLElement>('[data-repeats], [data-tappable]')
      : null;
  const repeats = control?.dataset.repeats;
  const once = control?.dataset.once === 'true';
  const tap = { pageX, pageY, timestamp: timeStamp, repeats, once };
  const pointer = pointerType === 'mouse' ? 'mouse' : 'finger';
  press = { ...tap, kind: isSecondTap(tap, pointer) ? 'second' : 'tap' };
}

function onPointerUp({ pageX, pageY, timeStamp }: PointerEvent): void {
  if (press?.kind !== 'tap') return;
  if (Math.hypot(pageX - press.pageX, pageY - press.pageY) > CLICK_SLOP)
    press.kind = 'drag';
  else rememberTap({ ...press, timestamp: timeStamp });
}

/** `mousedown` moves focus and `click` acts, after a touch too. */
function onMouseEvent(event: MouseEvent): void {
  // A keyboard or a screen reader clicks with no pointer.
  if (press === null || press.kind === 'tap' || event.detail === 0) return;
  // A row moves with the mouse that drags it, so the release would click it.
  event.stopPropagation();
  if (press.kind === 'second') event.preventDefault();
  if (event.type === 'click') press = null;
}

window.addEventListener('pointerdown', onPointerDown, FIRST);
window.addEventListener('pointerup', onPointerUp, FIRST);
window.addEventListener('mousedown', onMouseEvent, FIRST);
window.addEventListener('click', onMouseEvent, FIRST);
for (const typing of ['keydown', 'input'])
  window.addEventListener(typing, () => rememberTap(null), FIRST);

export function useGuardedPress(
  onPress: PressProps['onPress'],
  repeats: Tap['repeats']
): PressProps {
  return { onPress, dataSet: { repeats } };
}

export const GUARDS_CHILDREN: ViewProps = {};
