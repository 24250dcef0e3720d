import memoizeOne from 'memoize-one';

import { format } from '@/calculation/domain/format';
import { basisOf, materialNotes } from '@/calculation/domain/material/notes';
import type {
  Figure,
  FigureGroup,
  Headline,
  Note,
  Outcome,
  Table,
} from '@/calculation/domain/outcome';
import type { Inputs } from '@/calculation/domain/tool';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { SF_PER_SY } from '@/roadway/materials';
import { shownSign } from '@/roadway/rounding';
import { shortStation } from '@/roadway/stations';

import { type Estimate, estimateOf, figuresFor } from './estimate';
import { loadPlanOf } from './loads';
import { endStationOf, endText, overrunOf } from './run-end';
import type { DistanceTypes } from './tool';
import { unitMistakeOf } from './unit-mistakes';
import { workingOf } from './working';

const text = words.distance;

function balanceOf(estimate: Estimate): string | null {
  const { short, targetFt, unit } = estimate;
  if (short === null) return null;
  const target = format.station(targetFt);
  const amount = format.quantity(Math.abs(short), unit);
  const sign = shownSign(short);
  if (sign === 0) return text.justReaches(target);
  return sign > 0
    ? text.shortOf(inLoads(short, estimate) ?? amount, target)
    : text.leftAt(amount, target);
}

/** A quantity as it is ordered, once there is a load size. */
function inLoads(
  quantity: number | null,
  { loadSize, unit }: Estimate
): string | null {
  return quantity === null || loadSize === null
    ? null
    : format.order(quantity, loadSize, unit);
}

/** An estimate is at one width, which the plan that filled it in may not be. */
function pastChange({
  parser,
  startFt,
  endFt,
  targetFt,
  sign,
}: Estimate): string | undefined {
  const changeFt = Number(parser.values.planChange || NaN);
  const past = (feet: number | null): boolean =>
    feet !== null && (feet - changeFt) * sign > 0;
  if (past(startFt)) return text.startsPast(shortStation(changeFt));
  return past(endFt) || past(targetFt)
    ? text.planChanges(shortStation(changeFt))
    : undefined;
}

/** An estimate is at the plan rate, and the check that filled it in may be using more. */
function checkOver({ parser }: Estimate): string | undefined {
  const over = Number(parser.values.checkOver);
  return over ? text.checkOver(format.percent(over)) : undefined;
}

/** The ending station leads, since that is what is painted on the road. */
function reachOf({ lengthFt, endFt }: Estimate): Headline {
  const length = format.feet(lengthFt);
  if (endFt === null) return { figure: length, rest: '' };
  const overrun = overrunOf(endFt);
  if (overrun !== null) return { figure: length, rest: text.ends(overrun) };
  const station = format.station(endFt);
  const reading = { figure: station, detail: length };
  return { figure: station, rest: text.isEnd(length), reading };
}

function headlineOf(estimate: Estimate): Headline | null {
  const { lengthFt, needed, perFoot, unit, params } = estimate;
  const withBasis = (lead: string | null): string =>
    present([lead, basisOf(params)]).join(' ');
  const coverage = format.feetPer(perFoot && 1 / perFoot, unit);
  const detail =
    pastChange(estimate) ??
    checkOver(estimate) ??
    (estimate.parser.values.material === 'soil' ? text.compacted : undefined);

  if (lengthFt !== null) {
    const reach = reachOf(estimate);
    // Past a change in the plan, what is left over here may be short there.
    const caption =
      (pastChange(estimate) ? null : balanceOf(estimate)) ?? coverage;
    return { ...reach, rest: withBasis(reach.rest), caption, detail };
  }
  if (needed !== null) {
    return {
      figure: format.quantity(needed, unit),
      rest: withBasis(text.reaches(format.station(estimate.targetFt))),
      caption: inLoads(needed, estimate) ?? coverage,
      detail,
    };
  }
  return perFoot === null ? null : { figure: coverage, rest: withBasis(null) };
}

function figure(
  key: string,
  label: string,
  shown: string | null
): Figure | null {
  return shown === null ? null : { key, label, text: shown };
}

