import { format } from '@/calculation/domain/format';
import { timeOf } from '@/core/helpers/dates';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { parseNumber } from '@/roadway/numbers';
import { exactProduct, inFull } from '@/roadway/rounding';
import { shortStation } from '@/roadway/stations';

import { type Analysis, flawText } from '../analysis';
import type { Stamp } from '../record/log';
import { except, rowWithId, upsert } from '../record/rows';
import { withoutItsMoves } from '../road/moves';
import { laneName } from '../wording/places';
import { gate } from './gate';
import { analysisAfter } from './gate/trial';
import type { BarParser, Kind, Proposal } from './kind';
import { countingLoads, loadRangeOf } from './last-load';
import { fromText, laneText, markOf, stretchText } from './waypoint-text';

const text = words.checks;
const LEAST_WITHOUT_POINT = 1000;

/** How many loads the check counts. Null in Total mode, or while it is in doubt. */
function readLoads(
  parser: BarParser,
  analysis: Analysis,
  rowId: string | null
): number | null {
  if (!analysis.placed.totals.byTicket) return null;
  const { counted, least, most, inDoubt } = loadRangeOf(analysis, rowId);
  const chosen = parser.values['check-through'];
  if (chosen !== '') return Math.min(most, Math.max(least, Number(chosen)));
  if (!inDoubt) return counted;
  parser.report({
    kind: 'needed',
    filled: true,
    field: 'check-through',
    label: text.lastLoad,
    message: text.whichLoad,
  });
  return null;
}

/** A running total that is questioned may have been typed as tickets are, with no point. */
function withPointOffered(
  typed: number | null,
  analysis: Analysis,
  proposalFor: (total: number | null) => Proposal
): Proposal {
  const proposal = proposalFor(typed);
  if (!('answers' in proposal) || !typed || !Number.isInteger(typed))
    return proposal;
  const meant = exactProduct(typed, 0.01);
  const change = proposalFor(meant);
  if (
    'answers' in change ||
    typed < LEAST_WITHOUT_POINT ||
    analysisAfter(analysis, change).flawed
  )
    return proposal;
  const label = words.rows.mend.point(format.entered(meant, analysis.unit));
  return {
    ...proposal,
    answers: [{ id: 'check-point', label, change }, ...proposal.answers],
  };
}

export const CHECK: Kind = {
  quiet: true,

  prefill({ inputs: { rows, values } }, { id }) {
    const row = rowWithId(rows.check, id);
    const total = parseNumber(values.total).unwrapOr(0);
    const grown = total > (rows.check.at(-1)?.runningTotal ?? 0);
    return {
      'check-station': row?.stationFt,
      'check-total': row ? row.runningTotal : grown ? total : null,
      'check-unlaid': row?.unlaid,
    };
  },

  firstField: () => 'check-station',

  barTitle: (analysis, id) => laneText(analysis, id) || words.rows.name.check,

  barDetail: fromText,

  skipped: (_values, prefill) =>
    prefill['check-total'] ? ['check-total', 'check-unlaid'] : ['check-unlaid'],

  leadsToTicket: () => true,

  read(parser, analysis, rowId) {
    const { values, rows } = analysis.inputs;
    const old = rowWithId(rows.check, rowId);
    const stationFt = parser.number('check-station');
    const typed = analysis.placed.totals.byTicket
      ? null
      : parser.number('check-total');
    const unlaid = parser.number('check-unlaid', { optional: true });
    const loads = readLoads(parser, analysis, rowId);
    if (stationFt === null) return null;
    if (analysis.plan.length === 0)
      parser.rejectOnLeaving('check-station', words.road.noPlan);

    // The total follows the running total up, and follows its correction.
    const total = parseNumber(values.total).unwrapOr(0);
    const gated = (typedTotal: number | null, stamp: Stamp): Proposal => {
      const follows =
        typedTotal !== null &&
        typedTotal !== total &&
        (typedTotal > total || old?.runningTotal === total);
      const fresh = stamp();
      const check = {
        ...fresh,
        entered: fresh.order,
        loggedAt: new Date().toISOString(),
        totalBefore: (typedTotal !== null && total) || null,
        ...old,
      };
      const runningTotal = typedTotal ?? old?.runningTotal ?? null;
      return gate({
        kind: 'check',
        id: check.id,
        field: 'check-station',
        keys: parser.values['check-station'],
        stationFt,
        beside:
          typedTotal === null
            ? undefined
            : format.entered(typedTotal, analysis.unit),
        analysis,
        stamp,
        put(into, stop) {
          const row = {
            ...(rowWithId(into.check, check.id) ?? check),
            stationFt: stop.stationFt,
            standing: stop.standing,
            unlaid,
            runningTotal,
          };
          const put = { ...into, check: upsert(into.check, row) };
          return {
            rows: loads === null ? put : countingLoads(put, row.id, loads),
            values: follows ? { total: inFull(typedTotal) } : undefined,
          };
        },
      });
    };
    return (stamp) =>
      withPointOffered(typed, analysis, (meant) => gated(meant, stamp));
  },

  /** What its question added goes with it, and so does a total that it raised. */
  remove({ inputs: { rows, values }, path }, rowId) {
    const [before, last] = [rows.check.at(-2), rows.check.at(-1)];
    const raised =
      last?.id === rowId &&
      last.runningTotal !== null &&
      inFull(last.runningTotal) === values.total;
    const total = last?.totalBefore ?? before?.runningTotal;
    const finish = rows.finish.filter(({ followsId }) => followsId !== rowId);
    const points = path.points.filter(
      (point) => point.kind !== 'finish' || finish.length > 0
    );
    const { move } = withoutItsMoves(rows, { ...path, points }, rowId);
    return {
      rows: { check: except(rows.check, rowId), move, finish },
      values: raised ? { total: total ? inFull(total) : '' } : undefined,
      remark: present([
        move.length < rows.move.length && words.road.moveWent,
        finish.length < rows.finish.length && words.road.finishWent,
      ]).join(' '),
    };
  },

  places: ({ inputs }) => inputs.rows.check.map(({ order }) => order),

  listText(analysis, index) {
    const row = analysis.inputs.rows.check[index];
    const mark = markOf(analysis, row?.id);
    if (!row || !mark) return undefined;
    const { at } = mark.point;
    return {
      id: row.id,
      mark: 'check',
      tint: 'blue',
      title: dotted([
        shortStation(row.stationFt),
        at && laneName(at.segment, analysis),
      ]),
      aside: timeOf(row.loggedAt),
      detail: dotted([
        stretchText(mark, analysis),
        !analysis.placed.totals.byTicket &&
          row.runningTotal !== null &&
          words.rows.runningTotal(format.amount(row.runningTotal)),
        row.unlaid !== null &&
          text.unlaid(format.entered(row.unlaid, analysis.unit)),
      ]),
      error: flawText(mark),
    };
  },
};
