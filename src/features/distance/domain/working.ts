import { format } from '@/calculation/domain/format';
import {
  earlier,
  given,
  quantityTerm,
  spreadSteps,
  squareYardsStep,
  term,
} from '@/calculation/domain/material/working';
import type { Step, Term } from '@/calculation/domain/outcome';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { fixed, shownSign } from '@/roadway/rounding';

import type { Estimate } from './estimate';
import { endStationOf } from './run-end';

const text = words.distance;
const names = { ...words.working.names, ...text.math };

function coverSteps(estimate: Estimate, perFoot: Term, width: Term): Step[] {
  const {
    available,
    loadCount,
    loadSize,
    lengthFt,
    areaSf,
    startFt,
    endFt,
    sign,
    unit,
  } = estimate;
  if (available === null || lengthFt === null || areaSf === null) return [];
  const length = earlier(names.length, lengthFt);
  const start = given(names.start, startFt ?? 0);
  return present([
    loadCount !== null && {
      label: text.available,
      ...term`${given(names.loads, loadCount)} × ${given(names.loadSize, loadSize ?? 0)}`,
      result: format.quantity(available, unit),
    },
    {
      label: text.length,
      ...term`${given(names.available, available)} ÷ (${perFoot})`,
      result: format.feet(lengthFt),
    },
    endStationOf(endFt) !== null && {
      label: names.endStation,
      ...(sign > 0 ? term`${start} + ${length}` : term`${start} − ${length}`),
      result: format.feet(endFt),
    },
    squareYardsStep(term`${length} × ${width}`, areaSf),
  ]);
}

function targetSteps(estimate: Estimate, perFoot: Term): Step[] {
  const {
    startFt,
    targetFt,
    targetLengthFt,
    needed,
    short,
    available,
    loadSize,
    unit,
  } = estimate;
  if (
    startFt === null ||
    targetFt === null ||
    targetLengthFt === null ||
    needed === null
  )
    return [];
  const high = given(names.highStation, Math.max(startFt, targetFt));
  const low = given(names.lowStation, Math.min(startFt, targetFt));
  const need = earlier(names.needed, needed);
  const have = given(names.available, available ?? 0);
  const isShort = shownSign(short ?? 0) > 0;
  return present([
    {
      label: text.targetLength,
      ...term`${high} − ${low}`,
      result: format.feet(targetLengthFt),
    },
    {
      label: text.needed,
      ...term`${given(names.length, targetLengthFt)} × ${perFoot}`,
      result: format.quantity(needed, unit),
    },
    loadSize !== null && {
      label: text.loadsNeeded,
      ...term`${need} ÷ ${given(names.loadSize, loadSize)}`,
      result: `${fixed(needed / loadSize, 2)} ${words.units.loads}`,
    },
    short !== null && {
      label: isShort ? text.short : text.leftOver,
      ...(isShort ? term`${need} − ${have}` : term`${have} − ${need}`),
      result: format.quantity(Math.abs(short), unit),
    },
  ]);
}

export function workingOf(estimate: Estimate): Step[] {
  const { params, widthFt, perFoot, unit } = estimate;
  if (params === null || widthFt === null || perFoot === null) return [];
  const width = given(names.width, widthFt);
  // One foot of road has as many square feet as it is wide.
  const onOneFoot = quantityTerm(params, estimate, width);
  return [
    ...spreadSteps(params, estimate),
    ...coverSteps(estimate, onOneFoot, width),
    {
      label: text.feetPer,
      ...term`1 ÷ (${onOneFoot})`,
      result: format.feetPer(1 / perFoot, unit),
    },
    ...targetSteps(estimate, onOneFoot),
  ];
}
