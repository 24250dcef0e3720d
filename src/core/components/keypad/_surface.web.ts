import type { GestureResponderEvent, View } from 'react-native';

import { KEYPAD, type Tap } from '../../taps/second-tap';
import type { Frame } from './_surface';

/** `measure` would report a timer later. */
export function measureOnPage(
  view: View,
  report: (frame: Frame) => void
): void {
  const { x, y, width, height } = view.getBoundingClientRect();
  report({ left: x + scrollX, top: y + scrollY, width, height });
}

export function timeOf({ timeStamp }: GestureResponderEvent): number {
  return timeStamp;
}

export function setOpacity(view: View, opacity: number): void {
  if (view instanceof HTMLElement)
    view.style.opacity = opacity < 1 ? String(opacity) : '';
}

/**
 * After a touch a browser clicks whatever then lies under it: the key again, or
 * what the key uncovered. React's own listener is passive, and cannot stop that.
 */
export function keepTouches(view: View): void {
  if (view instanceof HTMLElement)
    view.addEventListener('touchstart', (touch) => touch.preventDefault());
}

/** A mouse and a screen reader click. A keyboard types in the field itself. */
export function pressedWithoutTouch(
  press: () => void,
  { once }: Pick<Tap, 'once'>
): object {
  return {
    tabIndex: -1,
    onClick: press,
    dataSet: { tappable: true, repeats: KEYPAD, once },
  };
}
