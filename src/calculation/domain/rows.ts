import * as z from 'zod/mini';

export const ROW_KINDS = ['segment', 'ticket', 'deduction', 'check'] as const;
export type RowKind = (typeof ROW_KINDS)[number];

export const REASONS = ['returned', 'unused', 'diverted'] as const;

const aboveZero = z.number().check(z.positive());
const zeroOrMore = z.number().check(z.nonnegative());

export const timestamp = z.iso.datetime();

const segmentSchema = z.readonly(
  z.object({
    id: z.string(),
    startStaFt: zeroOrMore,
    endStaFt: zeroOrMore,
    widthFt: zeroOrMore,
    endWidthFt: z.nullable(zeroOrMore),
    depthIn: z.nullable(aboveZero),
    spreadRateLbSy: z.nullable(aboveZero),
    label: z.string(),
  })
);

// Tickets, deductions and checks share one `order`: the sequence in which they
// were entered. A check counts what has a lower one.
const entered = { id: z.string(), order: z.int() };

const ticketSchema = z.readonly(
  z.object({
    ...entered,
    ticketNo: z.string(),
    quantity: aboveZero,
    note: z.string(),
  })
);

const deductionSchema = z.readonly(
  z.object({
    ...entered,
    reason: z.enum(REASONS),
    quantity: aboveZero,
    ticketId: z.nullable(z.string()),
    note: z.string(),
  })
);

const checkSchema = z.readonly(
  z.object({
    ...entered,
    segmentId: z.string(),
    stationFt: zeroOrMore,
    runningTotal: z.nullable(aboveZero),
    loggedAt: timestamp,
  })
);

export const rowsSchema = z.object({
  segment: z.readonly(z.array(segmentSchema)),
  ticket: z.readonly(z.array(ticketSchema)),
  deduction: z.readonly(z.array(deductionSchema)),
  check: z.readonly(z.array(checkSchema)),
});

export type Segment = z.infer<typeof segmentSchema>;
export type Ticket = z.infer<typeof ticketSchema>;
export type Deduction = z.infer<typeof deductionSchema>;
export type Check = z.infer<typeof checkSchema>;
export type Rows = Readonly<z.infer<typeof rowsSchema>>;

export const NO_ROWS: Rows = {
  segment: [],
  ticket: [],
  deduction: [],
  check: [],
};

export interface RowAddress {
  readonly kind: RowKind;
  readonly id: string;
}
