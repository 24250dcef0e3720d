import { createContext, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';

import { useTokens, useViewport } from '../tokens';
import { FACES } from '../tokens/type-scale';

export const DRAWN_TEXT_SIZE = 13;
/** Any larger, and a small phone has no room for a drawing between its labels. */
const MOST_SCALE = 1.5;

const WidthContext = createContext(Infinity);

interface DrawingProps {
  /** Says in words what the drawing shows. */
  readonly description: string;
  readonly height: number;
  readonly testID: string;
  readonly children: (width: number) => ReactNode;
}

/**
 * An SVG as wide as its parent. It is drawn in points that grow with the user's
 * text size, so its labels and the room for them grow together.
 */
export function Drawing({
  description,
  height,
  testID,
  children,
}: DrawingProps): ReactNode {
  const [width, setWidth] = useState(0);
  const scale = Math.min(useViewport().textScale, MOST_SCALE);
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={description}
      style={{ height: height * scale }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg
          width={width}
          height={height * scale}
          viewBox={`0 0 ${width / scale} ${height}`}
        >
          <WidthContext value={width / scale}>
            {children(width / scale)}
          </WidthContext>
        </Svg>
      )}
    </View>
  );
}

/**
 * Text inside a {@link Drawing}. One that runs right from `x`, as a caption does,
 * moves left and then shrinks rather than leave the drawing.
 */
export function DrawnText(props: TextProps): ReactNode {
  const room = use(WidthContext);
  const { x, textAnchor, children } = props;
  const wanted = drawnWidth(String(children));
  const fitted = typeof x === 'number' &&
    !textAnchor && {
      x: Math.max(0, Math.min(x, room - wanted)),
      fontSize: DRAWN_TEXT_SIZE * Math.min(1, room / wanted),
    };
  return (
    <SvgText
      fill={useTokens().color.text}
      fontFamily={FACES.regular}
      fontSize={DRAWN_TEXT_SIZE}
      {...props}
      {...fitted}
    />
  );
}

/** A generous guess at how wide a {@link DrawnText} comes out. */
export function drawnWidth(text: string): number {
  return text.length * DRAWN_TEXT_SIZE * 0.62;
}
