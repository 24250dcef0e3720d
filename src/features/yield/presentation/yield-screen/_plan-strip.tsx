import { memo, type ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Drawing, DRAWN_TEXT_SIZE, DrawnText } from '@/core/components/drawing';
import { useTokens } from '@/core/tokens';
import { words } from '@/core/words';
import { highEnd, lowEnd, type RunGeometry } from '@/roadway/sections';
import { shortStation } from '@/roadway/stations';

import type { Position, Run } from '../../domain/runs';

const LANE_HEIGHT = 18;
const LANES_HEIGHT = 90;
const MARGIN = 6;

/** A run as planned or, with no planned end, as far as it has come. */
function outlineOf({ segment, endStaFt }: Run): RunGeometry {
  return { ...segment, endStaFt: segment.endStaFt ?? endStaFt };
}

/** Each run goes in the first lane where it overlaps nothing. */
function lanesOf(runs: readonly RunGeometry[]): number[] {
  const lanes: RunGeometry[][] = [];
  return runs.map((run) => {
    const clear = (segment: RunGeometry): boolean =>
      highEnd(segment) <= lowEnd(run) || lowEnd(segment) >= highEnd(run);
    const free = lanes.findIndex((lane) => lane.every(clear));
    const lane = free < 0 ? lanes.length : free;
    (lanes[lane] ??= []).push(run);
    return lane;
  });
}

interface PlanStripProps {
  readonly runs: readonly Run[];
  readonly paver: Position | null;
}

/** The segments by station, seen from above, with a dot at the latest check. */
export const PlanStrip = memo(function PlanStrip({
  runs,
  paver,
}: PlanStripProps): ReactNode {
  const { color } = useTokens();
  const segments = runs.map(outlineOf);
  const low = Math.min(...segments.map(lowEnd));
  const high = Math.max(...segments.map(highEnd));
  const widest = Math.max(
    ...segments.map((one) => Math.max(one.widthFt, one.endWidthFt ?? 0))
  );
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
        runs.length,
        shortStation(low),
        shortStation(high)
      )}
      height={labelY + MARGIN}
    >
      {(width) => {
        const x = (feet: number): number =>
          MARGIN + ((feet - low) / (high - low || 1)) * (width - 2 * MARGIN);
        const outlines = segments.map(
          ({ startStaFt, endStaFt, widthFt, endWidthFt }, index) => {
            const y = (feet: number): number =>
              topOf(index) + (feet / widest) * laneHeight * 0.85;
            return `M${x(startStaFt)} ${y(0)}H${x(endStaFt)}V${y(endWidthFt ?? widthFt)}L${x(startStaFt)} ${y(widthFt)}Z`;
          }
        );
        return (
          <>
            <Path
              d={outlines.join('')}
              fill={color.blueTint}
              stroke={color.blue}
            />
            {paver && (
              <Circle
                cx={x(paver.stationFt)}
                cy={topOf(paver.run.index) + laneHeight * 0.42}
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
