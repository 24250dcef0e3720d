import type { ReactNode } from 'react';
import { Line, Path, Rect } from 'react-native-svg';

import { shown } from '@/calculation/domain/shown';
import { Drawing, DrawnText, drawnWidth } from '@/core/components/drawing';
import { dotted } from '@/core/helpers/lists';
import { useTokens } from '@/core/tokens';
import { words } from '@/core/words';

import { openingOf, outlineOf, type Shape } from '../../domain/shape';

const HEIGHT = 300;
/** Labels have bands of their own around the shape, so they never collide. */
const BAND = { top: 40, bottom: 84, gap: 10, tick: 4 };
const text = words.turnout;

function dimension(symbol: keyof typeof text.symbols, feet: number): string {
  return text.dimension(
    text.symbols[symbol],
    shown.input(feet, words.units.ft)
  );
}

function sidesOf({ geometry, offsetFt, setbackFt }: Shape): string {
  if (geometry === 'rect') return '';
  return geometry === 'radius'
    ? dimension('radius', offsetFt)
    : dotted([dimension('offset', offsetFt), dimension('flare', setbackFt)]);
}

export function Sketch({ shape }: { readonly shape: Shape }): ReactNode {
  const { color } = useTokens();
  const openingFt = openingOf(shape);
  const labels = {
    width: dimension('width', shape.widthFt),
    length: dimension('length', shape.lengthFt),
    sides: sidesOf(shape),
    opening: text.openingIs(shown.feet(openingFt)),
  };

  return (
    <Drawing
      testID="sketch"
      description={text.sketch(
        words.choices.geometry[shape.geometry],
        dotted(Object.values(labels))
      )}
      height={HEIGHT}
    >
      {(width) => {
        const { top, bottom, gap, tick } = BAND;
        const across = width - drawnWidth(labels.length) - 3 * gap;
        const tall = HEIGHT - top - bottom;
        const perFoot = Math.min(across / openingFt, tall / shape.lengthFt);
        const x = gap + across / 2;
        const far = top + (tall - shape.lengthFt * perFoot) / 2;
        const y = far + shape.lengthFt * perFoot;
        const right = x + (openingFt * perFoot) / 2 + gap;

        const level = (feet: number, at: number): string => {
          const [from, to] = [
            x - (feet * perFoot) / 2,
            x + (feet * perFoot) / 2,
          ];
          return `M${from} ${at - tick}v${2 * tick}m0 ${-tick}H${to}m0 ${-tick}v${2 * tick}`;
        };
        const upright = `M${right - tick} ${far}h${2 * tick}m${-tick} 0V${y}`;

        return (
          <>
            <Rect
              y={y}
              width={width}
              height={bottom - tick}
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
              d={
                level(shape.widthFt, far - gap) +
                level(openingFt, y + gap) +
                upright
              }
              fill="none"
              stroke={color.blue}
            />
            <DrawnText x={x} y={far - 2 * gap} textAnchor="middle">
              {labels.width}
            </DrawnText>
            <DrawnText
              x={right + gap}
              y={Math.min((far + y) / 2 + tick, y - tick - 1)}
            >
              {labels.length}
            </DrawnText>
            <DrawnText x={x} y={y + 3 * gap} textAnchor="middle">
              {labels.opening}
            </DrawnText>
            <DrawnText x={x} y={y + 5 * gap} textAnchor="middle">
              {labels.sides && text.eachSide(labels.sides)}
            </DrawnText>
            <Path
              d={`M${tick} ${y}V${y + 7 * gap - tick}h${tick}`}
              fill="none"
              stroke={color.muted}
            />
            <DrawnText x={gap} y={y + 7 * gap} fill={color.muted}>
              {text.roadEdge}
            </DrawnText>
          </>
        );
      }}
    </Drawing>
  );
}
