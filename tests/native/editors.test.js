import { useKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Keyboard, Platform } from 'react-native';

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
import { recordOf, sqliteRepository } from '../support/records';
import { failStatement, query } from '../support/sqlite';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
beforeEach(wipePhone);

test('a Yield check is typed on the keypad, saved and reopened', async () => {
  await launch();
  expect(screen.getByText('No saved calculations yet')).toBeTruthy();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await tap('new-yield', 'method-thicknessGmm');
  expect(useKeepAwake).toHaveBeenCalled();
  await keys('2.5  0 1000 12 2', 'gmm');
  expect(byId('end').props).toMatchObject({
    value: '10+00',
    inputMode: 'none',
  });
  await tap('mode-tickets', 'add-ticket');
  await keys('80 82 ');
  await tap('add-deduction');
  await keys('6 ');
  await tap('save');

  screen.unmount();
  await launch(`/yield?id=${query('SELECT id FROM Calculation')[0].id}`);
  await tap('results-toggle');
  expect(byId('result-net')).toHaveTextContent('156.00 tons');
  expect(byId('result-yield')).toHaveTextContent('100.0 %');
  expect(byId('result-actual-spread')).toHaveTextContent('234.0 lb/sy');
});

test('a large record shows its log and the fields under it', async () => {
  const tickets = Array(150).fill('20');
  await (await sqliteRepository()).save(recordOf('a', { tickets }), 'none');
  await launch('/yield?id=a');
  expect(screen.getAllByTestId('ticket-row')).toHaveLength(15);
  expect(shows('notes')).toBe(true);
});

test('segments total, with the material picked from the list', async () => {
  await launch('/yield');
  await tap('material');
  fireEvent.press(
    screen.getByTestId('material-concrete', { includeHiddenElements: true })
  );
  await tap('section-segments', 'add-segment');
  await keys('0 500 12 6 ');
  await tap('add-segment');
  await keys('1000 14  ');
  expect(byId('headline')).toHaveTextContent(/240\.74 cy/);
});

test('Distance and Turnout answer', async () => {
  await launch('/distance');
  await keys('170 66.47 0 26', 'rate');
  expect(byId('headline')).toHaveTextContent(
    /2\+70\.69 ending station, after 270\.69 ft/
  );

  screen.unmount();
  await launch('/turnout');
  await keys('24 30 25', 'width');
  expect(byId('headline')).toHaveTextContent(/988\.25 sf/);
  expect(shows('sketch')).toBe(true);
});

test('ABC hands a ticket number to the system keyboard, and Next takes it back', async () => {
  await launch('/yield');
  await tap('mode-tickets', 'add-ticket');
  await keys('', 'ticket-number');
  await tap('key-letters');
  expect(byId('ticket-number').props.inputMode).toBe('text');
  expect(shows('keypad')).toBe(false);

  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  fireEvent.changeText(byId('ticket-number'), 'A-09');
  fireEvent(byId('ticket-number'), 'submitEditing');
  await keys('21 ');
  expect(dismiss).toHaveBeenCalled();
  expect(byId('ticket-number').props).toMatchObject({
    value: 'A-10',
    inputMode: 'none',
  });
});

test('back closes the keypad, then asks; a failed Save does not leave', async () => {
  await launch();
  await tap('new-yield');
  await keys('12', 'width');
  await pressBack();
  expect([shows('keypad'), shows('leave-save')]).toEqual([false, false]);

  if (Platform.OS === 'android') await pressBack();
  else await tap('back');
  await settle(500);
  failStatement(2);
  await tap('leave-save');
  expect(byId('toast')).toHaveTextContent(/Could not save/);
  expect(byId('width').props.value).toBe('12');
  expect(query('SELECT id FROM Calculation')).toEqual([]);

  await tap('back', 'leave-save');
  expect(screen).toHavePathname('/');
  expect(query('SELECT id FROM Calculation')).toHaveLength(1);
});

test('going to the background writes the draft at once', async () => {
  AppState.addEventListener.mockClear();
  await launch('/yield');
  fireEvent.changeText(byId('title'), 'Ramp C');
  expect(query('SELECT title FROM Draft')).toEqual([]);
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background')
    )
  );
  await settle(0);
  expect(query('SELECT title FROM Draft')).toEqual([{ title: 'Ramp C' }]);
});

test('a field’s warning stays in the strip once Next has left it', async () => {
  await launch('/yield');
  await keys('16.5 ', 'rate');
  expect(byId('results-warning')).toHaveTextContent(
    /^Spread rate: .*square foot/
  );
  await keys('165', 'rate');
  expect(screen.queryByTestId('results-warning')).toBeNull();
});

test('the planned end says so once the log ends elsewhere', async () => {
  await launch('/yield');
  await keys('165 10000 12000 12 132 ', 'rate');
  await tap('section-finished', 'run-end-other');
  await keys('11200 ');
  expect(byId('run-length')).toHaveTextContent(/as planned.*counts to 112\+00/);
});

test('a shift moves to another lane, says where the first was left, and goes on typing', async () => {
  await launch('/yield');
  await keys('150 0  12', 'rate');
  await tap('mode-tickets', 'add-ticket');
  await keys('20 ');
  await tap('add-check');
  await keys('200 10 ');
  await tap('add-check', 'add-move');
  await keys('200');
  await tap('move-segment');
  fireEvent.press(
    screen.getByTestId('move-segment-new', { includeHiddenElements: true })
  );
  await settle();
  fireEvent.changeText(byId('move-start'), '0');
  await tap('move-done');
  await keys('100 ');
  expect(byId('headline')).toHaveTextContent(/100\.0 % so far, to 1\+00/);

  await tap('open-to-finish');
  await keys('2');
  // Two trucks of 20 tons go 400 ft: the 10 was a part load.
  expect(byId('headline')).toHaveTextContent(/2 trucks will reach 5\+00/);
});
