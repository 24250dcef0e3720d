import { act, fireEvent } from 'expo-router/testing-library';
import { Platform, View } from 'react-native';

import {
  byId,
  launch,
  rollKeys,
  settle,
  shows,
  touch,
  wipePhone,
} from '../support/phone';
import { land } from '../support/touches';

beforeEach(wipePhone);

const valuesOf = (...ids) => ids.map((id) => byId(id).props.value);

async function typeIn(route, id) {
  await launch(route);
  await touch(id);
}

test('acceptance checks 3 and 4, by overlapping touches alone', async () => {
  await launch();
  for (const id of ['new-yield', 'method-thicknessGmm', 'gmm']) await touch(id);
  await rollKeys('2.5 100 0 1000 12 2');
  await touch('results-toggle');
  expect(byId('result-theoretical-spread')).toHaveTextContent('234.0 lb/sy');
  expect(byId('result-area-sy')).toHaveTextContent('1333.33 sy');
  expect(byId('result-theoretical')).toHaveTextContent('156.00 tons');

  for (const id of ['results-toggle', 'mode-tickets', 'add-ticket'])
    await touch(id);
  await rollKeys('80 82 ');
  for (const id of ['add-deduction', 'reason-returned']) await touch(id);
  await rollKeys('6 ');
  await touch('results-toggle');
  expect(byId('result-net')).toHaveTextContent('156.00 tons');
  expect(byId('result-yield')).toHaveTextContent('100.0 %');
  expect(byId('result-actual-spread')).toHaveTextContent('234.0 lb/sy');
});

test('a key acts as the finger lands, and fades until it lifts', async () => {
  await typeIn('/turnout', 'width');
  const fades = [];
  View.prototype.setNativeProps.mockImplementation(function ({ style }) {
    fades.push([this.props.testID, style.opacity]);
  });
  const lift = land('key-4');
  expect(valuesOf('width')).toEqual(['4']);
  expect(fades.splice(0)).toEqual([['key-4', 0.6]]);
  lift();
  expect(valuesOf('width')).toEqual(['4']);
  expect(fades).toEqual([['key-4', 1]]);
});

test('touches that a busy phone delivers together all count, in order', async () => {
  await typeIn('/turnout', 'width');
  act(() => {
    for (const key of ['2', '1', 'point', '4', '5', 'next', '3', '0'])
      land(`key-${key}`, { afterMs: 40 })();
  });
  await settle();
  expect(valuesOf('width', 'length')).toEqual(['21.45', '30']);
});

test('two fingers that land at once type once each, however often reported', async () => {
  await typeIn('/turnout', 'width');
  const changedTouches = [
    { identifier: 0, pageX: 45, pageY: 430 },
    { identifier: 1, pageX: 225, pageY: 490 },
  ];
  const nativeEvent = { changedTouches, timestamp: 1 };
  for (const id of ['key-1', 'key-6'])
    fireEvent(byId(id), 'touchStart', { nativeEvent });
  expect(valuesOf('width')).toEqual(['16']);
});

test('typing goes on after the key that it began on has gone', async () => {
  await typeIn('/distance', 'start');
  await rollKeys('12');
  await rollKeys('+50 24');
  expect(shows('key-plus')).toBe(false);
  expect(valuesOf('start', 'width')).toEqual(['12+50', '24']);
});

test('a double tap on Next moves one field, and 9 beside it still types', async () => {
  await typeIn('/turnout', 'width');
  await touch('key-9', { pageX: 265 });
  await touch('key-next', { pageX: 275, afterMs: 40 });
  await touch('key-next', { pageX: 275, afterMs: 150 });
  await touch('key-9', { pageX: 265, afterMs: 40 });
  expect(valuesOf('width', 'length', 'radius')).toEqual(['9', '9', '']);
});

test('a double tap on Hide leaves alone the field that it uncovers', async () => {
  await typeIn('/turnout', 'width');
  const place = { pageX: 315, pageY: 430 };
  await touch('key-hide', place);
  await touch('radius', { ...place, afterMs: 300 });
  expect(shows('keypad')).toBe(false);
});

test('a screen reader presses keys with no touch', async () => {
  await typeIn('/turnout', 'width');
  const press = Platform.OS === 'ios' ? 'accessibilityTap' : 'click';
  for (const key of ['2', '4', 'next', 'next', '5'])
    fireEvent(byId(`key-${key}`), press);
  expect(valuesOf('width', 'length', 'radius')).toEqual(['24', '', '5']);
  expect(byId('key-2').props).toMatchObject({
    accessible: true,
    focusable: true,
  });
});
