import { format } from '@/calculation/domain/format';
import { basisOf } from '@/calculation/domain/material/notes';
import type { Headline } from '@/calculation/domain/outcome';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shownSign } from '@/roadway/rounding';

import type { Analysis } from '../analysis';
import { type Comparison, differenceOf, yieldOf } from '../comparison';
import { soFarAt, type SoundCheck } from '../running-checks';

const text = words.yield;

/** The check whose "so far" leads, until the section is finished. */
export function leadingCheck({ latest, inputs }: Analysis): SoundCheck | null {
  return inputs.values.finished ? null : latest;
}

export function verdictOf(comparison: Comparison): keyof typeof text.meaning {
  const sign = shownSign(differenceOf(comparison) ?? 0);
  return sign === 0 ? 'same' : sign > 0 ? 'more' : 'less';
}

function caveatOf(
  check: SoundCheck,
  { whole, unit }: Analysis
): string | undefined {
  if (whole.net === null) return undefined;
  if (check.net === null) return words.checks.nothingBefore;
  const since = whole.net - check.net;
  return shownSign(since) === 0
    ? undefined
    : words.checks.enteredSince(format.difference(since, unit));
}

export function headlineOf(analysis: Analysis): Headline | null {
  const { unit, plan, whole, params, checks } = analysis;
  const check = leadingCheck(analysis);
  const lead = check ? soFarAt(check, plan) : whole;
  const difference = differenceOf(lead);
  const percent = yieldOf(lead);
  const withBasis = (rest: string): string =>
    present([rest, basisOf(params)]).join(' ');

  const station = check && format.station(check.position.stationFt);
  const scope = station
    ? words.checks.soFarTo(station)
    : checks.length > 0
      ? text.whole
      : undefined;

  const caveat = check ? caveatOf(check, analysis) : undefined;

  if (difference !== null && percent !== null) {
    const verdict = verdictOf(lead);
    const amount = format.quantity(Math.abs(difference), unit);
    const same = verdict === 'same';
    return {
      figure: same ? text.same : text[verdict](amount),
      rest: withBasis(same ? text.asTheoretical : text.thanTheoretical),
      caption: station
        ? words.checks.soFarLead(format.percent(percent), station)
        : dotted([text.yieldIs(format.percent(percent)), scope]),
      caveat,
      ratio: percent / 100,
    };
  }
  if (lead.theoretical !== null) {
    const figure = format.quantity(lead.theoretical, unit);
    return {
      figure,
      rest: withBasis(text.isTheoretical),
      caption: scope,
      caveat,
    };
  }
  if (whole.net !== null) {
    return { figure: format.quantity(whole.net, unit), rest: text.isNet };
  }
  return whole.areaSf === null
    ? null
    : { figure: format.squareYards(whole.areaSf), rest: text.isArea };
}
