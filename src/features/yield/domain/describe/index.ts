import type { Line, Outcome } from '@/calculation/domain/outcome';
import type { Work } from '@/calculation/domain/typed';
import { words } from '@/core/words';
import { SF_PER_SY } from '@/roadway/materials';

import { analyse } from '../analysis';
import { spreadOver, yieldOf } from '../comparison';
import { usesTickets } from '../placed';
import { groupsOf } from './figures';
import { headlineOf } from './headline';
import { notesOf } from './notes';
import { tablesOf } from './tables';
import { workingOf } from './working';

function choicesOf({ typed }: Work): Line[] {
  const { section, mode } = words.choices;
  return [
    { label: section.label, text: section[typed.section] },
    { label: mode.label, text: usesTickets(typed) ? mode.tickets : mode.total },
  ];
}

export function describeYield(work: Work): Outcome {
  const analysis = analyse(work);
  const { reader, whole, asphalt } = analysis;
  return {
    order: reader.order,
    issues: reader.issues,
    headline: headlineOf(analysis),
    groups: groupsOf(analysis),
    notes: notesOf(analysis),
    choices: choicesOf(work),
    working: () => workingOf(analysis),
    tables: () => tablesOf(analysis),
    result: {
      areaSf: whole.areaSf,
      areaSy: whole.areaSf && whole.areaSf / SF_PER_SY,
      theoreticalQty: whole.theoretical,
      netPlacedQty: whole.net,
      yieldPct: yieldOf(whole),
      theoSpreadLbSy: asphalt ? spreadOver(whole, whole.theoretical) : null,
      actualSpreadLbSy: asphalt ? spreadOver(whole, whole.net) : null,
    },
  };
}
