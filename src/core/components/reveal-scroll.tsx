import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  View,
  type ViewProps,
} from 'react-native';

import { useTokens } from '../tokens';

const SCROLL_REPORT_MS = 16;
const LAYOUT_MS = 300;

type Follow = (view: View) => () => void;

const FollowContext = createContext<Follow | null>(null);

/**
 * A scroll view that keeps one child in sight, as a keypad, a keyboard or an
 * error takes its room. {@link KeptInView} says which.
 */
export function RevealScroll({
  children,
  contentContainerStyle,
  ...rest
}: ScrollViewProps): ReactNode {
  const margin = useTokens().space.s;
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const followed = useRef<View | null>(null);
  const sight = useRef({ offset: 0, reported: 0, height: 0 });

  const reveal = useCallback(() => {
    const view = followed.current;
    if (view === null || content.current === null) return;
    view.measureLayout(content.current, (_x, top, _width, height) => {
      if (followed.current !== view || height === 0) return;
      const { offset, reported, height: room } = sight.current;
      const showingEnd = Math.max(offset, top + height + margin - room);
      const y = Math.max(0, Math.min(top - margin, showingEnd));
      // A scroll past the end goes nowhere and says nothing, so it is asked again.
      if (y === offset && y === reported) return;
      sight.current.offset = y;
      scroll.current?.scrollTo({ y, animated: false });
    });
  }, [margin]);

  const follow = useCallback<Follow>(
    (view) => {
      followed.current = view;
      reveal();
      return () => {
        if (followed.current === view) followed.current = null;
      };
    },
    [reveal]
  );

  return (
    <ScrollView
      {...rest}
      ref={scroll}
      keyboardShouldPersistTaps="always"
      // Android would scroll to a new input before it is laid out, at the top.
      scrollsChildToFocus={false}
      scrollEventThrottle={SCROLL_REPORT_MS}
      onContentSizeChange={reveal}
      onLayout={({ nativeEvent }) => {
        sight.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onScroll={({ nativeEvent }) => {
        const { y } = nativeEvent.contentOffset;
        Object.assign(sight.current, { offset: y, reported: y });
      }}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <FollowContext value={follow}>{children}</FollowContext>
      </View>
    </ScrollView>
  );
}

/** A view that its {@link RevealScroll} keeps in sight while `when` holds. */
export function KeptInView({
  when,
  ...rest
}: ViewProps & { readonly when: boolean }): ReactNode {
  const follow = use(FollowContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (when && view.current) return follow?.(view.current);
  }, [follow, when]);
  return <View ref={view} collapsable={false} {...rest} />;
}

/** A view that is kept in sight only as it appears. */
export function BroughtIntoView({
  when,
  ...rest
}: ViewProps & { readonly when: boolean }): ReactNode {
  const [appearing, setAppearing] = useState(when);
  useEffect(() => {
    const timer = setTimeout(() => setAppearing(false), LAYOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return <KeptInView when={appearing} {...rest} />;
}
