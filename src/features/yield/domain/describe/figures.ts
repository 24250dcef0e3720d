import { format } from '@/calculation/domain/format';
import {
  type Figure,
  type FigureGroup,
  groupOf,
} from '@/calculation/domain/outcome';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { finishGroups } from '../../to-finish/domain/figures';
import type { Analysis } from '../analysis';
import {
  type Comparison,
  differenceOf,
  spreadOver,
  UNKNOWN,
  yieldOf,
} from '../comparison';
import { sinceLastAt, soFarAt } from '../running-checks';
import { shouldReachText, verdictOf } from './headline';

const text = words.yield;
const { checks } = words;

interface Variation {
  readonly beforeNet?: readonly Figure[];
  readonly spreadKey?: string;
}

export function figuresOf(
  comparison: Comparison,
  { unit, asphalt }: Pick<Analysis, 'unit' | 'asphalt'>,
  { beforeNet = [], spreadKey = 'actual-spread' }: Variation = {}
): Figure[] {
  const { areaSf, theoretical, net } = comparison;
  const percent = yieldOf(comparison);
  return present([
    {
      key: 'theoretical',
      label: text.theoretical,
      text: format.quantity(theoretical, unit),
    },
    ...beforeNet,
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

function column(heading: string): FigureGroup['column'] {
  return { table: words.editor.results, heading };
}

function checkGroups(analysis: Analysis): FigureGroup[] {
  const { latest, plan } = analysis;
  const last = analysis.checks.at(-1);
  if (!last) return [];
  const soFar = figuresOf(latest ? soFarAt(latest, plan) : UNKNOWN, analysis);
  const stretch = figuresOf(
    latest ? sinceLastAt(latest, plan) : UNKNOWN,
    analysis,
    { spreadKey: 'spread' }
  );
  return [
    {
      ...groupOf(
        'so-far',
        checks.soFarTo(format.station(last.check.stationFt)),
        soFar
      ),
      column: column(checks.soFar),
    },
    {
      ...groupOf('since-last', checks.sinceLast, stretch),
      column: column(checks.stretchColumn),
    },
  ];
}

/** Mid-shift, these set the loads against road that is not paved yet. */
const OF_PROGRESS = ['difference', 'yield', 'actual-spread'];

function wholeGroup(analysis: Analysis): FigureGroup {
  const { placed, unit, whole, unfinished } = analysis;
  const figures = figuresOf(whole, analysis, {
    beforeNet: [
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
    ],
  });
  return unfinished
    ? {
        key: 'whole',
        title: text.wholePlan,
        column: column(text.wholePlan),
        figures: figures.map(({ remark: _verdict, ...figure }) => ({
          ...figure,
          provisional: OF_PROGRESS.includes(figure.key),
        })),
        footnote: text.unfinished,
      }
    : { key: 'whole', title: text.whole, column: column(text.whole), figures };
}

/** Where the loads should reach and how much more it takes, during a shift. */
function aheadGroups(analysis: Analysis): FigureGroup[] {
  const { unfinished, toFinish } = analysis;
  if (!unfinished && !toFinish?.onTheWay) return [];
  const reach = shouldReachText(analysis);
  const figure = {
    key: 'should-reach',
    label: checks.shouldReachLabel,
    text: reach ?? '',
  };
  return [
    ...(reach === null
      ? []
      : [{ key: 'ahead', title: checks.ahead, figures: [figure] }]),
    ...finishGroups(analysis),
  ];
}

export function groupsOf(analysis: Analysis): FigureGroup[] {
  const whole = wholeGroup(analysis);
  const running = checkGroups(analysis);
  return [
    ...(analysis.unfinished ? [...running, whole] : [whole, ...running]),
    ...aheadGroups(analysis),
  ];
}
