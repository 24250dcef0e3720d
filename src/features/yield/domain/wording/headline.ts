import { format } from '@/calculation/domain/format';
import { basisOf } from '@/calculation/domain/material/notes';
import type { Headline } from '@/calculation/domain/outcome';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { fixed, shownSign } from '@/roadway/rounding';

import { type Analysis, countedOf, wholeOf } from '../analysis';
import {
  type Comparison,
  differenceOf,
  isPlausible,
  spreadOver,
  USUAL_LOAD,
  yieldOf,
} from '../analysis/comparison';
import { loadsLaid } from '../analysis/placed';
import { soFarAt, stretchTo, type Tally } from '../analysis/tallies';
import { sumBetween } from '../analysis/theory';
import { widthAt } from '../road/plan';
import { loadsReachText, placeAhead, withAreas, withHeading } from './places';

const text = words.yield;
const { checks, notes } = words;

export function verdictOf(comparison: Comparison): keyof typeof text.meaning {
  const sign = shownSign(differenceOf(comparison) ?? 0);
  return sign === 0 ? 'same' : sign > 0 ? 'over' : 'under';
}

function withBasis(rest: string, { params }: Analysis): string {
  return present([rest, basisOf(params)]).join(' ');
}

export function differenceHeadline(
  comparison: Comparison,
  analysis: Analysis
): Headline | null {
  const percent = yieldOf(comparison);
  if (percent === null) return null;
  const verdict = verdictOf(comparison);
  const amount = format.quantity(
    Math.abs(differenceOf(comparison) ?? 0),
    analysis.unit
  );
  const same = verdict === 'same';
  const figure = same ? text.same : text[verdict](amount);
  const caption = text.yieldIs(format.percent(percent));
  return {
    figure,
    rest: withBasis(same ? text.asTheoretical : text.isTheoretical, analysis),
    caption,
    reading: { figure, detail: caption },
    ratio: percent / 100,
  };
}

function theoreticalHeadline(
  { theoretical }: Comparison,
  analysis: Analysis
): Headline | null {
  if (theoretical === null) return null;
  const figure = format.quantity(theoretical, analysis.unit);
  return {
    figure,
    rest: withBasis(text.isTheoretical, analysis),
    reading: { figure, detail: text.isTheoretical },
  };
}

/** What the crew acts on: the last stretch against its target. */
function stretchHeadline(latest: Tally, analysis: Analysis): Headline | null {
  const stretch = stretchTo(latest, analysis.theory);
  const percent = yieldOf(stretch);
  if (!percent) return null;
  const loads = loadsLaid(
    analysis.placed.totals,
    latest.from?.loads,
    latest.loads
  );
  const newest = latest.loads === analysis.placed.totals.tickets.length;
  const lead =
    loads > 0 && newest ? checks.lastLoads(loads) : checks.lastStretch;
  const points = Number(fixed(percent, 1)) - 100;
  const off = checks[points > 0 ? 'over' : 'under'](
    format.percent(Math.abs(points))
  );
  const { asphalt, unit } = analysis;
  const { net, theoretical } = stretch;
  const [actual, target] = asphalt
    ? [
        format.spread(spreadOver(stretch, net)),
        format.tenths(spreadOver(stretch, theoretical)),
      ]
    : [format.quantity(net, unit), format.amount(theoretical)];
  // A spread rate tells the crew something by itself, and a bare quantity does not.
  const [figure, rest] =
    points === 0
      ? [actual, checks.at(target)]
      : asphalt
        ? [actual, `${off} ${target}`]
        : [off, checks.placedFor(actual, target)];
  return {
    lead,
    figure: `${figure},`,
    rest: checks.withAreas(
      withBasis(rest, analysis),
      latest.areas - (latest.from?.areas ?? 0)
    ),
    reading: { figure, detail: rest },
  };
}

/** How far a full load goes where the crew is now: at the last stretch's rate, and at the plan's. */
export function loadReachOf({
  latest,
  theory,
  placed,
  path: { crew },
}: Analysis): { readonly goes: string; readonly should: string } | null {
  const load = placed.totals.fullLoad;
  if (!latest || !theory || !load || !crew) return null;
  const { segment, stationFt } = crew;
  const perFoot =
    widthAt(segment, stationFt) * (theory.perSquareFoot[segment.index] ?? 0);
  const planned = sumBetween(
    theory.onRoad,
    latest.from?.pieces ?? 0,
    latest.pieces
  );
  const used = planned + (differenceOf(stretchTo(latest, theory)) ?? -planned);
  const feet = (ratio: number): string =>
    `${fixed(load / (perFoot * ratio), 0)} ${words.units.ft}`;
  return perFoot > 0 && planned > 0 && shownSign(used) > 0
    ? { goes: feet(used / planned), should: feet(1) }
    : null;
}

/** Where the loads entered since the latest check should end. Null for none. */
export function shouldReachText(analysis: Analysis): string | null {
  const { forecast } = analysis;
  if (!forecast || shownSign(forecast.sinceCheck) === 0) return null;
  return loadsReachText(analysis);
}

/** A change in the net since a check. */
export function sinceText(net: number, unit: Analysis['unit']): string {
  const amount = format.quantity(Math.abs(net), unit);
  return words.job[net > 0 ? 'placedSince' : 'deductedSince'](amount);
}

