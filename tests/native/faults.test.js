import { fireEvent, screen } from 'expo-router/testing-library';

import { Sketch } from '@/features/turnout/presentation/turnout-screen/_sketch';

import {
  byId,
  keys,
  launch,
  settle,
  shows,
  tap,
  wipePhone,
} from '../support/phone';
import { recordOf, sqliteRepository } from '../support/records';
import { disk, failStatement, query, resetDisk } from '../support/sqlite';

jest.mock('@/features/turnout/presentation/turnout-screen/_sketch');
beforeEach(wipePhone);

test('storage that will not open says so', async () => {
  disk.unopenable = true;
  await launch();
  expect(byId('fault')).toHaveTextContent(
    /Storage will not open.*Nothing was erased/
  );
});

test('a database from a newer version asks for an update', async () => {
  await resetDisk('PRAGMA user_version = 99');
  await launch();
  expect(byId('fault')).toHaveTextContent(/saved by a newer version/);
});

test('a failed read is an error, never the empty state', async () => {
  await launch();
  await tap('open-settings');
  failStatement(1);
  await tap('back');
  expect([shows('fault'), shows('empty-state')]).toEqual([true, false]);
  await tap('fault-action');
  expect([shows('fault'), shows('empty-state')]).toEqual([false, true]);
});

test('a damaged record is listed beside the rest, and says why it will not open', async () => {
  const repository = await sqliteRepository();
  await repository.save(recordOf('a', { title: 'Sound' }), 'none');
  await repository.save(recordOf('b', {}), 'none');
  query(`UPDATE Calculation SET result = 'x' WHERE id = 'b'`);
  await launch();
  expect(screen.getByText('Sound')).toBeTruthy();
  fireEvent.press(screen.getByText('Damaged record'));
  expect(byId('toast')).toHaveTextContent(/damaged/);
  expect(query('SELECT id FROM Calculation')).toHaveLength(2);
});

test('a render error gets a message, and the work is offered again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Sketch.mockImplementation(() => {
    throw new Error('cannot draw');
  });
  await launch();
  await tap('new-turnout');
  await keys('24 30 5', 'width');
  await settle();
  expect(byId('fault')).toHaveTextContent(/Something went wrong/);

  await tap('fault-action');
  await settle();
  expect(shows('resume-draft')).toBe(true);
  expect(
    JSON.parse(query('SELECT body FROM Draft')[0].body).values.radius
  ).toBe('5');
});
