import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';

import { useTokens } from '../tokens';

type Follow = (view: View) => () => void;

const FollowContext = createContext<Follow | null>(null);

/**
 * A scroll view that keeps one child in sight, as a keypad, a keyboard or an
 * error takes its room. {@link KeptInView} says which.
 */
export function RevealScroll({
  children,
  style,
  ...rest
}: ScrollViewProps): ReactNode {
  const margin = useTokens().space.s;
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const followed = useRef<View | null>(null);

  const reveal = useCallback(() => {
    followed.current?.measureInWindow((_x, top, _width, height) =>
      frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
        content.current?.measureInWindow((_x, contentTop) => {
          const toTop = top - margin - frameTop;
          const toBottom = top + height + margin - (frameTop + frameHeight);
          const shift = Math.min(toTop, Math.max(0, toBottom));
          if (shift === 0) return;
          const y = Math.max(0, frameTop - contentTop + shift);
          scroll.current?.scrollTo({ y, animated: false });
        })
      )
    );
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
    <View ref={frame} collapsable={false} style={style} onLayout={reveal}>
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={reveal}
        {...rest}
      >
        <View ref={content} collapsable={false} style={ORIGIN.mark} />
        <FollowContext value={follow}>{children}</FollowContext>
      </ScrollView>
    </View>
  );
}

const ORIGIN = StyleSheet.create({
  mark: { position: 'absolute', top: 0, width: 1, height: 1 },
});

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
