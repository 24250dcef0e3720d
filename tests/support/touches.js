// Fingers on a phone's screen, reported as React Native reports them.
import { act, screen } from 'expo-router/testing-library';
import { Platform, StyleSheet, View } from 'react-native';

// Jest lays nothing out, so this is where the keypad and its keys are.
const KEYPAD = { left: 0, top: 400, width: 360, height: 240 };
const CELLS = [
  ['1', '2', '3', 'hide'],
  ['4', '5', '6', 'back'],
  ['7', '8', '9', 'next'],
  ['point', '0', 'plus letters same'],
];
const ELSEWHERE = { pageX: 100, pageY: 200 };

View.prototype.measure = function (report) {
  const { left, top, width, height } = KEYPAD;
  if (this.props.testID === 'keys') report(0, 0, width, height, left, top);
};

function middleOf(id) {
  const holds = (cell) => cell.split(' ').some((key) => `key-${key}` === id);
  const row = CELLS.findIndex((cells) => cells.some(holds));
  if (row < 0) return ELSEWHERE;
  return {
    pageX:
      KEYPAD.left + ((CELLS[row].findIndex(holds) + 0.5) * KEYPAD.width) / 4,
    pageY: KEYPAD.top + ((row + 0.5) * KEYPAD.height) / 4,
  };
}

/** An element and the native views around it, from the inside out. */
export function pathOf(element) {
  if (element === null) return [];
  const around = pathOf(element.parent);
  return typeof element.type === 'string' ? [element, ...around] : around;
}

/** The view that a finger meets: one that lies over the element comes first. */
export function frontOf(element) {
  const [, holder] = pathOf(element);
  const covers = holder.findAll(
    (one) =>
      one.type === 'View' &&
      pathOf(one)[1] === holder &&
      one.props.style === StyleSheet.absoluteFill
  );
  return element.type === 'TextInput' ? (covers[0] ?? element) : element;
}

const down = new Map();
let responder = null;
let clock = 0;

/** Returns the views that said yes. Once its target is gone, a touch is lost. */
function send(touch, name, views = touch.path) {
  const { identifier, pageX, pageY } = touch;
  const reported = { identifier, pageX, pageY, timestamp: clock };
  const event = {
    nativeEvent: { ...reported, changedTouches: [reported] },
    currentTarget: { measure() {} },
    persist() {},
  };
  const mounted = screen.UNSAFE_root.findAll((one) => one === touch.path[0]);
  if (mounted.length === 0) return [];
  return views.filter((view) => view.props[name]?.(event) === true);
}

/**
 * A finger lands on a control, so many ms after the last one moved. Returns the
 * function that lifts it.
 */
export function land(id, { afterMs = 1000, ...place } = {}) {
  clock += afterMs;
  const [first] = down.values();
  const touch = {
    ...middleOf(id),
    ...place,
    identifier: [0, 1, 2, 3].find((free) => !down.has(free)),
    // `JSTouchDispatcher.kt` finds a target only for a gesture's first finger.
    path:
      first && Platform.OS === 'android'
        ? first.path
        : pathOf(frontOf(screen.getByTestId(id))),
  };
  down.set(touch.identifier, touch);
  act(() => {
    if (!responder) {
      const [asked] = send(touch, 'onStartShouldSetResponder');
      responder = asked && [asked];
      if (responder) send(touch, 'onResponderGrant', responder);
    }
    send(touch, 'onTouchStart');
  });

  return (heldMs = 60) => {
    clock += heldMs;
    down.delete(touch.identifier);
    act(() => {
      if (responder && down.size === 0) {
        send(touch, 'onResponderRelease', responder);
        responder = null;
      }
      send(touch, 'onTouchEnd');
    });
  };
}
