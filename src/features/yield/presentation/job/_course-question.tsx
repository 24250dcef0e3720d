import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useEditorState } from '@/calculation/presentation/editor/editor';
import { words } from '@/core/words';

import type { Day } from '../../domain/hand-over/job/day';
import { useYieldEditor, type YieldEditor } from '../use-yield';
import { jobOf } from './job-store';

const text = words.job;

export async function askAboutCourse(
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
  editor.edit({ values: { course: '' } });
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
