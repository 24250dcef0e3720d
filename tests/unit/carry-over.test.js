import { createMemoryRepository } from '@/calculation/data/memory-repository';
import { loadCarryOver } from '@/features/distance/domain/carry-over';
import { TOOLS } from '@/wiring/tools';

import { recordOf, valueOf } from '../support/records';

/** The offer after these cases are saved, a day apart. */
async function offerAfter(cases, style = 'autoPlus') {
  const repository = createMemoryRepository(TOOLS);
  for (const [index, values] of cases.entries()) {
    const savedAt = `2027-01-1${index}T12:00:00.000Z`;
    await repository.save(recordOf(`r${index}`, values, savedAt), 'none');
  }
  return valueOf(loadCarryOver(repository, TOOLS, style));
}

const SLAB = {
  material: 'concrete',
  start: '0',
  end: '500',
  width: '14',
  depth: '6',
  total: '130',
};

test('there is no offer without a Yield check that has a run', async () => {
  expect(await offerAfter([{ tool: 'turnout' }])).toBeNull();
  expect(await offerAfter([{ rate: '165' }])).toBeNull();
});

test('the last check saved is offered, with only the fields that it used', async () => {
  const cases = [
    { ...SLAB, end: '900' },
    { ...SLAB, title: 'Apron', density: '100' },
    { tool: 'distance' },
  ];
  const { title, values } = await offerAfter(cases, 'explicit');
  expect(title).toBe('Apron');
  expect(values).toEqual({
    material: 'concrete',
    start: '5+00',
    width: '14',
    depth: '6',
    direction: 'up',
  });
});

test('mid-shift it is the latest check’s station, lane and own rate', async () => {
  const offer = await offerAfter([
    {
      rateBasis: 'perInch',
      rate: '110',
      segments: [
        { start: '3000', end: '1000', width: '11', rate: '75', label: 'L2' },
      ],
      tickets: ['22'],
      checks: [{ station: '2520', afterTicket: 1 }],
    },
  ]);
  expect(offer).toMatchObject({
    from: 'Down-station from 25+20',
    layer: 'L2 · 11 ft · 75 lb/sy',
    values: {
      rateBasis: 'perSy',
      rate: '75',
      start: '2520',
      direction: 'down',
    },
  });
});