function runGroup(estimate: Estimate): FigureGroup {
  const { lengthFt, endFt, areaSf, perFoot, available, loadCount, unit } =
    estimate;
  const end = endFt === null ? words.common.dash : endText(endFt);
  return {
    key: 'run',
    title: text.run,
    figures: present([
      figure('end-station', text.endStation, end),
      figure('length', text.length, format.feet(lengthFt)),
      figure('area-sy', text.area, format.squareYards(areaSf)),
      figure(
        'feet-per',
        text.feetPer,
        format.feetPer(perFoot && 1 / perFoot, unit)
      ),
      loadCount !== null &&
        figure('available', text.available, format.quantity(available, unit)),
      figure('loads', text.loadsAvailable, inLoads(available, estimate)),
    ]),
  };
}

function targetGroup(estimate: Estimate): FigureGroup | null {
  const { targetFt, targetLengthFt, needed, short, unit } = estimate;
  if (targetFt === null) return null;
  const balance = shownSign(short ?? 0) > 0 ? 'short' : 'leftOver';
  return {
    key: 'target',
    title: text.toTarget(format.station(targetFt)),
    figures: present([
      figure('target-length', text.targetLength, format.feet(targetLengthFt)),
      figure('needed', text.needed, format.quantity(needed, unit)),
      figure('loads-needed', text.loadsNeeded, inLoads(needed, estimate)),
      short !== null &&
        figure(balance, text[balance], format.quantity(Math.abs(short), unit)),
      balance === 'short' &&
        figure('more-loads', text.moreLoads, inLoads(short, estimate)),
    ]),
  };
}

function notesOf(estimate: Estimate): Note[] {
  const { parser, params, unit, lengthFt, needed, depthIn, endFt } = estimate;
  const { effect } = text;
  const overrun = endFt === null ? null : overrunOf(endFt);
  const changed = pastChange(estimate);
  const fit = materialNotes(parser, params, {
    resultWith(other) {
      const then = figuresFor({ ...estimate, params: other });
      if (then.lengthFt !== null)
        return effect.length(format.feet(then.lengthFt));
      return then.needed === null
        ? null
        : effect.needed(format.quantity(then.needed, unit));
    },
    changeWith(other, extraDepthIn) {
      const then = figuresFor({
        ...estimate,
        params: other,
        depthIn: depthIn && depthIn + extraDepthIn,
      });
      if (lengthFt && then.lengthFt)
        return effect.shortens(format.feet(lengthFt - then.lengthFt));
      return needed && then.needed
        ? effect.adds(format.quantity(then.needed - needed, unit))
        : null;
    },
  });
  return present<Note>([
    overrun !== null && {
      key: 'overrun',
      kind: 'warning',
      text: text.overrun(overrun),
    },
    changed !== undefined && {
      key: 'plan-change',
      kind: 'warning',
      text: changed,
    },
    ...fit,
    (lengthFt ?? needed) !== null && {
      key: 'waste',
      kind: 'note',
      text: words.notes.noWaste,
    },
  ]);
}

function groupsOf(estimate: Estimate): FigureGroup[] {
  const groups = present([runGroup(estimate), targetGroup(estimate)]);
  return estimate.lengthFt === null ? groups.reverse() : groups;
}

function tablesOf(estimate: Estimate): Table[] {
  const plan = loadPlanOf(estimate);
  if (plan === null) return [];
  return [
    {
      title: text.loadList,
      columns: [
        words.report.number,
        text.endsAtColumn,
        text.load,
        text.lengthColumn,
      ],
      rows: Array.from({ length: plan.listed }, (_none, index) => {
        const { number, end, quantity, fromStart } = plan.load(index);
        return [String(number), end, quantity, fromStart];
      }),
      footnote: plan.cut ?? undefined,
    },
  ];
}

export function describeDistance(
  inputs: Inputs<DistanceTypes>
): Outcome<Estimate> {
  const estimate = estimateOf(inputs);
  const { parser, areaSf, lengthFt, endFt } = estimate;
  const groups = memoizeOne(groupsOf);
  return {
    numbers: estimate,
    fields: parser.fields,
    issues: parser.issues,
    headline: headlineOf(estimate),
    mistake: unitMistakeOf(estimate),
    get groups() {
      return groups(estimate);
    },
    notes: notesOf(estimate),
    working: () => workingOf(estimate),
    tables: () => tablesOf(estimate),
    result: {
      areaSf,
      areaSy: areaSf && areaSf / SF_PER_SY,
      lengthFt,
      endStaFt: endStationOf(endFt),
      neededQty: estimate.needed,
      targetStaFt: estimate.targetFt,
    },
  };
}
