import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { HomeBarRoom } from '@/core/components/page';
import { KEEPS_FOCUS } from '@/core/helpers/keeps-focus';
import { tick } from '@/core/helpers/tick';
import { useBackPress } from '@/core/helpers/use-back-press';
import { tokenStyles, useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { useEditor, useEditorState } from '../../editor/editor';
import { Details } from './_details';
import { Strip } from './_strip';

const DRAG_SLOP = 10;
/** A drag this far, flick included, changes the sheet's stop. */
const DRAG_TO_SWITCH = 48;
const FLICK_SECONDS = 0.1;
const SPRING = { duration: 250, dampingRatio: 1 };

/** The pinned strip, which opens by tap or drag to show every figure. */
export function ResultsSheet(): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  const { height: screen, short } = useViewport();
  const expanded = useStore(editor.view.store, (view) => view.expanded);
  const barOpen = useEditorState(({ bar }) => bar !== null);
  const typing = useStore(editor.pad.store, ({ active }) => active !== null);
  const height = useSharedValue(0);
  const laidOut = useSharedValue(0);
  const dragFrom = useSharedValue(0);
  const growing = useAnimatedStyle(() => ({ height: height.get() }));
  // More than there is room for: the body shrinks to fit under the strip.
  const stop = expanded ? screen : 0;

  useEffect(() => height.set(withSpring(stop, SPRING)), [height, stop]);
  useBackPress(expanded, () => editor.view.setExpanded(false));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onStart(() => dragFrom.set(laidOut.get()))
    .onUpdate(({ translationY }) =>
      height.set(clamp(dragFrom.get() - translationY, 0, screen))
    )
    .onEnd(({ translationY, velocityY }) => {
      const travel = translationY + velocityY * FLICK_SECONDS;
      if ((expanded ? travel : -travel) < DRAG_TO_SWITCH) {
        return height.set(withSpring(stop, SPRING));
      }
      tick();
      editor.view.setExpanded(!expanded);
    });

  return (
    <View
      testID="results"
      role="region"
      aria-label={words.editor.results}
      style={[styles.sheet, expanded && styles.open]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} {...KEEPS_FOCUS}>
          <View style={styles.grip} />
          <Strip
            compact={typing || (short && !expanded) || (barOpen && !expanded)}
            typing={typing}
            expanded={expanded}
          />
        </View>
      </GestureDetector>
      <Animated.View
        style={[styles.body, growing]}
        onLayout={({ nativeEvent }) => laidOut.set(nativeEvent.layout.height)}
      >
        {expanded && <Details />}
      </Animated.View>
      {!typing && <HomeBarRoom />}
    </View>
  );
}

/** On a wide screen, the results are a column that is always open. */
export function ResultsColumn(): ReactNode {
  const styles = useStyles();
  return (
    <View
      testID="results"
      role="region"
      aria-label={words.editor.results}
      style={styles.column}
    >
      <Strip compact={false} typing={false} expanded={null} />
      <Details />
      <HomeBarRoom />
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => {
  const surface = {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: color.hairline,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: color.sheet,
  };
  return {
    sheet: { ...surface, maxHeight: '90%', marginHorizontal: -1 },
    open: { flexShrink: 1 },
    column: {
      ...surface,
      width: size.column,
      marginTop: space.s,
      marginRight: space.gutter,
      paddingTop: space.m,
    },
    grip: {
      position: 'absolute',
      top: space.xs,
      width: size.gripWidth,
      height: size.gripHeight,
      alignSelf: 'center',
      borderRadius: corner.round,
      backgroundColor: color.hairline,
    },
    body: { flexShrink: 1, overflow: 'hidden' },
  };
});
