import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { format } from '@/calculation/domain/format';
import { Drawing, DrawnText, drawnWidth } from '@/core/components/drawing';
import { present } from '@/core/helpers/lists';
import { useTokens } from '@/core/tokens';
import { words } from '@/core/words';
import { stationAlong } from '@/roadway/sections';
import { shortStation } from '@/roadway/stations';

import type { Estimate } from '../../domain/estimate';
import type { LoadPlan } from '../../domain/loads';
import { roadTicks } from '../../domain/road-ticks';

const HEIGHT = 100;
const ROAD = { top: 30, height: 36 };
const ROAD_BOTTOM = ROAD.top + ROAD.height;
const MARGIN = 2;
/** Load marks closer than this would blur into a band. */
const LEAST_MARK_GAP = 4;
const text = words.distance;

interface RoadStripProps {
  readonly estimate: Estimate;
  readonly startFt: number;
  readonly plan: LoadPlan | null;
}

/** The road to scale, running from the start at the left. */
export function RoadStrip({
  estimate,
  startFt,
  plan,
}: RoadStripProps): ReactNode {
  const { color } = useTokens();
  const { lengthFt, targetLengthFt, targetFt, sign } = estimate;
  const spanFt = Math.max(lengthFt ?? 0, targetLengthFt ?? 0);
  const farFt = stationAlong(startFt, sign, spanFt);
  const target =
    targetFt === null ? null : text.targetAt(shortStation(targetFt));
  const parts = present([
    lengthFt !== null && text.covered(format.feet(lengthFt)),
    plan && text.loads(plan.count),
    target,
  ]);

  return (
    <Drawing
      testID="road-strip"
      description={text.strip(format.station(startFt), parts.join(', '))}
      height={HEIGHT}
    >
      {(width) => {
        const perFoot = (width - 2 * MARGIN) / spanFt;
        const x = (alongFt: number): number => MARGIN + alongFt * perFoot;
        const inside = (at: number, label: string): number => {
          const half = drawnWidth(label) / 2;
          return Math.min(Math.max(at, half), width - half);
        };

        const highFt = Math.max(startFt, farFt);
        const room =
          width / (1.6 * drawnWidth(shortStation(Math.round(highFt))));
        const ticks = roadTicks(
          Math.min(startFt, farFt),
          highFt,
          Math.floor(room) + 1
        ).map((feet) => ({
          at: x(Math.abs(feet - startFt)),
          label: shortStation(feet),
        }));

        const every = plan
          ? Math.ceil(LEAST_MARK_GAP / (plan.fullLoadFt * perFoot))
          : 1;
        const marks = Array.from(
          { length: plan ? Math.floor((plan.count - 1) / every) : 0 },
          (_none, index) => x((index + 1) * every * (plan?.fullLoadFt ?? 0))
        );
        const lines = (
          xs: readonly number[],
          from: number,
          to: number
        ): string => xs.map((at) => `M${at} ${from}V${to}`).join('');
        const road = { x: x(0), y: ROAD.top, height: ROAD.height };

        return (
          <>
            <Rect
              {...road}
              width={spanFt * perFoot}
              fill={color.plate}
              stroke={color.outline}
            />
            {lengthFt !== null && (
              <Rect
                {...road}
                width={lengthFt * perFoot}
                fill={color.brand}
                stroke={color.text}
              />
            )}
            <Path
              d={lines(marks, ROAD.top, ROAD_BOTTOM)}
              stroke={lengthFt === null ? color.outline : color.onBrand}
            />
            <Path
              d={lines(
                ticks.map(({ at }) => at),
                ROAD_BOTTOM,
                ROAD_BOTTOM + 8
              )}
              stroke={color.text}
            />
            {ticks.map(({ at, label }) => (
              <DrawnText
                key={label}
                x={inside(at, label)}
                y={ROAD_BOTTOM + 24}
                textAnchor="middle"
              >
                {label}
              </DrawnText>
            ))}
            {target !== null && targetLengthFt !== null && (
              <>
                <Path
                  d={lines([x(targetLengthFt)], ROAD.top - 10, ROAD_BOTTOM)}
                  stroke={color.blue}
                  strokeWidth={3}
                />
                <DrawnText
                  x={inside(x(targetLengthFt), target)}
                  y={ROAD.top - 15}
                  fill={color.blue}
                  textAnchor="middle"
                >
                  {target}
                </DrawnText>
              </>
            )}
          </>
        );
      }}
    </Drawing>
  );
}
