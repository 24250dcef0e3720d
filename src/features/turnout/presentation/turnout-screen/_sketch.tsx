import type { ReactNode } from 'react';
import { Line, Path, Rect } from 'react-native-svg';

import { format } from '@/calculation/domain/format';
import { Drawing, DrawnText, drawnWidth } from '@/core/components/drawing';
import { dotted } from '@/core/helpers/lists';
import { useTokens } from '@/core/tokens';
import { words } from '@/core/words';

import { openingOf, outlineOf, type Shape } from '../../domain/shape';

const HEIGHT = 300;
/** Labels have bands of their own around the shape, so they never collide. */
const BAND = { top: 40, bottom: 100, side: 30 };
const GAP = 10;
const TICK = 4;
/** From one dimension under the road edge to the next. */
const ROW = 32;
const text = words.turnout;

function dimension(symbol: keyof typeof text.symbols, feet: number): string {
  return text.dimension(
    text.symbols[symbol],
    format.input(feet, words.units.ft)
  );
}

function labelsOf(
  shape: Shape
): Record<'width' | 'length' | 'side' | 'offset' | 'opening', string> {
  const { geometry, offsetFt, setbackFt } = shape;
  const sides = {
    radius: dimension('radius', offsetFt),
    flare: dimension('flare', setbackFt),
    rect: '',
  };
  return {
    width: dimension('width', shape.widthFt),
    length: dimension('length', shape.lengthFt),
    offset: geometry === 'flare' ? dimension('offset', offsetFt) : '',
    side: sides[geometry],
    opening: text.openingIs(format.feet(openingOf(shape))),
  };
}

function horizontal(from: number, to: number, y: number): string {
  const tick = `m0 ${-TICK}v${2 * TICK}m0 ${-TICK}`;
  return `M${from} ${y}${tick}H${to}${tick}`;
}

function vertical(from: number, to: number, x: number): string {
  return `M${x - TICK} ${from}h${2 * TICK}m${-TICK} 0V${to}`;
}

/** From a return's centre, marked with a cross, to the middle of its curve. */
function radial(x: number, y: number, radius: number): string {
  const reach = radius * Math.SQRT1_2;
  const cross = `M${x - TICK} ${y}h${2 * TICK}M${x} ${y - TICK}v${2 * TICK}`;
  return `${cross}M${x} ${y}l${reach} ${reach}m${-2 * TICK} ${-TICK / 2}l${2 * TICK} ${TICK / 2}l${-TICK / 2} ${-2 * TICK}`;
}

interface UprightTextProps {
  readonly x: number;
  /** The ends of its dimension line, which may be shorter than the text. */
  readonly from: number;
  readonly roadEdge: number;
  readonly children: string;
}

/** Reads upward along a vertical dimension line, clear of the road. */
function UprightText({
  x,
  from,
  roadEdge,
  children,
}: UprightTextProps): ReactNode {
  const y = Math.min(
    (from + roadEdge) / 2,
    roadEdge - drawnWidth(children) / 2
  );
  return (
    <DrawnText
      textAnchor="middle"
      transform={`translate(${x} ${y}) rotate(-90)`}
    >
      {children}
    </DrawnText>
  );
}

/** The turnout in plan, to scale, with each dimension marked where it lies. */
export function Sketch({ shape }: { readonly shape: Shape }): ReactNode {
  const { color } = useTokens();
  const { geometry, widthFt, lengthFt, offsetFt, setbackFt } = shape;
  const openingFt = openingOf(shape);
  const labels = labelsOf(shape);

  return (
    <Drawing
      testID="sketch"
      description={text.sketch(
        words.choices.geometry[geometry],
        dotted(Object.values(labels))
      )}
      height={HEIGHT}
    >
      {(width) => {
        const tall = HEIGHT - BAND.top - BAND.bottom;
        const perFoot = Math.min(
          (width - 2 * BAND.side) / openingFt,
          tall / lengthFt
        );
        const x = width / 2;
        const far = BAND.top + (tall - lengthFt * perFoot) / 2;
        const y = far + lengthFt * perFoot;
        const throat = (widthFt * perFoot) / 2;
        const offset = offsetFt * perFoot;
        const [left, right] = [x - throat - offset, x + throat + offset];
        const setback = y - setbackFt * perFoot;
        const opening = y + GAP + (labels.offset ? ROW : 0);
        const caption = opening + ROW + GAP;
        const sideMarks = {
          radius: radial(left, setback, offset),
          flare:
            vertical(setback, y, left - GAP) +
            horizontal(left, left + offset, y + GAP),
          rect: '',
        };
        // R is written over its centre mark, unless the throat is in the way.
        const half = drawnWidth(labels.side) / 2;
        const radiusX = Math.min(
          Math.max(left, half),
          x - throat - half - TICK
        );
        const overCentre = geometry === 'radius' && radiusX >= half;

        return (
          <>
            <Rect
              y={y}
              width={width}
              height={caption + GAP - y}
              fill={color.plate}
            />
            <Path
              testID="sketch-outline"
              d={outlineOf(shape, { x, y, perFoot })}
              fill={color.greenTint}
              stroke={color.green}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Line
              x1={0}
              x2={width}
              y1={y}
              y2={y}
              stroke={color.text}
              strokeWidth={2}
            />
            <Path
              testID="sketch-dimensions"
              d={
                horizontal(x - throat, x + throat, far - GAP) +
                horizontal(left, right, opening) +
                vertical(far, y, right + GAP) +
                sideMarks[geometry]
              }
              fill="none"
              stroke={color.blue}
            />
            <DrawnText x={x} y={far - 2 * GAP} textAnchor="middle">
              {labels.width}
            </DrawnText>
            <UprightText x={right + 2 * GAP + TICK} from={far} roadEdge={y}>
              {labels.length}
            </UprightText>
            {overCentre && (
              <DrawnText x={radiusX} y={setback - GAP} textAnchor="middle">
                {labels.side}
              </DrawnText>
            )}
            {labels.side !== '' && !overCentre && (
              <UprightText x={left - GAP - TICK} from={setback} roadEdge={y}>
                {labels.side}
              </UprightText>
            )}
            {labels.offset !== '' && (
              <DrawnText
                x={Math.max(left + offset / 2, drawnWidth(labels.offset) / 2)}
                y={y + 3 * GAP - 2}
                textAnchor="middle"
              >
                {labels.offset}
              </DrawnText>
            )}
            <DrawnText x={x} y={opening + 2 * GAP - 2} textAnchor="middle">
              {labels.opening}
            </DrawnText>
            <Path
              d={`M${width - TICK} ${y}V${caption - TICK}h${-TICK}`}
              fill="none"
              stroke={color.muted}
            />
            <DrawnText
              x={width - GAP}
              y={caption}
              textAnchor="end"
              fill={color.muted}
            >
              {text.roadEdge}
            </DrawnText>
          </>
        );
      }}
    </Drawing>
  );
}
