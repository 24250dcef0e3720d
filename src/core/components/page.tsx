import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '../helpers/go-back';
import { tokenStyles } from '../tokens';
import { RevealScroll } from './reveal-scroll';
import { TitlePlate } from './title-plate';

/** The whole screen, clear of the status bar and the notches at its sides. */
export function Screen({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View role="main" style={[useStyles().screen, insets]}>
      {children}
    </View>
  );
}

/** Room for the home bar, under the lowest part of a screen. */
export function HomeBarRoom(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}

/** The centred column that a page's content stands in. */
export function useColumnStyle(): ViewStyle {
  return useStyles().column;
}

/** Scrolling content in the page's column. */
export function PageScroll({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <RevealScroll
      style={styles.fill}
      contentContainerStyle={[styles.column, styles.content]}
    >
      {children}
    </RevealScroll>
  );
}

interface PageProps {
  readonly title: string;
  readonly children: ReactNode;
  /** Pinned under the content, in place of the room for the home bar. */
  readonly footer?: ReactNode;
}

/** A titled screen that scrolls. */
export function Page({ title, children, footer }: PageProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().fill}>
      <Screen>
        <PageScroll>
          <TitlePlate title={title} onBack={goBack} />
          {children}
        </PageScroll>
        {footer ?? <HomeBarRoom />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = tokenStyles(({ color, size, space }) => ({
  screen: { flex: 1, backgroundColor: color.background },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.page,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  content: { gap: space.s, paddingTop: space.s, paddingBottom: space.xl },
}));
