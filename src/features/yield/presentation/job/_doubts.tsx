import { type ReactNode, useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { editWithUndo } from '@/calculation/presentation/editor/undoable';
import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { HStack } from '@/core/components/layout';
import { words } from '@/core/words';
import { shortStation, stationKeys } from '@/roadway/stations';

import type { Day } from '../../domain/hand-over/job/day';
import type { JobDay } from '../../domain/hand-over/job/doubts';
import { upsert } from '../../domain/record/rows';
import { segmentOf } from '../../domain/road/plan';
import {
  analysisOf,
  useAnalysis,
  useYieldEditor,
  type YieldEditor,
} from '../use-yield';
import { jobOf } from './job-store';

const text = words.job;

async function askAboutCourse(
  editor: YieldEditor,
  { problem }: Day
): Promise<void> {
  const { title, yes, no, correct } = text.anotherCourse;
  const answer = await editor.feedback.ask({
    title,
    message: problem ?? '',
    answers: [
      { id: 'course-another', label: yes },
      { id: 'course-same', label: no },
      { id: 'dialog-cancel', label: correct },
    ],
  });
  if (answer === 'course-same') editor.edit({ values: { sameCourse: true } });
  if (answer !== 'course-another') return;
  editor.view.showForm();
  editor.pad.focus('course');
}

/** Asks, once for each course's name, about a target that is far from it. It waits for a pause. */
export function CourseQuestion({
  saved,
}: {
  readonly saved: readonly Day[];
}): null {
  const editor = useYieldEditor();
  const typing = useStore(editor.pad.store, ({ active }) => active !== null);
  const prompting = useStore(
    editor.feedback.store,
    ({ question }) => question !== null
  );
  const covered = useStore(editor.view.store, ({ panel }) => panel !== null);
  const resting = useEditorState(
    ({ bar, outcome }) => !typing && !prompting && !covered && !bar && outcome
  );
  const asked = useRef(new Set<string>());
  useEffect(() => {
    if (!resting) return;
    const { open } = jobOf(editor, saved);
    if (open.doubt?.kind !== 'course' || asked.current.has(open.course)) return;
    asked.current.add(open.course);
    void askAboutCourse(editor, open);
  }, [editor, resting, saved]);
  return null;
}

/** Moves the section's start, which is where the log begins. */
function startAt(editor: YieldEditor, stationFt: number): void {
  const { plan, inputs } = analysisOf(editor);
  const first = plan[0] && { ...segmentOf(plan[0]), startStaFt: stationFt };
  editWithUndo(
    editor,
    inputs.values.section === 'segments' && first
      ? { rows: { segment: upsert(inputs.rows.segment, first) } }
      : { values: { start: stationKeys(stationFt, editor.stationStyle) } },
    () => ({ title: words.unitMistakes.changedTo(shortStation(stationFt)) })
  );
}

/** What settles the open record's own doubt. */
export function DoubtAnswers({ day }: { readonly day: JobDay }): ReactNode {
  const editor = useYieldEditor();
  const startFt = useAnalysis(({ plan }) => plan[0]?.startStaFt);
  const { doubt } = day;
  if (!doubt) return null;
  if (doubt.kind === 'course') {
    return (
      <Button
        testID="course-ask"
        label={text.anotherCourse.title}
        look="raised"
        onPress={() => void askAboutCourse(editor, day)}
      />
    );
  }
  const { mend, kept } = doubt;
  return (
    <>
      <Label size="small">{text.overlapAdvice}</Label>
      <HStack>
        {mend && mend.fromFt === startFt && (
          <Button
            testID="overlap-mend"
            label={text.startAt(shortStation(mend.toFt))}
            look="raised"
            grow
            onPress={() => startAt(editor, mend.toFt)}
          />
        )}
        <Button
          testID="overlap-keep"
          label={text.bothCount}
          look="raised"
          grow
          onPress={() => editor.edit({ values: { overlapKept: kept } })}
        />
      </HStack>
    </>
  );
}