/** What was entered after the latest check, which its figures leave out. */
function leftOutAt({ net }: Tally, { placed, unit }: Analysis): string | null {
  const since = (placed.net ?? net ?? 0) - (net ?? 0);
  if (shownSign(since) === 0) return null;
  return words.job.leftOut([sinceText(since, unit)]);
}

function checkHeadline(latest: Tally, analysis: Analysis): Headline | null {
  const soFar = soFarAt(latest, analysis.theory);
  const percent = yieldOf(soFar);
  const last = analysis.inputs.rows.check.at(-1);
  const station = format.station(last?.stationFt ?? null);
  const reach = shouldReachText(analysis);
  const load = loadReachOf(analysis);
  const headline =
    stretchHeadline(latest, analysis) ??
    differenceHeadline(soFar, analysis) ??
    theoreticalHeadline(soFar, analysis);
  return (
    headline && {
      ...headline,
      caption:
        percent === null
          ? checks.soFarTo(station)
          : checks.soFarLead(format.percent(percent), station),
      detail: reach
        ? withAreas(withHeading(checks.shouldReach(reach), analysis), analysis)
        : (leftOutAt(latest, analysis) ??
          (load ? checks.loadGoing(load.goes, load.should) : undefined)),
      caveat:
        latest.net === null && analysis.placed.net !== null
          ? checks.nothingBefore
          : undefined,
      ratio: undefined,
    }
  );
}

/** Before the first check, road that is not paved yet is no shortfall. */
export function reachHeadline(analysis: Analysis): Headline | null {
  const { forecast, placed, unit, inputs, plan, stage } = analysis;
  const whole = wholeOf(analysis);
  const going = stage === 'paving' || verdictOf(whole) === 'under';
  const { check, finish } = inputs.rows;
  if (!whole.net || !going || check.length + finish.length > 0) return null;
  const net = format.quantity(whole.net, unit);
  const planned = format.quantity(whole.theoretical, unit);
  const place = forecast?.shouldReach ?? forecast?.overrun;
  if (!place) {
    const rest = withBasis(checks.placedOfPlan(planned), analysis);
    return plan.length === 0 && whole.theoretical !== null
      ? { figure: net, rest }
      : null;
  }
  const loads = loadsLaid(placed.totals);
  const figure = placeAhead(place, analysis);
  return {
    lead: loads > 0 ? checks.loadsShouldReach(loads) : checks.shouldReachLabel,
    figure,
    reading: { lead: notes.shouldReach, figure },
    rest: withAreas(
      withBasis(withHeading(words.more.atPlan, analysis), analysis),
      analysis
    ),
    caption:
      whole.theoretical === null
        ? checks.placed(net)
        : checks.placedOf(format.amount(whole.net), planned),
  };
}

/** The work is finished beyond its last check, with nothing placed since. */
function endsUnloaded({ stage, whole, latest }: Analysis): boolean {
  if (stage !== 'whole' || !whole || !latest) return false;
  return (
    whole.lengthFt > latest.lengthFt && (whole.net ?? 0) <= (latest.net ?? 0)
  );
}

function isFarOff(analysis: Analysis): boolean {
  const { stage, placed, unit } = analysis;
  const whole = wholeOf(analysis);
  return (
    stage === 'whole' &&
    yieldOf(whole) !== null &&
    !isPlausible(whole, placed.totals.usual ?? USUAL_LOAD[unit])
  );
}

export function headlineOf(analysis: Analysis): Headline | null {
  const { unit, stage, latest } = analysis;
  const whole = wholeOf(analysis);
  const main =
    stage !== 'paving'
      ? (differenceHeadline(whole, analysis) ??
        theoreticalHeadline(whole, analysis))
      : latest
        ? checkHeadline(latest, analysis)
        : reachHeadline(analysis);
  if (main && stage === 'unsaid')
    return { ...main, rest: text.ifFinished(main.rest) };
  if (main && endsUnloaded(analysis))
    return { ...main, detail: words.gate.noLoad };
  if (main && isFarOff(analysis)) return { ...main, caveat: text.farOff };
  if (main) return main;
  if (whole.net !== null)
    return { figure: format.quantity(whole.net, unit), rest: text.isNet };
  return whole.areaSf === null
    ? null
    : { figure: format.squareYards(whole.areaSf), rest: text.isArea };
}

/** The quantity and its yield in one line, for the top of a report. */
export function summaryOf(analysis: Analysis): string | null {
  const { unit, stage, inputs, latest } = analysis;
  const counted = countedOf(analysis);
  const headline = counted && differenceHeadline(counted, analysis);
  if (!counted || !headline) return null;
  const line = words.report.placed(
    format.quantity(counted.net, unit),
    `${format.percent(yieldOf(counted))}, ${headline.figure.replace(text.same, text.same.toLowerCase())} ${headline.rest}`
  );
  if (stage === 'whole') return line;
  const station = format.station(inputs.rows.check.at(-1)?.stationFt ?? null);
  return present([
    words.report.soFar(station, line),
    latest && leftOutAt(latest, analysis),
  ]).join(' ');
}
