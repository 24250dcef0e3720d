import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { createElement, Profiler } from 'react';
import { BackHandler, TextInput, View } from 'react-native';

import { resetDisk } from './sqlite';
import { watchStacking } from './stacking';
import { land } from './touches';

const KEY_NAMES = { '.': 'point', '+': 'plus', ' ': 'next' };

// What a phone's own views would do, and Jest's stand-ins do not.
TextInput.prototype.setSelection = () => {};
View.prototype.measureInWindow = (report) => report(0, 100, 360, 54);

let backListeners = [];
jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_event, listener) => {
    backListeners.unshift(listener);
    return {
      remove: () =>
        (backListeners = backListeners.filter((one) => one !== listener)),
    };
  });

const stacking = watchStacking();
const expectNothingMoved = () => expect(stacking.moved.splice(0)).toEqual([]);
afterEach(expectNothingMoved);

/** Ends a step. It fails if a phone would have moved an input or a list. */
export async function settle(ms = 200) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  expectNothingMoved();
}

export const byId = (id) => screen.getByTestId(id);
export const shows = (id) => screen.queryByTestId(id) !== null;

export async function wipePhone() {
  await resetDisk();
  await AsyncStorage.clear();
}

export async function launch(initialUrl = '/') {
  let root = null;
  const onRender = () => root && stacking.look(root);
  const wrapper = ({ children }) =>
    createElement(Profiler, { id: 'app', onRender }, children);
  root = renderRouter('./src/app', { initialUrl, wrapper }).UNSAFE_root;
  onRender();
  await settle();
}

/** A finger lands on a control and lifts. `how` is as `land` takes it. */
export async function touch(id, how) {
  land(id, how)();
  await settle();
}

/** Presses each control with no touch, as a screen reader does. A key is touched. */
export async function tap(...ids) {
  for (const id of ids) {
    if (id.startsWith('key-')) land(id)();
    else fireEvent.press(byId(id));
    await settle();
  }
}

const keyIdsOf = (text) =>
  [...text].map((key) => `key-${KEY_NAMES[key] ?? key}`);

/** Types with two thumbs: each lands before the one before it has lifted. */
export async function rollKeys(text) {
  let lift;
  for (const id of keyIdsOf(text)) {
    const next = land(id, lift && { afterMs: 40 });
    lift?.(30);
    lift = next;
  }
  lift();
  await settle();
}

/** Focuses a field, then presses keypad keys. A space is Next. */
export async function keys(text, id) {
  if (id) fireEvent(byId(id), 'focus');
  await tap(...keyIdsOf(text));
}

/** Android's back button: the newest listener that takes it wins. */
export async function pressBack() {
  act(() => void backListeners.some((listener) => listener()));
  await settle();
}
