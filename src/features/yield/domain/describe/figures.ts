import { format } from '@/calculation/domain/format';
import {
  type Figure,
  type FigureGroup,
  groupOf,
} from '@/calculation/domain/outcome';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../analysis';
import {
  type Comparison,
  differenceOf,
  spreadOver,
  yieldOf,
} from '../comparison';
import { sinceLastAt, soFarAt } from '../running-checks';
import { finishGroups } from './finish-figures';
import { leadingCheck, verdictOf } from './headline';

const text = words.yield;
const UNKNOWN: Comparison = { areaSf: null, theoretical: null, net: null };

function figuresOf(
  comparison: Comparison,
  { unit, asphalt }: Analysis,
  beforeNet: readonly Figure[] = []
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
      key: 'actual-spread',
      label: text.actualSpread,
      text: format.spread(spreadOver(comparison, net)),
    },
    { key: 'area-sy', label: text.area, text: format.squareYards(areaSf) },
  ]);
}

function checkGroups(analysis: Analysis): FigureGroup[] {
  const { checks, latest, plan } = analysis;
  const last = checks.at(-1);
  if (!last) return [];
  const group = (
    key: string,
    title: string,
    of: Comparison | null
  ): FigureGroup => groupOf(key, title, figuresOf(of ?? UNKNOWN, analysis));
  const soFar = words.checks.soFarTo(format.station(last.check.stationFt));
  return [
    group('so-far', soFar, latest && soFarAt(latest, plan)),
    group(
      'since-last',
      words.checks.sinceLast,
      latest && sinceLastAt(latest, plan)
    ),
  ];
}

export function groupsOf(analysis: Analysis): FigureGroup[] {
  const { placed, unit, whole } = analysis;
  const section: FigureGroup = {
    key: 'whole',
    title: text.whole,
    figures: figuresOf(whole, analysis, [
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
    ]),
  };
  const running = checkGroups(analysis);
  return [
    ...(leadingCheck(analysis) ? [...running, section] : [section, ...running]),
    ...finishGroups(analysis),
  ];
}
