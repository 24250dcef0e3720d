import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Button } from '../components/button';
import { Label } from '../components/label';
import { useAnnouncement } from '../helpers/use-announcement';
import { useBackPress } from '../helpers/use-back-press';
import { tokenStyles, useTokens, useViewport } from '../tokens';
import { Frosted } from './_frosted';
import type { Question } from './feedback-store';

const ENTERS_AT_SCALE = 1.15;
/** The most of the screen's height that the answers may take. */
const ANSWERS_SHARE = 0.6;

interface PromptProps {
  readonly question: Question;
  readonly reply: (id: string | null) => void;
}

// Not a `Modal`: iOS drops one that opens while the picker's is closing.
export function Prompt({ question, reply }: PromptProps): ReactNode {
  const styles = useStyles();
  const { time } = useTokens();
  const { height } = useViewport();
  const card = useRef<View>(null);
  const scale = useSharedValue(ENTERS_AT_SCALE);
  const scaling = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useBackPress(true, () => reply(null));
  useAnnouncement(`${question.title} ${question.message}`);
  useEffect(() => {
    Keyboard.dismiss();
    card.current?.focus();
    scale.set(withTiming(1, { duration: time.fade }));
  }, [scale, time]);

  return (
    <View
      ref={card}
      tabIndex={-1}
      role="alertdialog"
      aria-modal
      aria-label={question.title}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Animated.View style={[styles.card, scaling]}>
        <Frosted>
          {/* Long words give way and scroll, so that the answers stay in sight. */}
          <ScrollView contentContainerStyle={styles.words}>
            <Label size="heading" strong centered>
              {question.title}
            </Label>
            <Label size="row" centered>
              {question.message}
            </Label>
          </ScrollView>
          <ScrollView
            style={[styles.firm, { maxHeight: height * ANSWERS_SHARE }]}
            contentContainerStyle={styles.answers}
          >
            {question.answers.map(({ id, label, destructive }) => (
              <Button
                key={id}
                testID={id}
                label={label}
                look={destructive ? 'destructive' : 'plain'}
                onPress={() => reply(id)}
              />
            ))}
          </ScrollView>
        </Frosted>
      </Animated.View>
    </View>
  );
}

const useStyles = tokenStyles(({ color, size, space }) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.xxl,
    backgroundColor: color.scrim,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  card: { flexShrink: 1, width: '100%', maxWidth: size.prompt },
  words: {
    paddingHorizontal: space.l,
    paddingTop: space.xl,
    paddingBottom: space.xs,
    gap: space.s,
  },
  firm: { flexShrink: 0 },
  answers: { padding: space.l, gap: space.s },
}));
