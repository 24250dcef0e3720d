import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { BackHandler, TextInput, View } from 'react-native';

import { resetDisk } from './sqlite';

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

export const settle = (ms = 200) =>
  act(() => jest.advanceTimersByTimeAsync(ms));
export const byId = (id) => screen.getByTestId(id);
export const shows = (id) => screen.queryByTestId(id) !== null;

export async function wipePhone() {
  await resetDisk();
  await AsyncStorage.clear();
}

export async function launch(initialUrl = '/') {
  renderRouter('./src/app', { initialUrl });
  await settle();
}

export async function tap(...ids) {
  for (const id of ids) {
    fireEvent.press(byId(id));
    await settle();
  }
}

/** Focuses a field, then presses keypad keys. A space is Next. */
export async function keys(text, id) {
  if (id) fireEvent(byId(id), 'focus');
  await tap(...[...text].map((key) => `key-${KEY_NAMES[key] ?? key}`));
}

/** Android's back button: the newest listener that takes it wins. */
export async function pressBack() {
  act(() => void backListeners.some((listener) => listener()));
  await settle();
}
