import { basisOf, mixNotes } from '@/calculation/domain/mix-notes';
import type {
  FigureGroup,
  Headline,
  Note,
  Outcome,
  Table,
} from '@/calculation/domain/outcome';
import { shown } from '@/calculation/domain/shown';
import type { Work } from '@/calculation/domain/typed';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { SF_PER_SY } from '@/roadway/materials';
import { shownSign } from '@/roadway/rounding';

import { type Estimate, estimateOf, figuresFor } from './estimate';
import { endText, isPastZero, loadPlanOf } from './loads';
import { workingOf } from './working';

const text = words.distance;

function balanceOf({ short, targetFt, unit }: Estimate): string | null {
  if (short === null) return null;
  const target = shown.station(targetFt);
  const amount = shown.quantity(Math.abs(short), unit);
  const sign = shownSign(short);
  if (sign === 0) return text.justReaches(target);
  return sign > 0 ? text.shortOf(amount, target) : text.leftAt(amount, target);
}

function headlineOf(estimate: Estimate): Headline | null {
  const { lengthFt, endFt, needed, perFoot, unit, mix, loadsNeeded } = estimate;
  const rest = (lead: string | null): string =>
    present([lead, basisOf(mix)]).join(' ');
  const coverage = shown.feetPer(perFoot && 1 / perFoot, unit);

  if (lengthFt !== null) {
    const end =
      endFt === null
        ? null
        : isPastZero(endFt)
          ? text.ends(endText(endFt))
          : text.endsAt(endText(endFt));
    return {
      figure: shown.feet(lengthFt),
      rest: rest(end),
      caption: balanceOf(estimate) ?? coverage,
    };
  }
  if (needed !== null) {
    return {
      figure: shown.quantity(needed, unit),
      rest: rest(text.reaches(shown.station(estimate.targetFt))),
      caption: dotted([
        loadsNeeded !== null && shown.loads(loadsNeeded),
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
      { key: 'length', label: text.length, text: shown.feet(lengthFt) },
      {
        key: 'end-station',
        label: text.endStation,
        text: endFt === null ? words.common.dash : endText(endFt),
      },
      { key: 'area-sy', label: text.area, text: shown.squareYards(areaSf) },
      {
        key: 'feet-per',
        label: text.feetPer,
        text: shown.feetPer(perFoot && 1 / perFoot, unit),
      },
      loadCount !== null && {
        key: 'available',
        label: text.available,
        text: shown.quantity(available, unit),
      },
      loadsAvailable !== null && {
        key: 'loads',
        label: text.loadsAvailable,
        text: shown.loads(loadsAvailable),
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
    title: text.toTarget(shown.station(targetFt)),
    figures: present([
      {
        key: 'target-length',
        label: text.targetLength,
        text: shown.feet(targetLengthFt),
      },
      { key: 'needed', label: text.needed, text: shown.quantity(needed, unit) },
      loadsNeeded !== null && {
        key: 'loads-needed',
        label: text.loadsNeeded,
        text: shown.loads(loadsNeeded),
      },
      short !== null && {
        key: balance,
        label: text[balance],
        text: shown.quantity(Math.abs(short), unit),
      },
      (moreLoads ?? 0) > 0 && {
        key: 'more-loads',
        label: text.moreLoads,
        text: shown.loads(moreLoads),
      },
    ]),
  };
}

function notesOf(estimate: Estimate): Note[] {
  const { reader, mix, unit, lengthFt, needed, depthIn, endFt } = estimate;
  const { effect } = text;
  const fit = mixNotes(reader, mix, {
    resultWith(other) {
      const then = figuresFor({ ...estimate, mix: other });
      if (then.lengthFt !== null)
        return effect.length(shown.feet(then.lengthFt));
      return then.needed === null
        ? null
        : effect.needed(shown.quantity(then.needed, unit));
    },
    changeWith(other, extraDepthIn) {
      const then = figuresFor({
        ...estimate,
        mix: other,
        depthIn: depthIn && depthIn + extraDepthIn,
      });
      if (lengthFt && then.lengthFt)
        return effect.shortens(shown.feet(lengthFt - then.lengthFt));
      return needed && then.needed
        ? effect.adds(shown.quantity(then.needed - needed, unit))
        : null;
    },
  });
  return present<Note>([
    endFt !== null &&
      isPastZero(endFt) && {
        key: 'past-zero',
        kind: 'warning',
        text: text.pastZeroNote(shown.feet(-endFt)),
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

export function describeDistance(work: Work): Outcome {
  const estimate = estimateOf(work);
  const { reader, areaSf, lengthFt, endFt } = estimate;
  const { direction } = words.choices;
  const groups = present([runGroup(estimate), targetGroup(estimate)]);
  return {
    order: reader.order,
    issues: reader.issues,
    headline: headlineOf(estimate),
    groups: lengthFt === null ? groups.reverse() : groups,
    notes: notesOf(estimate),
    choices: [
      { label: direction.label, text: direction[work.typed.direction] },
    ],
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
