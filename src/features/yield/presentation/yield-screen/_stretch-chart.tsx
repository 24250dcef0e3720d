import { memo, type ReactNode, useDeferredValue, useMemo } from 'react';
import { Line, Path } from 'react-native-svg';

import { format } from '@/calculation/domain/format';
import {
  Drawing,
  DRAWN_TEXT_SIZE,
  DrawnText,
  drawnWidth,
} from '@/core/components/drawing';
import { useTokens } from '@/core/tokens';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import type { Analysis } from '../../domain/analysis';
import { yieldOf } from '../../domain/analysis/comparison';
import { stretchTo } from '../../domain/analysis/tallies';

const HEIGHT = 160;
const AXIS_WIDTH = 64;
const HALF_HEIGHT = 50;
/** The axis reaches a multiple of this many points either side of 100 %. */
const AXIS_STEP = 5;

interface Bar {
  readonly percent: number;
  readonly from: number;
  readonly to: number;
  readonly stationFt: number;
}

interface BarsProps {
  readonly bars: readonly Bar[];
}

type Charted = Pick<Analysis, 'counted' | 'theory' | 'road'>;

function barsOf({ counted, theory, road }: Charted): Bar[] {
  const bars: Bar[] = [];
  for (let tally = counted; tally; tally = tally.from) {
    const percent = yieldOf(stretchTo(tally, theory));
    const stationFt = road.pieces[tally.pieces - 1]?.toFt;
    if (percent === null || stationFt === undefined) continue;
    const from = tally.from?.lengthFt ?? 0;
    bars.unshift({ percent, from, to: tally.lengthFt, stationFt });
  }
  return bars;
}

function stationOf({ stationFt }: Bar): string {
  return shortStation(Math.round(stationFt));
}

const Bars = memo(function Bars({ bars }: BarsProps): ReactNode {
  const { color } = useTokens();
  const last = bars.at(-1);
  if (!last || bars.length < 2) return null;

  const percents = bars.map(({ percent }) => percent);
  const [lowest, highest] = [Math.min(...percents), Math.max(...percents)];
  const reach =
    Math.ceil(Math.max(highest - 100, 100 - lowest, 1) / AXIS_STEP) * AXIS_STEP;
  const y = (percent: number): number =>
    DRAWN_TEXT_SIZE + HALF_HEIGHT * (1 - (percent - 100) / reach);

  return (
    <Drawing
      testID="stretch-chart"
      description={words.checks.chart(
        bars.length,
        format.percent(lowest),
        format.percent(highest)
      )}
      height={HEIGHT}
    >
      {(width) => {
        const x = (feet: number): number =>
          AXIS_WIDTH + (feet / last.to) * (width - AXIS_WIDTH);
        const outlines = bars.map(({ percent, from, to }) => {
          const gap = Math.min(3, (x(to) - x(from)) / 4);
          return `M${x(from) + gap} ${y(100)}V${y(percent)}H${x(to)}V${y(100)}Z`;
        });
        // From the right, each station that clears the one after it.
        let room = width;
        const stations = [...bars].reverse().filter((bar) => {
          if (x(bar.to) > room + 0.5) return false;
          const left = x(bar.to) - drawnWidth(stationOf(bar));
          const fits = left >= AXIS_WIDTH / 2;
          if (fits) room = left - DRAWN_TEXT_SIZE / 2;
          return fits;
        });
        const foot = y(100 - reach);
        const levels = [100 + reach, 100, Math.max(0, 100 - reach)];
        return (
          <>
            <Path d={outlines.join('')} fill={color.data} />
            {levels.map((level, index) => (
              <Line
                key={index}
                x1={AXIS_WIDTH}
                x2={width}
                y1={y(level)}
                y2={y(level)}
                stroke={level === 100 ? color.text : color.hairline}
              />
            ))}
            {levels
              .filter(
                (level) =>
                  level === 100 || Math.abs(y(level) - y(100)) > DRAWN_TEXT_SIZE
              )
              .map((level, index) => (
                <DrawnText
                  key={index}
                  x={AXIS_WIDTH - 6}
                  y={y(level) + 4}
                  textAnchor="end"
                >
                  {format.input(level, words.units.percent)}
                </DrawnText>
              ))}
            <Path
              d={stations.map(({ to }) => `M${x(to) - 0.5} ${foot}v6`).join('')}
              stroke={color.text}
            />
            {stations.map((bar, index) => (
              <DrawnText
                key={index}
                x={x(bar.to)}
                y={foot + 20}
                textAnchor="end"
              >
                {stationOf(bar)}
              </DrawnText>
            ))}
            <DrawnText x={AXIS_WIDTH} y={HEIGHT - 6} fill={color.muted}>
              {words.checks.chartCaption}
            </DrawnText>
          </>
        );
      }}
    </Drawing>
  );
});

/** Each stretch as a bar above or below theoretical, as wide as it is long. */
export function StretchChart(props: Charted): ReactNode {
  // It is far below the row that was just added, which must not wait for it.
  const counted = useDeferredValue(props.counted);
  const theory = useDeferredValue(props.theory);
  const road = useDeferredValue(props.road);
  const bars = useMemo(
    () => barsOf({ counted, theory, road }),
    [counted, theory, road]
  );
  return <Bars bars={bars} />;
}
