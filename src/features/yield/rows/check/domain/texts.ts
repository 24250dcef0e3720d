import { format } from '@/calculation/domain/format';
import { timeOf } from '@/core/helpers/dates';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../../../domain/analysis';
import {
  type Comparison,
  differenceOf,
  spreadOver,
  yieldOf,
} from '../../../domain/comparison';
import { numberedTable, type RowTexts } from '../../../domain/row-kind';
import { sinceLastAt, soFarAt } from '../../../domain/running-checks';

const { columns } = words.rows;
const text = words.checks;

/** Yield, difference, net against theoretical, and spread, in short lines. */
function comparisonText(
  comparison: Comparison,
  { unit, asphalt }: Analysis
): string {
  const { net, theoretical } = comparison;
  return present([
    dotted([
      format.percent(yieldOf(comparison)),
      format.difference(differenceOf(comparison), unit),
    ]),
    text.comparison(format.amount(net), format.amount(theoretical)),
    asphalt && text.spread(format.spread(spreadOver(comparison, net))),
  ]).join('\n');
}

export const CHECK_TEXTS: RowTexts = {
  count: ({ checks }) => checks.length,

  listText(analysis, index) {
    const { checks, plan, inputs } = analysis;
    const row = checks[index];
    if (!row) return undefined;
    const { id, stationFt, loggedAt } = row.check;
    const title = dotted([format.station(stationFt), timeOf(loggedAt)]);
    if (row.flaw !== null) {
      const error = text.flaws[row.flaw];
      return {
        id,
        mark: 'error',
        title,
        error,
        between: index > 0 ? '' : null,
      };
    }
    const { named } = words.common;
    const stretch = sinceLastAt(row, plan);
    return {
      ...{ id, title, mark: 'check', tint: 'blue' },
      detail: present([
        inputs.values.section === 'segments' && row.position.run.name,
        named(text.soFar, comparisonText(soFarAt(row, plan), analysis)),
      ]).join('\n'),
      between:
        index > 0
          ? named(
              stretch.areaSf ? text.stretch : text.noAdvance,
              comparisonText(stretch, analysis)
            )
          : null,
    };
  },

  table(analysis) {
    const { checks, plan, inputs } = analysis;
    return numberedTable(
      'check',
      [columns.station, columns.time, text.soFar, text.stretch, columns.remark],
      checks.map((one) => {
        const station = format.station(one.check.stationFt);
        const time = timeOf(one.check.loggedAt);
        if (one.flaw !== null)
          return [station, time, '', '', text.flaws[one.flaw]];
        return [
          dotted([
            station,
            inputs.values.section === 'segments' && one.position.run.name,
          ]),
          time,
          comparisonText(soFarAt(one, plan), analysis),
          comparisonText(sinceLastAt(one, plan), analysis),
          '',
        ];
      })
    );
  },
};
