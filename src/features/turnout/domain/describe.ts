import { basisOf, mixNotes } from '@/calculation/domain/mix-notes';
import { readDepth, readMix } from '@/calculation/domain/mix-reading';
import {
  earlier,
  given,
  quantityTerm,
  spreadSteps,
  squareYardsStep,
  term,
} from '@/calculation/domain/mix-working';
import type { Outcome, Step } from '@/calculation/domain/outcome';
import { createReader, type Reader } from '@/calculation/domain/reader';
import { shown } from '@/calculation/domain/shown';
import type { Work } from '@/calculation/domain/typed';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import {
  type Mix,
  quantityPerSquareFoot,
  SF_PER_SY,
  unitOf,
} from '@/roadway/materials';

import { areaOf, openingOf, type Shape } from './shape';

const text = words.turnout;

export function readShape(reader: Reader): Shape | null {
  const { geometry } = reader.work.typed;
  const widthFt = reader.number('width');
  const lengthFt = reader.number('length');
  const side = geometry === 'radius' ? 'radius' : 'flareLength';
  const flareOffset = geometry === 'flare' ? reader.number('flareOffset') : 0;
  const setbackFt = geometry === 'rect' ? 0 : reader.number(side);
  const offsetFt = geometry === 'radius' ? setbackFt : flareOffset;

  if (lengthFt === null || setbackFt === null) return null;
  if (setbackFt > lengthFt) {
    const message = text.longerThanL(shown.input(lengthFt, words.units.ft));
    // While L is being typed, another digit may still make room.
    if (reader.work.typing === 'length')
      reader.rejectOnLeaving('length', message);
    else reader.reject(side, message);
    return null;
  }
  return widthFt === null || offsetFt === null
    ? null
    : { geometry, widthFt, lengthFt, offsetFt, setbackFt };
}

function shapeSteps(shape: Shape): Step[] {
  const { symbols } = text;
  const w = given(symbols.width, shape.widthFt);
  const l = given(symbols.length, shape.lengthFt);
  const r = given(symbols.radius, shape.offsetFt);
  const f = given(symbols.offset, shape.offsetFt);
  const lf = given(symbols.flare, shape.setbackFt);
  const { area, opening } = {
    rect: { area: term`${w} × ${l}`, opening: w },
    radius: {
      area: term`${w} × ${l} + 2 × (${r}² − π × ${r}² ÷ 4)`,
      opening: term`${w} + 2 × ${r}`,
    },
    flare: {
      area: term`${w} × ${l} + 2 × (${f} × ${lf} ÷ 2)`,
      opening: term`${w} + 2 × ${f}`,
    },
  }[shape.geometry];
  return [
    { label: text.areaSf, ...area, result: shown.squareFeet(areaOf(shape)) },
    squareYardsStep(
      earlier(words.working.names.area, areaOf(shape)),
      areaOf(shape)
    ),
    { label: text.opening, ...opening, result: shown.feet(openingOf(shape)) },
  ];
}

export function describeTurnout(work: Work): Outcome {
  const reader = createReader(work);
  const mix = readMix(reader);
  const shape = readShape(reader);
  const depthIn = readDepth(reader);
  const areaSf = shape && areaOf(shape);
  const openingFt = shape && openingOf(shape);

  const quantityWith = (other: Mix | null, extraDepthIn = 0): number | null => {
    const each =
      other &&
      quantityPerSquareFoot(other, {
        depthIn: depthIn && depthIn + extraDepthIn,
      });
    return each && areaSf && each * areaSf;
  };
  const amount = (value: number | null): string =>
    shown.quantity(value, unitOf(work.typed.material));
  const quantity = quantityWith(mix);
  const area = shown.squareFeet(areaSf);
  const caption = text.openingIs(shown.feet(openingFt));
  const { geometry } = words.choices;

  return {
    order: reader.order,
    issues: reader.issues,
    headline:
      shape &&
      (quantity === null
        ? { figure: area, rest: text.ofArea, caption }
        : {
            figure: amount(quantity),
            rest: present([text.forArea(area), basisOf(mix)]).join(' '),
            caption,
          }),
    groups: [
      {
        key: 'turnout',
        title: words.editor.results,
        figures: [
          { key: 'quantity', label: text.quantity, text: amount(quantity) },
          { key: 'area-sf', label: text.areaSf, text: area },
          {
            key: 'area-sy',
            label: words.working.areaInYards,
            text: shown.squareYards(areaSf),
          },
          { key: 'opening', label: text.opening, text: shown.feet(openingFt) },
        ],
      },
    ],
    notes: mixNotes(reader, mix, {
      resultWith: (other) =>
        quantity ? text.effect.quantity(amount(quantityWith(other))) : null,
      changeWith: (other, extra) =>
        quantity
          ? text.effect.adds(
              amount((quantityWith(other, extra) ?? 0) - quantity)
            )
          : null,
    }),
    choices: [{ label: geometry.label, text: geometry[work.typed.geometry] }],
    working: () => [
      ...(shape ? shapeSteps(shape) : []),
      ...(mix && areaSf && quantity
        ? [
            ...spreadSteps(mix, { depthIn }),
            {
              label: text.quantity,
              ...quantityTerm(
                mix,
                { depthIn },
                earlier(words.working.names.area, areaSf)
              ),
              result: amount(quantity),
            },
          ]
        : []),
    ],
    tables: () => [],
    result: {
      areaSf,
      areaSy: areaSf && areaSf / SF_PER_SY,
      theoreticalQty: quantity,
      openingWidthFt: openingFt,
    },
  };
}
