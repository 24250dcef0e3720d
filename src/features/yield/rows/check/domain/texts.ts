import { format } from '@/calculation/domain/format';
import { timeOf } from '@/core/helpers/dates';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../../../domain/analysis';
import {
  type Comparison,
  differenceOf,
  spreadOver,
  yieldOf,
} from '../../../domain/comparison';
import { numberedTable, type RowTexts } from '../../../domain/row-kind';
import {
  sinceLastAt,
  soFarAt,
  type SoundCheck,
} from '../../../domain/running-checks';

const { columns } = words.rows;
const text = words.checks;

/** Yield, difference, net against theoretical, and spread. */
function comparisonText(
  comparison: Comparison,
  { unit, asphalt }: Analysis
): string {
  const { net, theoretical } = comparison;
  return dotted([
    format.percent(yieldOf(comparison)),
    format.difference(differenceOf(comparison), unit),

    text.comparison(format.amount(net), format.amount(theoretical)),
    asphalt && text.spread(format.spread(spreadOver(comparison, net))),
  ]);
}

function placeText({ position }: SoundCheck, { inputs }: Analysis): string {
  return dotted([
    format.station(position.stationFt),
    inputs.values.section === 'segments' && position.run.name,
  ]);
}

export const CHECK_TEXTS: RowTexts = {
  places: ({ checks }) => checks.map(({ check }) => check.order),

  listText(analysis, index) {
    const { checks, plan, asphalt } = analysis;
    const row = checks[index];
    if (!row) return undefined;
    const { id, stationFt, loggedAt } = row.check;
    const aside = timeOf(loggedAt);
    if (row.flaw !== null)
      return {
        id,
        mark: 'error',
        title: format.station(stationFt),
        aside,
        error: text.flaws[row.flaw],
      };
    const stretch = sinceLastAt(row, plan);
    const figure = asphalt
      ? format.spread(spreadOver(stretch, stretch.net))
      : text.ofStretch(format.percent(yieldOf(stretch)));
    return {
      ...{ id, mark: 'check', tint: 'blue', aside },
      title: dotted([shortStation(stationFt), row.position.run.segment.label]),
      // With no plan, some of the road under these loads is in doubt.
      detail:
        plan === null
          ? words.common.dash
          : dotted([
              stretch.areaSf ? figure : text.noAdvance,
              text.percentSoFar(format.percent(yieldOf(soFarAt(row, plan)))),
            ]),
    };
  },

  table(analysis) {
    const { checks, plan } = analysis;
    return numberedTable(
      'check',
      [columns.station, columns.time, text.soFar, columns.remark],
      checks.map((one) => {
        const time = timeOf(one.check.loggedAt);
        if (one.flaw !== null)
          return [
            format.station(one.check.stationFt),
            time,
            '',
            text.flaws[one.flaw],
          ];
        return [
          placeText(one, analysis),
          time,
          comparisonText(soFarAt(one, plan), analysis),
          '',
        ];
      })
    );
  },
};
