import { present } from '@/core/helpers/lists';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?:${MONTHS.join('|')})[a-z]{0,6}`;
export const DATE = new RegExp(
  `\\b(?<!\\d-)(?:\\d\\d?([/.-])\\d\\d?\\1(?:\\d\\d){1,2}(?!\\.?\\d)|20\\d\\d-\\d\\d-\\d\\d(?!\\d)T?|` +
    `\\d\\d?/\\d\\d?(?=,? \\d\\d?:\\d\\d)|^(?!1/[24] |3/4 )\\d\\d?/\\d\\d?(?= [a-z])|\\d\\d?-${MONTH}-\\d{2,4}|${MONTH}\\.? \\d\\d?(?![.\\d])(?:, \\d{4})?)`,
  'i'
);
export const TIME =
  /(?<![\d.])(\d\d?):([0-5]\d)(?::\d\d|(?!\.?\d))(?:\s?([ap])\.?m\b)?/i;
const HOURS = { clock: 12, day: 24, betweenShifts: 7 };

/** Hours since midnight, or NaN. */
function hourIn(text: string): number {
  const [, hour, minute, half] = TIME.exec(text) ?? [];
  const noon = half?.toLowerCase() === 'p' ? HOURS.clock : 0;
  const round = half ? HOURS.clock : HOURS.day;
  return (Number(hour) % round) + noon + Number(minute) / 60;
}

/** Hours from the start of the year to a date's midnight, or NaN. */
function dayOf(date: string): number {
  const parts = date.replace(/^\d{4}/, '').match(/\d+/g) ?? [];
  const named = MONTHS.findIndex((name) => date.toLowerCase().includes(name));
  const [month, day] = named < 0 ? parts : [named + 1, parts[0]];
  return Date.UTC(1970, Number(month) - 1, Number(day)) / 3_600_000;
}

/** The first hour after the longest pause, on a clock that goes round. */
function startOf(hours: readonly number[], round: number): number {
  const sorted = hours.map((hour) => hour % round).sort((a, b) => a - b);
  const pauses = sorted.map(
    (hour, at) => hour - (sorted[at - 1] ?? (sorted.at(-1) ?? 0) - round)
  );
  return sorted[pauses.indexOf(Math.max(...pauses))] ?? 0;
}

/** Each line's hour, or NaN, and the start of its shift. A date holds until the next. */
export function timesOf(
  texts: readonly string[]
): { hour: number; shift: string }[] {
  let date = '';
  const all = texts.map((text) => {
    date = DATE.exec(text)?.[0].replace(/T$/, '') ?? date;
    const shift = present([date, TIME.exec(text)?.[0]]).join(' ');
    return { date, shift, hour: hourIn(text), day: date ? dayOf(date) : 0 };
  });
  const dates = new Set(present(all.map((one) => one.date))).size;
  const hours = all.map(({ hour }) => hour).filter(Number.isFinite);
  const round = hours.some((hour) => hour < 1 || hour >= 13) ? 24 : 12;
  // Times that never pass midnight are one calendar day's, which may hold two nights.
  const steps = hours.slice(1).map((hour, at) => hour - (hours[at] ?? 0));
  const oneWay =
    steps.every((step) => step >= 0) || steps.every((step) => step <= 0);
  const paused = steps.some((step) => Math.abs(step) >= HOURS.betweenShifts);
  if (dates < 2 && !(oneWay && paused && round === HOURS.day)) {
    const start = startOf(hours, round) - 1e-6;
    return all.map(({ hour }) => ({
      hour: (hour - start + round) % round,
      shift: '',
    }));
  }
  const dated = all.map(({ day, hour, shift }) => {
    return { hour: day + hour, shift, from: day + (hour || 0) || 0 };
  });
  [...dated]
    .sort((a, b) => a.from - b.from)
    .forEach((one, at, sorted) => {
      const before = sorted[at - 1];
      if (before && one.from - before.from < HOURS.betweenShifts)
        one.shift = before.shift;
    });
  return dated;
}

/** The first date of a list that has none in the shift of a day, given as `yyyy-MM-dd`. */
export function dateOtherThan(
  day: string,
  texts: readonly string[]
): string | undefined {
  const dated = texts.flatMap((text) => {
    const date = DATE.exec(text)?.[0].replace(/T$/, '');
    return date
      ? {
          date,
          hour:
            dayOf(date) -
            dayOf(day) +
            (TIME.test(text) ? hourIn(text) : HOURS.clock),
        }
      : [];
  });
  const own = dated.some(
    ({ hour }) => hour >= 0 && hour < HOURS.day + HOURS.clock
  );
  return own ? undefined : dated[0]?.date;
}
