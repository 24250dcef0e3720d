import { format } from '@/calculation/domain/format';
import { basisOf } from '@/calculation/domain/material/notes';
import type { Headline } from '@/calculation/domain/outcome';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shownSign } from '@/roadway/rounding';

import type { Analysis } from '../analysis';
import {
  type Comparison,
  differenceOf,
  spreadOver,
  yieldOf,
} from '../comparison';
import { sinceLastAt, soFarAt, type SoundCheck } from '../running-checks';
import { positionText, reachText } from './position-text';

const text = words.yield;
const { checks, notes } = words;

/** The check whose "so far" leads, until the section is finished. */
export function leadingCheck({
  latest,
  unfinished,
}: Analysis): SoundCheck | null {
  return unfinished ? latest : null;
}

export function verdictOf(comparison: Comparison): keyof typeof text.meaning {
  const sign = shownSign(differenceOf(comparison) ?? 0);
  return sign === 0 ? 'same' : sign > 0 ? 'more' : 'less';
}

function withBasis(rest: string, { params }: Analysis): string {
  return present([rest, basisOf(params)]).join(' ');
}

function differenceHeadline(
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
    rest: withBasis(same ? text.asTheoretical : text.thanTheoretical, analysis),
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
function stretchHeadline(
  check: SoundCheck,
  analysis: Analysis
): Headline | null {
  const stretch = sinceLastAt(check, analysis.plan);
  const difference = differenceHeadline(stretch, analysis);
  const loads = check.loads - (check.previous?.loads ?? 0);
  if (difference === null || !stretch.net) return null;
  const lead = loads > 0 ? checks.lastLoads(loads) : checks.lastStretch;
  if (!analysis.asphalt) {
    return verdictOf(stretch) === 'same'
      ? {
          lead,
          figure: format.percent(yieldOf(stretch)),
          rest: withBasis(checks.ofTheoretical, analysis),
        }
      : { lead, figure: difference.figure, rest: difference.rest };
  }
  const target = checks.target(
    format.tenths(spreadOver(stretch, stretch.theoretical))
  );
  const spread = format.spread(spreadOver(stretch, stretch.net));
  return {
    lead,
    figure: `${spread},`,
    reading: { figure: spread, detail: target },
    rest: withBasis(target, analysis),
  };
}

/** Where the loads entered since the latest check should end. Null for none. */
export function shouldReachText(analysis: Analysis): string | null {
  const { toFinish } = analysis;
  if (!toFinish || shownSign(toFinish.sinceCheck) === 0) return null;
  return reachText(toFinish.shouldReach, analysis);
}

function checkHeadline(check: SoundCheck, analysis: Analysis): Headline | null {
  const soFar = soFarAt(check, analysis.plan);
  const percent = yieldOf(soFar);
  const station = format.station(check.position.stationFt);
  const reach = shouldReachText(analysis);
  const headline =
    stretchHeadline(check, analysis) ??
    differenceHeadline(soFar, analysis) ??
    theoreticalHeadline(soFar, analysis);
  return (
    headline && {
      ...headline,
      caption:
        percent === null
          ? checks.soFarTo(station)
          : checks.soFarLead(format.percent(percent), station),
      detail: reach === null ? undefined : checks.shouldReach(reach),
      caveat:
        check.net === null && analysis.whole.net !== null
          ? checks.nothingBefore
          : undefined,
      ratio: undefined,
    }
  );
}

/** Before the first check, road that is not paved yet is no shortfall. */
export function reachHeadline(analysis: Analysis): Headline | null {
  const { toFinish, placed, whole, unit, runs } = analysis;
  const position = toFinish?.shouldReach;
  const short = whole.theoretical === null || verdictOf(whole) === 'less';
  if (
    !whole.net ||
    !short ||
    analysis.checks.length > 0 ||
    analysis.inputs.values.finished
  )
    return null;
  const loads = placed.totals.tickets.length;
  const net = format.quantity(whole.net, unit);
  if (!position) {
    const areasOnly = runs.length === 0 && whole.theoretical !== null;
    return areasOnly
      ? {
          figure: net,
          rest: withBasis(
            checks.placedOfPlan(format.quantity(whole.theoretical, unit)),
            analysis
          ),
        }
      : null;
  }
  const figure = positionText(position, analysis);
  const undirected = runs[position.run.index]?.extent === 'open';
  return {
    lead: loads > 0 ? checks.loadsShouldReach(loads) : checks.shouldReachLabel,
    figure,
    reading: { lead: notes.shouldReach, figure },
    rest: withBasis(
      undirected
        ? checks.going[position.run.sign > 0 ? 'up' : 'down']
        : words.finish.atPlan,
      analysis
    ),
    caption:
      whole.theoretical === null
        ? checks.placed(net)
        : checks.placedOf(
            format.amount(whole.net),
            format.quantity(whole.theoretical, unit)
          ),
  };
}

export function headlineOf(analysis: Analysis): Headline | null {
  const { unit, whole, unfinished, latest } = analysis;
  const main = unfinished
    ? latest
      ? checkHeadline(latest, analysis)
      : reachHeadline(analysis)
    : (differenceHeadline(whole, analysis) ??
      theoreticalHeadline(whole, analysis));
  if (main) return main;
  if (whole.net !== null)
    return { figure: format.quantity(whole.net, unit), rest: text.isNet };
  return whole.areaSf === null
    ? null
    : { figure: format.squareYards(whole.areaSf), rest: text.isArea };
}
