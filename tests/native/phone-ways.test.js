// What a phone does and a browser does not, each as its library's source has it.
import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import {
  DeviceEventEmitter,
  Platform,
  Share,
  StyleSheet,
  TextInput,
} from 'react-native';

import { shareText } from '@/calculation/data/sharing';
import { unbroken } from '@/core/helpers/unbroken';

import {
  byId,
  keys,
  launch,
  pressBack,
  settle,
  shows,
  tap,
  touch,
  wipePhone,
} from '../support/phone';
import { disk, failStatement } from '../support/sqlite';
import { frontOf, pathOf } from '../support/touches';

const mockWritten = new Map();
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/1f3a.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    async move() {}
    write(text) {
      mockWritten.set(this.uri, text);
    }
  },
}));

beforeEach(async () => {
  jest.clearAllMocks();
  await wipePhone();
});

describe('a double tap', () => {
  const touchAt = (id, pageX, afterMs) =>
    touch(id, { pageX, pageY: 550, afterMs });

  test('does not answer the question that its first half raised', async () => {
    await launch();
    await tap('new-turnout');
    await keys('24', 'width');
    await touchAt('back', 100);
    await touchAt('leave-discard', 112, 150);
    expect(shows('leave-discard')).toBe(true);
    await touchAt('leave-discard', 112, 200);
    expect(screen).toHavePathname('/');
  });

  test('types nothing on a keypad that it opened, and then loses no digit', async () => {
    await launch('/turnout');
    await touchAt('width', 45);
    await touchAt('key-7', 45, 100);
    await touchAt('key-8', 175, 40);
    await touchAt('key-8', 175, 40);
    await touchAt('key-9', 185, 40);
    expect(byId('width').props.value).toBe('889');
  });

  test('does not hold up a screen reader, which presses with no touch', async () => {
    await launch();
    await touchAt('open-settings', 100);
    await tap('back');
    expect(screen).toHavePathname('/');
  });
});

test('ABC focuses again only after the blur, when the new keyboard is set', async () => {
  await launch('/yield');
  await tap('mode-tickets', 'add-ticket');
  await keys('', 'ticket-number');
  const { blur, focus } = TextInput.prototype;
  focus.mockClear();
  await tap('key-letters');
  expect(blur).toHaveBeenCalled();
  expect(focus).not.toHaveBeenCalled();
  expect(byId('ticket-number').props.inputMode).toBe('text');

  fireEvent(byId('ticket-number'), 'blur');
  await settle();
  expect(focus).toHaveBeenCalledTimes(1);
  expect(byId('ticket-number').props.inputMode).toBe('text');
});

test('a row opens selected once its input has the focus, unless a key is already in', async () => {
  await launch('/yield');
  await tap('mode-tickets', 'add-ticket');
  await keys('21.5 ');
  await tap('close-bar', 'ticket-row');
  const select = jest.spyOn(TextInput.prototype, 'setSelection');
  fireEvent(byId('ticket-quantity'), 'focus');
  expect(select.mock.calls).toEqual([[0, '21.5'.length]]);

  await keys('1');
  await keys('9', 'ticket-quantity');
  expect(byId('ticket-quantity').props.value).toBe('19');
  select.mockRestore();
});

test('a late focus does not open the keypad under a question', async () => {
  await launch('/yield');
  await keys('165 0  12', 'rate');
  await tap('key-hide', 'mode-tickets', 'add-ticket');
  await keys('22 ');
  await tap('add-check');
  await keys('200 ');
  await tap('close-bar', 'edit-setup');
  await keys('180 ', 'rate');
  expect(shows('since-station')).toBe(true);
  const behind = { includeHiddenElements: true };
  fireEvent(screen.getByTestId('start', behind), 'focus');
  await settle();
  expect(screen.queryByTestId('key-next', behind)).toBeNull();
});

test('a late focus does not take the keys back to a field that was passed', async () => {
  await launch('/yield');
  await keys('165 0 1', 'rate');
  for (const [left, entered] of [
    ['rate', 'start'],
    ['start', 'end'],
  ]) {
    fireEvent(byId(left), 'blur');
    fireEvent(byId(entered), 'focus');
  }
  await keys('2');
  expect(byId('end').props.value).toBe('0+12');
});

test('typing replaces what Same filled in', async () => {
  await launch('/yield');
  await tap('mode-tickets', 'add-ticket');
  await keys('2087 ');
  await tap('key-same');
  await keys('2201');
  expect(byId('ticket-quantity').props.value).toBe('22.01');
});

