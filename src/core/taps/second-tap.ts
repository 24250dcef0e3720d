/** From the first tap's lift to the second's touch. */
const DOUBLE_TAP_MS = 350;
const RADIUS = { finger: 20, mouse: 8 };

/** All of the keypad's keys count as one control that repeats. */
export const KEYPAD = 'keypad';

export interface Tap {
  readonly pageX: number;
  readonly pageY: number;
  /** When it happened, however much later a busy app hears of it. */
  readonly timestamp: number;
  /** Names the control under it, if that is one meant for quick repeats. */
  readonly repeats?: string;
  /** It follows any other key of that control at once, but not itself. */
  readonly once?: boolean;
}

let last: Tap | null = null;

/** Notes a tap that acted, as it lifts. Null when typing came after it. */
export function rememberTap(tap: Tap | null): void {
  last = tap;
}

/**
 * Whether a touch is the second half of a double tap. It must then do nothing,
 * whatever has appeared, changed or slid under it. Only a control that repeats,
 * and that took the first tap too, takes both.
 */
export function isSecondTap(
  { pageX, pageY, timestamp, repeats, once }: Tap,
  pointer: keyof typeof RADIUS = 'finger'
): boolean {
  return (
    last !== null &&
    timestamp - last.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) <= RADIUS[pointer] &&
    (repeats === undefined ||
      repeats !== last.repeats ||
      (once === true && last.once === true))
  );
}
