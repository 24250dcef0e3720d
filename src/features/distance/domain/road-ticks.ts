const ROUND_STEPS = [1, 2, 5, 10];

/** Round stations between two, no more than `most` of them. */
export function roadTicks(
  lowFt: number,
  highFt: number,
  most: number
): number[] {
  const least = Math.max(1, (highFt - lowFt) / Math.max(1, most - 1));
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * (ROUND_STEPS.find((one) => one * power >= least) ?? 10);
  const first = Math.max(0, Math.ceil(lowFt / step));
  const count = Math.max(0, Math.floor(highFt / step) - first + 1);
  return Array.from(
    { length: count },
    (_none, index) => (first + index) * step
  );
}