test('Notes can be left: by its button, and by Back on Android', async () => {
  await launch('/turnout');
  await keys('', 'notes');
  await tap('notes-done');
  expect(shows('notes-done')).toBe(false);

  await keys('', 'notes');
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(shows('notes-done')).toBe(Platform.OS === 'ios');
});

test('an idle input leaves touches to its box, and TalkBack still finds it', async () => {
  await launch('/turnout');
  const input = byId('width');
  expect(input).toHaveStyle({ includeFontPadding: false });
  expect(frontOf(input) === input).toBe(false);
  // Exploring by touch is hover, which `ReactViewGroup.kt` drops under these.
  const modes = pathOf(input).map(
    ({ props }) =>
      props.pointerEvents ?? StyleSheet.flatten(props.style)?.pointerEvents
  );
  expect(modes.filter((mode) => /^(none|box-only)$/.test(mode))).toEqual([]);

  await touch('width');
  expect(shows('keypad')).toBe(true);
  expect(frontOf(input) === input).toBe(true);
});

test('Back on the report is not taken by the open sheet beneath it', async () => {
  await launch('/turnout');
  await tap('results-toggle', 'more-hand-over', 'report');
  if (Platform.OS === 'android') await pressBack();
  else await tap('back');
  expect(screen).toHavePathname('/turnout');
  expect(byId('results-toggle')).toBeExpanded();
  await pressBack();
  expect(byId('results-toggle')).toBeCollapsed();
});

test('VoiceOver picks a material from a prompt, one button to an option', async () => {
  await launch('/turnout');
  fireEvent(byId('material'), 'accessibilityTap');
  await settle();
  fireEvent.press(screen.getByRole('button', { name: 'Limerock' }));
  await settle();
  expect(byId('material')).toHaveTextContent(/Limerock/);
  expect(shows('mdd')).toBe(true);
});

describe('sharing', () => {
  const share = jest.spyOn(Share, 'share');

  test('a share sheet that never answers holds nothing up', async () => {
    share.mockReturnValue(new Promise(() => {}));
    await launch('/turnout');
    await tap('share', 'share', 'copy', 'pdf');
    expect(share).toHaveBeenCalledTimes(2);
    expect(setStringAsync).toHaveBeenCalledTimes(1);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('one PDF is made at a time, at its own text size', async () => {
    printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    await launch('/turnout');
    await tap('pdf', 'pdf');
    expect(printToFileAsync.mock.calls).toMatchObject([[{ textZoom: 100 }]]);
  });

  test('the PDF’s margin comes off once', async () => {
    await launch('/turnout');
    await tap('pdf');
    const [[{ html, margins }]] = printToFileAsync.mock.calls;
    const inCss = Number(/@page {[^}]*margin: (\d+)pt/.exec(html)?.[1] ?? 0);
    // Android ignores the option. iOS ignores the CSS before 18.2, then adds it.
    const taken =
      Platform.OS === 'ios'
        ? Object.values(margins).flatMap((side) => [side, side + inCss])
        : [inCss];
    expect(new Set(taken)).toEqual(new Set([43]));
  });

  test('the largest report goes whole, as a file', async () => {
    const report = 'x'.repeat(113_000);
    expect((await shareText('Night', report)).isOk()).toBe(true);
    expect(share).not.toHaveBeenCalled();
    expect(mockWritten.get(shareAsync.mock.calls[0][0])).toBe(report);
  });
});

describe('the cause of a failure', () => {
  test('is on the fault screen, to copy', async () => {
    disk.unopenable = true;
    await launch();
    expect(byId('fault-cause')).toHaveTextContent(/unable to open database/);
    await tap('copy-fault');
    expect(setStringAsync.mock.calls[0][0]).toMatch(
      new RegExp(`^Storage will not open\n.*${Platform.OS}.*\nError: unable`)
    );
    expect(byId('copy-fault')).toHaveTextContent('Details copied');
  });

  test('is one tap from the toast of a full disk, and the inputs stay', async () => {
    await launch('/turnout');
    await keys('24', 'width');
    await settle(1000);
    failStatement(2);
    await tap('save', 'toast-details');
    expect(screen.getByText(/database or disk is full/)).toBeTruthy();
    await tap('copy-fault');
    expect(setStringAsync.mock.calls[0][0]).toMatch(/disk is full/);
    expect(byId('width').props.value).toBe('24');
  });
});

test('a figure is tied to its unit, and other spaces are left to wrap', () => {
  expect(unbroken('2 inputs: 1.5 in at 165 lb/sy (98.5 %)')).toBe(
    '2 inputs: 1.5\u00a0in at 165\u00a0lb/sy (98.5\u00a0%)'
  );
});
