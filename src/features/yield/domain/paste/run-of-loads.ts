import { FULL_TRUCK } from '@/roadway/limits';

import { isNamed, TOTAL, unitNamedIn, VOID } from './names';
import type { SplitList } from './split-lines';

const FIGURE = /\d+(\.\d+)?/g;
const PLAIN = /^[\d.\s,;+]*$/;

/**
 * `21.62, 21.18 and 21.81` is three loads, however it wraps, and not three
 * columns. Text is such a run when every figure in it is a like-sized load.
 */
export function asRunOfLoads(rawLines: readonly string[]): SplitList | null {
  const isLoads = (line: string): boolean =>
    /\d/.test(line) && !TOTAL.test(line);
  const lines = rawLines.filter(isLoads);
  const figures = lines.flatMap((line) => line.match(FIGURE) ?? []);
  const values = figures.map(Number);
  const several = lines.some((line) => !/^\s*[\d.]+\D*$/.test(line));
  const oneLine =
    lines.length === 1 && figures.length > 2 && PLAIN.test(lines[0] ?? '');
  const headed = rawLines.some(
    (line) =>
      !/\d/.test(line) && line.split(/[,;\t]/).filter(isNamed).length > 1
  );
  const qualified = lines.some(
    (line) =>
      /[-−]\d|gross|tare/i.test(line) ||
      VOID.test(line) ||
      /lb|metric/.test(unitNamedIn(line) ?? '')
  );

  const isRun =
    several &&
    !headed &&
    !qualified &&
    (oneLine || figures.every((figure) => figure.includes('.'))) &&
    values.every((value) => value <= FULL_TRUCK.tons) &&
    (lines.length === 1 || Math.min(...values) > Math.max(...values) * 0.75);
  if (!isRun) return null;

  return {
    separator: ' ',
    lines: rawLines.flatMap((line, index) => {
      const unit = unitNamedIn(line.replace(FIGURE, ' ')) ?? '';
      const cells = isLoads(line)
        ? (line.match(FIGURE) ?? []).map((figure) => figure + unit)
        : [line.trim()];
      return cells
        .filter(Boolean)
        .map((cell) => ({ number: index + 1, cells: [cell] }));
    }),
  };
}
