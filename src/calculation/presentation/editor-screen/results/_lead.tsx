import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Label } from '@/core/components/label';
import { Tappable } from '@/core/components/tappable';
import { dotted, present } from '@/core/helpers/lists';
import { useAnnouncement } from '@/core/helpers/use-announcement';
import { tokenStyles, useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import {
  type Headline,
  type Issue,
  mainIssuesOf,
  type OpenChoice,
  problemsOf,
} from '../../../domain/outcome';
import {
  barProblemOf,
  type EditorState,
  useEditor,
  useEditorState,
} from '../../editor/editor';
import { goTo } from '../../editor/focus';
import { choose } from '../../editor/hand-over';
import {
  densityOptions,
  TypicalReading,
  useDensityReadings,
} from '../../form/density-choice';
import { ReadingChoice } from '../../form/reading-choice';
import { RatioBar } from './_ratio-bar';

/** The largest type holds this many characters on a phone's line. */
const DISPLAY_CHARACTERS = 13;

const NOTHING: Headline = { figure: words.editor.nothingYet, rest: '' };

interface Shown extends Headline {
  readonly problem?: Issue['kind'];
  readonly warning?: string;
}

function firstProblem(state: EditorState, asked: boolean): Issue | undefined {
  const { fields, issues, aside } = state.outcome;
  return (
    barProblemOf(state) ??
    problemsOf({ fields, issues, aside: asked ? [] : aside })[0]
  );
}

/** What the strip says: the answer, with whatever it lacks or leaves out. */
function shownFor(state: EditorState, asked: boolean, typing: boolean): Shown {
  const { outcome, bar, barEdited } = state;
  const problem = firstProblem(state, asked);
  const cause = problem && words.common.named(problem.label, problem.message);
  if (cause && (problem.kind === 'invalid' || barProblemOf(state))) {
    return {
      figure: words.editor.checkInputs,
      rest: cause,
      problem: 'invalid',
    };
  }
  const own = asked ? outcome.sideHeadline?.() : bar && outcome.barHeadline?.();
  const headline = own ?? outcome.headline ?? NOTHING;
  // That a row is not counted while it is first being typed goes without saying.
  const uncounted = barEdited && (!typing || bar?.rowId !== null);
  const needed =
    problem &&
    !(own && asked && problem.row) &&
    (problem.filled ? cause : words.editor.enter(problem.label));
  // Next scrolls a field away just as its warning appears.
  const doubted = mainIssuesOf(outcome).find(({ kind }) => kind === 'warning');
  return {
    ...headline,
    warning: doubted && words.common.named(doubted.label, doubted.message),
    ...(needed && { caption: needed, problem: 'needed' }),
    ...(uncounted && { detail: words.editor.openRow }),
  };
}

/** A result that is still being entered asks nothing, and a prompt asks for itself. */
function useOpenChoice(): OpenChoice | null {
  const { pad, view, feedback } = useEditor();
  const choice = useEditorState(({ outcome, bar }) => !bar && outcome.choice);
  const entering = useStore(
    pad.store,
    ({ active }) => choice && active === choice.field
  );
  const aside = useStore(view.store, ({ sideQuestion }) => sideQuestion);
  const prompting = useStore(
    feedback.store,
    ({ question }) => question !== null
  );
  return (!entering && !aside && !prompting && choice) || null;
}

interface LeadProps {
  readonly compact: boolean;
  readonly typing: boolean;
  readonly onToggle: (() => void) | undefined;
  readonly children?: ReactNode;
}

/** The answer in words or, in its place, the first thing to mend. */
export function Lead({
  compact,
  typing,
  onToggle,
  children,
}: LeadProps): ReactNode {
  const { largeText } = useViewport();
  const styles = useStyles();
  const editor = useEditor();
  const asked = useStore(editor.view.store, (view) => view.sideQuestion);
  const {
    lead,
    figure,
    rest,
    caption,
    detail,
    caveat,
    ratio,
    problem,
    key,
    warning,
  } = useEditorState(
    useShallow((state) => {
      // The comparison is shallow, and a reading is a new object each time.
      const { reading: _reading, ...shown } = shownFor(state, asked, typing);
      return shown;
    })
  );
  useAnnouncement(
    dotted([present([lead, figure, rest]).join(' '), caption, detail])
  );

  const readings = useDensityReadings((state) =>
    shownFor(state, asked, typing)
  );
  const alone = useStore(
    editor.view.store,
    ({ expanded }) => onToggle && !expanded
  );
  const choice = useOpenChoice();
  // The strip holds one choice at a time, and density comes first.
  const offered = readings?.asked
    ? {
        testID: 'density-choice',
        question: words.notes.whichDensity,
        options: densityOptions(editor, readings),
      }
    : choice &&
      !problem && {
        testID: 'open-choice',
        question: choice.question,
        options: choice.options.map((one) => ({
          ...one,
          onPress: () => choose(editor, one),
        })),
      };
  const warned = warning && (
    <Label testID="results-warning" size="pinnedCaption" tone="warning" strong>
      {warning}
    </Label>
  );
  if (offered) {
    return (
      <View style={styles.lead}>
        <View testID="headline" role="status">
          <ReadingChoice {...offered} />
        </View>
        <Label size="pinnedCaption" tone="blue" strong>
          {problem ? caption : offered.question}
        </Label>
        {detail === words.editor.openRow && (
          <Label size="pinnedCaption" strong>
            {detail}
          </Label>
        )}
        {warned}
        {children}
      </View>
    );
  }

  const large =
    largeText || figure.length > DISPLAY_CHARACTERS || lead
      ? 'title'
      : 'display';
  const small = compact ? 'pinnedCaption' : 'pinnedSmall';
  // Within a sentence, only the number is set large.
  const spaced = rest ? `${figure} ` : figure;
  const [, number = spaced, unit] =
    (lead && /^(\d\S*)( .+)$/.exec(spaced)) || [];
  function onPress(): void {
    const first = firstProblem(editor.store.getState(), asked);
    if (problem && first) goTo(editor, first);
    else onToggle?.();
  }
  const Frame = problem || onToggle ? Tappable : View;

  return (
    <Frame
      testID={
        problem && (problem === 'invalid' ? 'results-error' : 'results-needed')
      }
      {...(Frame === Tappable && { onPress })}
      style={styles.lead}
    >
      <View testID="headline" role="status">
        <View style={lead ? styles.sentence : undefined}>
          {lead ? <Label size={small}>{`${lead} `}</Label> : null}
          <Label
            testID={key && alone ? `result-${key}` : undefined}
            size={compact ? 'pinnedHeading' : large}
            tone={problem === 'invalid' ? 'error' : 'text'}
            strong
          >
            {number}
            {unit ? <Label size={small}>{unit}</Label> : null}
          </Label>
          {rest ? (
            <Label size={small} style={styles.rest}>
              {rest}
            </Label>
          ) : null}
        </View>
        {caption ? (
          <Label size={small} tone="blue" strong>
            {caption}
          </Label>
        ) : null}
        {detail ? (
          <Label size={small} strong={detail === words.editor.openRow}>
            {detail}
          </Label>
        ) : null}
      </View>
      {warned}
      {readings && <TypicalReading {...readings} />}
      {!compact && caveat ? (
        <Label testID="caveat" size="pinnedCaption">
          {caveat}
        </Label>
      ) : null}
      {!compact && ratio !== undefined && <RatioBar ratio={ratio} />}
      {children}
    </Frame>
  );
}

const useStyles = tokenStyles(({ size, space }) => ({
  lead: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingTop: space.s,
  },
  sentence: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  rest: { flexShrink: 1 },
}));
