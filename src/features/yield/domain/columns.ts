import * as z from 'zod/mini';

export const aboveZero = z.number().check(z.positive());
export const zeroOrMore = z.number().check(z.nonnegative());

/** The log's rows share one `order`. A check counts what has a lower one. */
export const logged = { id: z.string(), order: z.int() };
