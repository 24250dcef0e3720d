import { fireEvent, screen } from 'expo-router/testing-library';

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

const LANE = { rate: '165', start: '0', end: '1000', width: '12' };
const SLAB = {
  material: 'concrete',
  segments: [{ start: '0', end: '450', width: '12', depth: '6' }],
  total: '104',
};
beforeEach(wipePhone);

async function launchOn(values, url = '/yield?id=a') {
  await (await sqliteRepository()).save(recordOf('a', values), 'none');
  await launch(url);
}

test('four digits show as their load before they are added, and the bar leads with the station', async () => {
  await launchOn({ ...LANE, tickets: ['22'] });
  await tap('add-ticket');
  await keys('1400');
  expect(byId('ticket-quantity').props.value).toBe('14.00');
  expect(shows('open-choice')).toBe(false);
  expect(byId('headline')).toHaveTextContent(/should reach.2\+00/);
});

test('an open segment with a bad end shows no old yield, and no old working', async () => {
  await launchOn(SLAB);
  await tap('segment-row');
  await keys('15+0', 'segment-end');
  await tap('segment-done');
  expect(byId('headline')).toHaveTextContent(/^Check inputs/);
  await tap('results-toggle');
  if (shows('show-math')) await tap('show-math');
  expect(byId('results')).not.toHaveTextContent(/104\.0.%/);
});

test('a segment’s cleared depth does not come back', async () => {
  await launchOn(SLAB);
  await tap('segment-row');
  fireEvent(byId('segment-depth'), 'focus');
  await tap('key-back', 'segment-done');
  expect(byId('segment-depth').props.value).toBe('');
  expect(byId('headline')).toHaveTextContent(/^Check inputs/);
});

test('the last change can be undone a minute later, and neither it nor Save needs a toast', async () => {
  await launchOn({ ...LANE, tickets: ['22'] });
  await tap('ticket-row', 'ticket-remove');
  expect(shows('toast')).toBe(false);
  await settle(60_000);
  await tap('undo', 'save');
  expect(shows('ticket-row')).toBe(true);
  expect(shows('toast')).toBe(false);
});

test('the strip holds one choice at a time, density first', async () => {
  await launch('/yield');
  await tap('method-thicknessGmm');
  await keys('2.5  0 1000 12 2', 'gmm');
  await keys('60', 'total');
  await tap('key-hide');
  const choices = () => ['density-choice', 'open-choice'].filter(shows);
  expect(choices()).toEqual(['density-choice']);
  await tap('density-choice-full');
  expect(choices()).toEqual(['open-choice']);
  await tap('progress-finished');
  expect(byId('headline')).toHaveTextContent(/96\.00.tons under/);
});

test('the rate’s unit shows once, and its question offers no reading that would be refused', async () => {
  await launch('/yield');
  expect(screen.getAllByText('lb/sy')).toHaveLength(1);
  await keys('330', 'rate');
  await tap('rateBasis');
  fireEvent.press(
    screen.getByTestId('rateBasis-pcf', { includeHiddenElements: true })
  );
  await settle();
  expect(['dialog-confirm', 'retype-rate'].filter(shows)).toEqual([
    'retype-rate',
  ]);
});

test('Distance’s offer says that it fills in the form, and comes back after Undo', async () => {
  await launchOn({ ...LANE, total: '110' }, '/distance');
  expect(byId('from-yield')).toHaveTextContent(/Fill in from/);
  await tap('from-yield');
  expect(shows('from-yield')).toBe(false);
  await tap('key-hide', 'undo');
  expect(shows('from-yield')).toBe(true);
});

test('Not placed, tapped again, corrects what it took off', async () => {
  await wipePhone();
  await launch('/yield');
  await tap('mode-tickets', 'add-ticket');
  await keys('10 ');
  for (const typed of ['3', '2']) {
    await tap('close-bar', 'ticket-row', 'ticket-not-placed');
    await keys(typed);
    await tap('deduction-done');
  }
  expect(byId('deduction-row')).toHaveTextContent(/^2\.00/);
});
