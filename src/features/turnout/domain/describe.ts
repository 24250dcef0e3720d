import {
  createParser,
  type FieldParser,
} from '@/calculation/domain/field-parser';
import { format } from '@/calculation/domain/format';
import { basisOf, materialNotes } from '@/calculation/domain/material/notes';
import { readDepth, readMaterial } from '@/calculation/domain/material/read';
import {
  earlier,
  given,
  quantityTerm,
  spreadSteps,
  squareYardsStep,
  term,
} from '@/calculation/domain/material/working';
import type { Outcome, Step } from '@/calculation/domain/outcome';
import type { Inputs } from '@/calculation/domain/tool';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import {
  type MaterialParams,
  quantityPerSquareFoot,
  SF_PER_SY,
  unitOf,
} from '@/roadway/materials';

import { TURNOUT_FIELDS, type TurnoutValues } from './fields';
import { areaOf, openingOf, type Shape } from './shape';
import type { TurnoutTypes } from './tool';

const text = words.turnout;

function readShape(parser: FieldParser<TurnoutValues>): Shape | null {
  const geometry = parser.value('geometry');
  const widthFt = parser.number('width');
  const lengthFt = parser.number('length');
  const side = geometry === 'radius' ? 'radius' : 'flareLength';
  const flareOffset = geometry === 'flare' ? parser.number('flareOffset') : 0;
  const setbackFt = geometry === 'rect' ? 0 : parser.number(side);
  const offsetFt = geometry === 'radius' ? setbackFt : flareOffset;

  if (lengthFt === null || setbackFt === null) return null;
  if (setbackFt > lengthFt) {
    const feet = (value: number): string => format.input(value, words.units.ft);
    // While L is being typed, another digit may still make room.
    if (parser.typing === 'length') {
      const symbol = text.symbols[geometry === 'radius' ? 'radius' : 'flare'];
      parser.rejectOnLeaving(
        'length',
        text.shorterThan(symbol, feet(setbackFt))
      );
    } else parser.reject(side, text.longerThanL(feet(lengthFt)));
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
    { label: text.areaSf, ...area, result: format.squareFeet(areaOf(shape)) },
    squareYardsStep(
      earlier(words.working.names.area, areaOf(shape)),
      areaOf(shape)
    ),
    { label: text.opening, ...opening, result: format.feet(openingOf(shape)) },
  ];
}

export function describeTurnout(
  inputs: Inputs<TurnoutTypes>
): Outcome<Shape | null> {
  const parser = createParser(TURNOUT_FIELDS, inputs);
  const params = readMaterial(parser);
  const shape = readShape(parser);
  const depthIn = readDepth(parser, 'depth');
  const areaSf = shape && areaOf(shape);
  const openingFt = shape && openingOf(shape);

  const quantityWith = (
    other: MaterialParams | null,
    extraDepthIn = 0
  ): number | null => {
    const each =
      other &&
      quantityPerSquareFoot(other, {
        depthIn: depthIn && depthIn + extraDepthIn,
      });
    return each && areaSf && each * areaSf;
  };
  const amount = (value: number | null): string =>
    format.quantity(value, unitOf(inputs.values.material));
  const quantity = quantityWith(params);
  const area = format.squareFeet(areaSf);
  const caption = dotted([
    text.openingIs(format.feet(openingFt)),
    depthIn !== null && text.deep(format.input(depthIn, words.units.in)),
  ]);

  return {
    numbers: shape,
    fields: parser.fields,
    issues: parser.issues,
    headline:
      shape &&
      (quantity === null
        ? { figure: area, rest: text.ofArea, caption }
        : {
            figure: amount(quantity),
            rest: present([text.forArea(area), basisOf(params)]).join(' '),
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
            text: format.squareYards(areaSf),
          },
          { key: 'opening', label: text.opening, text: format.feet(openingFt) },
        ],
      },
    ],
    notes: materialNotes(parser, params, {
      resultWith: (other) =>
        quantity ? text.effect.quantity(amount(quantityWith(other))) : null,
      changeWith: (other, extra) =>
        quantity
          ? text.effect.adds(
              amount((quantityWith(other, extra) ?? 0) - quantity)
            )
          : null,
    }),
    working: () => [
      ...(shape ? shapeSteps(shape) : []),
      ...(params && areaSf && quantity
        ? [
            ...spreadSteps(params, { depthIn }),
            {
              label: text.quantity,
              ...quantityTerm(
                params,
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
