import { basisOf } from '@/calculation/domain/mix-notes';
import type { Headline } from '@/calculation/domain/outcome';
import { shown } from '@/calculation/domain/shown';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shownSign } from '@/roadway/rounding';

import type { Analysis } from '../analysis';
import { type Comparison, differenceOf, yieldOf } from '../comparison';
import { soFarAt, type SoundCheck } from '../running-checks';

const text = words.yield;

/** The check whose "so far" leads, until the section is finished. */
export function leadingCheck({ latest, work }: Analysis): SoundCheck | null {
  return work.typed.finished ? null : latest;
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
    : words.checks.enteredSince(shown.difference(since, unit));
}

export function headlineOf(analysis: Analysis): Headline | null {
  const { unit, theory, whole, mix, checks } = analysis;
  const check = leadingCheck(analysis);
  const lead = check ? soFarAt(check, theory) : whole;
  const difference = differenceOf(lead);
  const percent = yieldOf(lead);
  const withBasis = (rest: string): string =>
    present([rest, basisOf(mix)]).join(' ');

  const station = check && shown.station(check.spot.stationFt);
  const scope = station
    ? words.checks.soFarTo(station)
    : checks.length > 0
      ? text.whole
      : undefined;

  const caveat = check ? caveatOf(check, analysis) : undefined;

  if (difference !== null && percent !== null) {
    const verdict = verdictOf(lead);
    const amount = shown.quantity(Math.abs(difference), unit);
    const same = verdict === 'same';
    return {
      figure: same ? text.same : text[verdict](amount),
      rest: withBasis(same ? text.asTheoretical : text.thanTheoretical),
      caption: station
        ? words.checks.soFarLead(shown.percent(percent), station)
        : dotted([text.yieldIs(shown.percent(percent)), scope]),
      caveat,
      ratio: percent / 100,
    };
  }
  if (lead.theoretical !== null) {
    const figure = shown.quantity(lead.theoretical, unit);
    return {
      figure,
      rest: withBasis(text.isTheoretical),
      caption: scope,
      caveat,
    };
  }
  if (whole.net !== null) {
    return { figure: shown.quantity(whole.net, unit), rest: text.isNet };
  }
  return whole.areaSf === null
    ? null
    : { figure: shown.squareYards(whole.areaSf), rest: text.isArea };
}
