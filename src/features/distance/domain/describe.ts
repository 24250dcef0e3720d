import { format } from '@/calculation/domain/format';
import { basisOf, materialNotes } from '@/calculation/domain/material/notes';
import type {
  FigureGroup,
  Headline,
  Note,
  Outcome,
  Table,
} from '@/calculation/domain/outcome';
import type { Inputs } from '@/calculation/domain/tool';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { SF_PER_SY } from '@/roadway/materials';
import { shownSign } from '@/roadway/rounding';

import { type Estimate, estimateOf, figuresFor } from './estimate';
import { endText, isPastZero, loadPlanOf } from './loads';
import type { DistanceTypes } from './tool';
import { workingOf } from './working';

const text = words.distance;

function balanceOf({ short, targetFt, unit }: Estimate): string | null {
  if (short === null) return null;
  const target = format.station(targetFt);
  const amount = format.quantity(Math.abs(short), unit);
  const sign = shownSign(short);
  if (sign === 0) return text.justReaches(target);
  return sign > 0 ? text.shortOf(amount, target) : text.leftAt(amount, target);
}

function headlineOf(estimate: Estimate): Headline | null {
  const { lengthFt, endFt, needed, perFoot, unit, params, loadsNeeded } =
    estimate;
  const rest = (lead: string | null): string =>
    present([lead, basisOf(params)]).join(' ');
  const coverage = format.feetPer(perFoot && 1 / perFoot, unit);

  if (lengthFt !== null) {
    const end =
      endFt === null
        ? null
        : isPastZero(endFt)
          ? text.ends(endText(endFt))
          : text.endsAt(endText(endFt));
    return {
      figure: format.feet(lengthFt),
      rest: rest(end),
      caption: balanceOf(estimate) ?? coverage,
    };
  }
  if (needed !== null) {
    return {
      figure: format.quantity(needed, unit),
      rest: rest(text.reaches(format.station(estimate.targetFt))),
      caption: dotted([
        loadsNeeded !== null && format.loads(loadsNeeded),
        coverage,
      ]),
    };
  }
  return perFoot === null ? null : { figure: coverage, rest: rest(null) };
}

function runGroup(estimate: Estimate): FigureGroup {
  const {
    lengthFt,
    endFt,
    areaSf,
    perFoot,
    available,
    loadCount,
    loadsAvailable,
    unit,
  } = estimate;
  return {
    key: 'run',
    title: text.run,
    figures: present([
      { key: 'length', label: text.length, text: format.feet(lengthFt) },
      {
        key: 'end-station',
        label: text.endStation,
        text: endFt === null ? words.common.dash : endText(endFt),
      },
      { key: 'area-sy', label: text.area, text: format.squareYards(areaSf) },
      {
        key: 'feet-per',
        label: text.feetPer,
        text: format.feetPer(perFoot && 1 / perFoot, unit),
      },
      loadCount !== null && {
        key: 'available',
        label: text.available,
        text: format.quantity(available, unit),
      },
      loadsAvailable !== null && {
        key: 'loads',
        label: text.loadsAvailable,
        text: format.loads(loadsAvailable),
      },
    ]),
  };
}

function targetGroup(estimate: Estimate): FigureGroup | null {
  const {
    targetFt,
    targetLengthFt,
    needed,
    loadsNeeded,
    short,
    moreLoads,
    unit,
  } = estimate;
  if (targetFt === null) return null;
  const balance = shownSign(short ?? 0) > 0 ? 'short' : 'leftOver';
  return {
    key: 'target',
    title: text.toTarget(format.station(targetFt)),
    figures: present([
      {
        key: 'target-length',
        label: text.targetLength,
        text: format.feet(targetLengthFt),
      },
      {
        key: 'needed',
        label: text.needed,
        text: format.quantity(needed, unit),
      },
      loadsNeeded !== null && {
        key: 'loads-needed',
        label: text.loadsNeeded,
        text: format.loads(loadsNeeded),
      },
      short !== null && {
        key: balance,
        label: text[balance],
        text: format.quantity(Math.abs(short), unit),
      },
      (moreLoads ?? 0) > 0 && {
        key: 'more-loads',
        label: text.moreLoads,
        text: format.loads(moreLoads),
      },
    ]),
  };
}

function notesOf(estimate: Estimate): Note[] {
  const { parser, params, unit, lengthFt, needed, depthIn, endFt } = estimate;
  const { effect } = text;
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
    endFt !== null &&
      isPastZero(endFt) && {
        key: 'past-zero',
        kind: 'warning',
        text: text.pastZeroNote(format.feet(-endFt)),
      },
    ...fit,
    (lengthFt ?? needed) !== null && {
      key: 'waste',
      kind: 'note',
      text: words.notes.noWaste,
    },
  ]);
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
  const groups = present([runGroup(estimate), targetGroup(estimate)]);
  return {
    numbers: estimate,
    fields: parser.fields,
    issues: parser.issues,
    headline: headlineOf(estimate),
    groups: lengthFt === null ? groups.reverse() : groups,
    notes: notesOf(estimate),
    working: () => workingOf(estimate),
    tables: () => tablesOf(estimate),
    result: {
      areaSf,
      areaSy: areaSf && areaSf / SF_PER_SY,
      lengthFt,
      endStaFt: endFt === null || isPastZero(endFt) ? null : endFt,
    },
  };
}
