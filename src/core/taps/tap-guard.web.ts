// In a browser one set of listeners guards the whole page, inputs included.
import type { PressableProps, ViewProps } from 'react-native';

import { isSecondTap, rememberTap, type Tap } from './second-tap';

/** A pointer that travels further than this was dragging, not clicking. */
const CLICK_SLOP = 24;
const FIRST = { capture: true };

let down: { readonly tap: Tap; readonly second: boolean } | null = null;

function swallow(event: Event): void {
  event.preventDefault();
  event.stopPropagation();
}

function onPointerDown(event: PointerEvent): void {
  const { pageX, pageY, timeStamp, target, pointerType } = event;
  const control =
    target instanceof Element
      ? target.closest<HTMLElement>('[data-repeats]')
      : null;
  const repeats = control?.dataset.repeats;
  const tap = { pageX, pageY, timestamp: timeStamp, repeats };
  const pointer = pointerType === 'mouse' ? 'mouse' : 'finger';
  down = { tap, second: isSecondTap(tap, pointer) };
}

/** This is the event that moves focus, after a touch too. */
function onMouseDown(event: MouseEvent): void {
  if (down?.second) swallow(event);
}

function onClick(event: MouseEvent): void {
  const press = down;
  down = null;
  // A keyboard or a screen reader clicks with no pointer.
  if (press === null || event.detail === 0) return;
  const { tap, second } = press;
  // A row moves with the mouse that drags it, so the release clicks it.
  const dragged =
    Math.hypot(event.pageX - tap.pageX, event.pageY - tap.pageY) > CLICK_SLOP;
  if (second) swallow(event);
  else if (dragged) event.stopPropagation();
  else rememberTap({ ...tap, timestamp: event.timeStamp });
}

window.addEventListener('pointerdown', onPointerDown, FIRST);
window.addEventListener('mousedown', onMouseDown, FIRST);
window.addEventListener('click', onClick, FIRST);
for (const typing of ['keydown', 'input'])
  window.addEventListener(typing, () => rememberTap(null), FIRST);

export function useGuardedPress(
  onPress: PressableProps['onPress'],
  repeats: Tap['repeats']
): Pick<PressableProps, 'onPress'> & { readonly dataSet: object } {
  return { onPress, dataSet: { repeats } };
}

export const GUARDS_CHILDREN: ViewProps = {};
