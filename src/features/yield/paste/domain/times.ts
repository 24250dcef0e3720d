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

export function dateIn(text: string): string | undefined {
  return DATE.exec(text)?.[0].replace(/T$/, '');
}

/** Whether a text is dated in the shift of a day, given as `yyyy-MM-dd`. */
export function isOfDay(text: string, day: string): boolean {
  const time = TIME.test(text) ? hourIn(text) : HOURS.clock;
  const hour = dayOf(dateIn(text) ?? '') - dayOf(day) + time;
  return hour >= 0 && hour < HOURS.day + HOURS.clock;
}

/** Each line's hour, or NaN, and the start of its shift. A date holds until the next. */
export function timesOf(texts: string[]): { hour: number; shift: string }[] {
  const clock = texts.map(hourIn);
  const hours = clock.filter(Number.isFinite);
  const round = hours.some((hour) => hour < 1 || hour >= 13) ? 24 : 12;
  // Times that never pass midnight are one calendar day's, which may hold two nights.
  const steps = hours.slice(1).map((hour, at) => hour - (hours[at] ?? 0));
  const oneWay = Math.min(...steps) >= 0 || Math.max(...steps) <= 0;
  const paused = steps.some((step) => Math.abs(step) >= HOURS.betweenShifts);
  const dates = new Set(present(texts.map(dateIn))).size;
  if (dates < 2 && !(oneWay && paused && round === HOURS.day)) {
    const start = startOf(hours, round) - 1e-6 - round;
    return clock.map((hour) => ({ hour: (hour - start) % round, shift: '' }));
  }
  let date = '';
  const dated = texts.map((text) => {
    date = dateIn(text) ?? date;
    const [day, hour] = [date ? dayOf(date) : 0, hourIn(text)];
    const shift = present([date, TIME.exec(text)?.[0]]).join(' ');
    return { hour: day + hour, shift, from: day + (hour || 0) || 0 };
  });
  let before = { from: -Infinity, shift: '' };
  for (const one of [...dated].sort((a, b) => a.from - b.from)) {
    if (one.from - before.from < HOURS.betweenShifts) one.shift = before.shift;
    before = one;
  }
  return dated;
}
