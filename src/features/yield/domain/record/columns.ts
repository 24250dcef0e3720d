import * as z from 'zod/mini';

export const aboveZero = z.number().check(z.positive());
export const zeroOrMore = z.number().check(z.nonnegative());

/** The log's rows share one `order`. A check counts what has a lower one. */
export const logged = { id: z.string(), order: z.number() };

/** The `order` that a row was entered with, which moving it does not change. */
export const entered = z.number();

/**
 * What the user has said of a row's station. Without `pastPlan`, one beyond the
 * lane's planned end does not fit. An `unconfirmed` one never does. One that
 * is `atEnd` is a segment's planned end, wherever that is.
 */
export const standing = z.enum(['inPlan', 'atEnd', 'pastPlan', 'unconfirmed']);
