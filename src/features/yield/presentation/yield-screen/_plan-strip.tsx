import { memo, type ReactNode } from 'react';
import { Circle, Path as Outline } from 'react-native-svg';

import { Drawing, DRAWN_TEXT_SIZE, DrawnText } from '@/core/components/drawing';
import { useTokens } from '@/core/tokens';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Path } from '../../domain/road/path';
import type { Plan } from '../../domain/road/plan';

const LANE_HEIGHT = 18;
const LANES_HEIGHT = 90;
const MARGIN = 6;

interface Span {
  readonly startStaFt: number;
  readonly endStaFt: number;
}

const lowEnd = (span: Span): number => Math.min(span.startStaFt, span.endStaFt);
const highEnd = (span: Span): number =>
  Math.max(span.startStaFt, span.endStaFt);

/** Each segment goes in the first row where it overlaps nothing. */
function lanesOf(spans: readonly Span[]): number[] {
  const lanes: Span[][] = [];
  return spans.map((span) => {
    const clear = (other: Span): boolean =>
      highEnd(other) <= lowEnd(span) || lowEnd(other) >= highEnd(span);
    const free = lanes.findIndex((lane) => lane.every(clear));
    const lane = free < 0 ? lanes.length : free;
    (lanes[lane] ??= []).push(span);
    return lane;
  });
}

interface PlanStripProps {
  readonly plan: Plan;
  readonly path: Path;
}

/** The segments by station, seen from above, with a dot where the crew is. */
export const PlanStrip = memo(function PlanStrip({
  plan,
  path,
}: PlanStripProps): ReactNode {
  const { color } = useTokens();
  // With no planned end, a segment is drawn as far as it has come.
  const segments = plan.map((one) => ({
    ...one,
    endStaFt:
      one.endStaFt ??
      path.pieces.findLast(({ segment }) => segment === one)?.toFt ??
      one.startStaFt,
  }));
  const paver = path.pieces.length > 0 ? path.crew : null;
  const low = Math.min(...segments.map(lowEnd));
  const high = Math.max(...segments.map(highEnd));
  const widest = Math.max(
    ...segments.map((one) => Math.max(one.widthFt, one.endWidthFt ?? 0))
  );
  if (low === high) return null;
  const lanes = lanesOf(segments);
  const laneCount = Math.max(...lanes) + 1;
  const laneHeight = Math.min(LANE_HEIGHT, LANES_HEIGHT / laneCount);
  const labelY = MARGIN + laneCount * laneHeight + DRAWN_TEXT_SIZE + 2;
  const topOf = (index: number): number =>
    MARGIN + (lanes[index] ?? 0) * laneHeight;

  return (
    <Drawing
      testID="plan-strip"
      description={words.yield.planStrip(
        plan.length,
        shortStation(low),
        shortStation(high)
      )}
      height={labelY + MARGIN}
    >
      {(width) => {
        const x = (feet: number): number =>
          MARGIN + ((feet - low) / (high - low)) * (width - 2 * MARGIN);
        const outlines = segments.map(
          ({ startStaFt, endStaFt, widthFt, endWidthFt }, index) => {
            const y = (feet: number): number =>
              topOf(index) + (feet / widest) * laneHeight * 0.85;
            return `M${x(startStaFt)} ${y(0)}H${x(endStaFt)}V${y(endWidthFt ?? widthFt)}L${x(startStaFt)} ${y(widthFt)}Z`;
          }
        );
        return (
          <>
            <Outline
              d={outlines.join('')}
              fill={color.blueTint}
              stroke={color.blue}
            />
            {paver && (
              <Circle
                cx={x(Math.min(high, Math.max(low, paver.stationFt)))}
                cy={topOf(paver.segment.index) + laneHeight * 0.42}
                r={MARGIN - 1}
                fill={color.text}
              />
            )}
            <DrawnText x={MARGIN} y={labelY}>
              {shortStation(low)}
            </DrawnText>
            <DrawnText x={width - MARGIN} y={labelY} textAnchor="end">
              {shortStation(high)}
            </DrawnText>
          </>
        );
      }}
    </Drawing>
  );
});
