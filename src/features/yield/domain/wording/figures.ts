import { format } from '@/calculation/domain/format';
import {
  type Figure,
  type FigureGroup,
  groupOf,
} from '@/calculation/domain/outcome';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { type Analysis, wholeOf } from '../analysis';
import {
  type Comparison,
  differenceOf,
  spreadOver,
  UNKNOWN,
  yieldOf,
} from '../analysis/comparison';
import { soFarAt, stretchTo } from '../analysis/tallies';
import { loadReachOf, shouldReachText, verdictOf } from './headline';
import { orderGroups } from './how-much-more';
import { withAreas, withHeading } from './places';

const text = words.yield;
const { checks } = words;

export function figuresOf(
  comparison: Comparison,
  { unit, asphalt }: Pick<Analysis, 'unit' | 'asphalt'>,
  spreadKey = 'actual-spread'
): Figure[] {
  const { areaSf, theoretical, net } = comparison;
  const percent = yieldOf(comparison);
  return present([
    {
      key: 'theoretical',
      label: text.theoretical,
      text: format.quantity(theoretical, unit),
    },
    { key: 'net', label: text.net, text: format.quantity(net, unit) },
    {
      key: 'difference',
      label: text.difference,
      text: format.difference(differenceOf(comparison), unit),
    },
    {
      key: 'yield',
      label: text.percent,
      text: format.percent(percent),
      remark:
        percent === null ? undefined : text.meaning[verdictOf(comparison)],
    },
    asphalt && {
      key: 'theoretical-spread',
      label: text.theoreticalSpread,
      text: format.spread(spreadOver(comparison, theoretical)),
    },
    asphalt && {
      key: spreadKey,
      label: text.actualSpread,
      text: format.spread(spreadOver(comparison, net)),
    },
    { key: 'area-sy', label: text.area, text: format.squareYards(areaSf) },
  ]);
}

function checkGroups(analysis: Analysis): FigureGroup[] {
  const { latest, theory, inputs } = analysis;
  const last = inputs.rows.check.at(-1);
  if (!last) return [];
  const table = words.editor.results;
  const soFar = figuresOf(latest ? soFarAt(latest, theory) : UNKNOWN, analysis);
  const stretch = latest ? stretchTo(latest, theory) : UNKNOWN;
  return [
    {
      ...groupOf(
        'so-far',
        checks.soFarTo(format.station(last.stationFt)),
        soFar
      ),
      column: { table, heading: checks.soFar },
    },
    {
      ...groupOf(
        'since-last',
        checks.lastStretch,
        figuresOf(stretch, analysis, 'spread')
      ),
      column: { table, heading: checks.lastStretch },
      repeats: !latest?.from,
    },
  ];
}

/** Mid-shift, these would set the loads against road that is not paved yet. */
const OF_PAVED_ROAD = ['difference', 'yield', 'actual-spread'];

function wholeGroup(analysis: Analysis): FigureGroup {
  const { placed, unit, whole, stage } = analysis;
  const delivered = [
    {
      key: 'gross',
      label: text.gross,
      text: format.quantity(placed.gross, unit),
    },
    {
      key: 'deductions',
      label: text.deductions,
      text: format.quantity(placed.totals.deducted, unit),
    },
  ];
  const figures = figuresOf(wholeOf(analysis), analysis)
    .filter(
      ({ key }) =>
        stage !== 'paving' ||
        (whole ? !OF_PAVED_ROAD.includes(key) : key === 'net')
    )
    .flatMap((one) => (one.key === 'net' ? [...delivered, one] : one));
  const title =
    stage === 'paving' && !whole ? text.allLoads : text.titles[stage];
  return { key: 'whole', title, figures };
}

/** How far loads go, and how much more it takes. */
function aheadGroups(analysis: Analysis): FigureGroup[] {
  const { stage, forecast } = analysis;
  if (stage === 'whole' && !forecast?.onTheWay) return [];
  const reach = shouldReachText(analysis);
  const load = loadReachOf(analysis);
  const figures = present([
    load && { key: 'load-goes', label: checks.loadGoes, text: load.goes },
    load && { key: 'load-should', label: checks.loadShould, text: load.should },
    reach && {
      key: 'should-reach',
      label: withAreas(
        withHeading(checks.shouldReachLabel, analysis),
        analysis
      ),
      text: reach,
    },
  ]);
  return present([
    figures.length > 0 && { key: 'ahead', title: checks.ahead, figures },
    ...orderGroups(analysis),
  ]);
}

export function groupsOf(analysis: Analysis): FigureGroup[] {
  return [
    ...(analysis.stage === 'paving' ? checkGroups(analysis) : []),
    wholeGroup(analysis),
    ...aheadGroups(analysis),
  ];
}
