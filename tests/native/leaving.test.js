// Ways out of an editor, and what becomes of unsaved work on each.
import { getStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';

import {
  byId,
  keys,
  launch,
  pressBack,
  settle,
  shows,
  tap,
  wipePhone,
} from '../support/phone';
import { disk, query } from '../support/sqlite';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
beforeEach(wipePhone);

/** The top screen, as react-native-screens hands it to the phone. */
const nativeScreen = () => screen.UNSAFE_getAllByType('RNSScreen').at(-1);

/** Android's Back, or the report of an iOS swipe that the screen refused. */
async function leaveBySystem() {
  if (Platform.OS === 'android') return pressBack();
  expect(nativeScreen().props.preventNativeDismiss).toBe(true);
  fireEvent(nativeScreen(), 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
  await settle();
}

async function editTurnout() {
  await launch();
  await tap('new-turnout');
  await keys('24', 'width');
  await tap('key-hide');
}

test('the system’s own way back asks about unsaved edits', async () => {
  await editTurnout();
  await leaveBySystem();
  await tap('leave-stay');
  expect(byId('width').props.value).toBe('24');

  await leaveBySystem();
  await tap('leave-discard');
  expect(screen).toHavePathname('/');
  expect(query('SELECT id FROM Draft')).toEqual([]);
});

test('Back with a question open closes the question and nothing else', async () => {
  await editTurnout();
  await tap('results-toggle', 'back');
  expect(shows('leave-save')).toBe(true);
  await pressBack();
  expect(shows('leave-save')).toBe(false);
  expect(screen).toHavePathname('/turnout');
  expect(byId('results-toggle')).toBeExpanded();
  expect(byId('width').props.value).toBe('24');
});

test('over a panel, Back closes it and the swipe is off', async () => {
  getStringAsync.mockResolvedValue('7001\t21.5\n7002\t22');
  await launch();
  await tap('new-yield', 'mode-tickets', 'paste-tickets');
  expect(shows('panel')).toBe(true);
  expect(nativeScreen().props.gestureEnabled).toBe(false);
  await pressBack();
  expect(shows('panel')).toBe(false);
  expect(screen).toHavePathname('/yield');
  // Android's screens take no swipe of their own.
  expect(nativeScreen().props.gestureEnabled).toBe(Platform.OS === 'ios');
});

test('on a full disk nothing is lost, and Save works once there is room', async () => {
  AppState.addEventListener.mockClear();
  await launch();
  await tap('new-turnout');
  disk.full = true;
  await keys('24', 'width');
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background')
    )
  );
  await settle(0);
  expect(byId('toast')).toHaveTextContent(/recovery copy.*Details/);
  await tap('back', 'leave-save');
  expect(byId('toast')).toHaveTextContent(/Could not save/);
  expect(byId('width').props.value).toBe('24');

  disk.full = false;
  await tap('back', 'leave-save');
  expect(screen).toHavePathname('/');
  expect(query('SELECT id FROM Calculation')).toHaveLength(1);
});

test('deleting a record keeps its unsaved edits, and says so', async () => {
  await editTurnout();
  await tap('save');
  await keys('30', 'length');
  await settle(1000);
  screen.unmount();

  await launch();
  await tap('delete-saved');
  expect(screen.getByText(/Its unsaved edits stay/)).toBeTruthy();
  await tap('dialog-confirm');
  expect(query('SELECT id FROM Calculation')).toEqual([]);
  await tap('resume-draft');
  expect([byId('width').props.value, byId('length').props.value]).toEqual([
    '24',
    '30',
  ]);
  await tap('save');
  expect(query('SELECT id FROM Calculation')).toHaveLength(1);
  expect(query('SELECT id FROM Draft')).toEqual([]);
});
