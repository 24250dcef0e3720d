import type { GestureResponderEvent, View, ViewProps } from 'react-native';

import type { Tap } from '../../taps/second-tap';

/** A view's place on the page, as touches give theirs. */
export interface Frame {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

/** Reports at once, so that keys act in the order that they were touched. */
export function measureOnPage(
  view: View,
  report: (frame: Frame) => void
): void {
  view.measure((_x, _y, width, height, left, top) =>
    report({ left, top, width, height })
  );
}

export function timeOf({ nativeEvent }: GestureResponderEvent): number {
  return nativeEvent.timestamp;
}

/** With no render, which would walk the whole screen at each landing and lift. */
export function setOpacity(view: View, opacity: number): void {
  view.setNativeProps({ style: { opacity } });
}

/** On a phone, a touch already stays with the view that it began on. */
export function keepTouches(_view: View): void {}

/** TalkBack and Android's keyboards click, and VoiceOver has a tap of its own. */
export function pressedWithoutTouch(
  press: () => void,
  _key: Pick<Tap, 'once'>
): ViewProps & { readonly onClick: () => void } {
  return { focusable: true, onClick: press, onAccessibilityTap: press };
}
