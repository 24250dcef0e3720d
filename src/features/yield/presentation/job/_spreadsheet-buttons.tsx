import type { ResultAsync } from 'neverthrow';
import { type ReactNode, useRef } from 'react';

import { copyText } from '@/calculation/data/clipboard';
import { shareCsv } from '@/calculation/data/sharing';
import type { Issue } from '@/calculation/domain/outcome';
import { fileNameOf } from '@/calculation/domain/report/file-name';
import { beforeHandOver } from '@/calculation/presentation/editor/hand-over';
import { Button } from '@/core/components/button';
import type { Fault } from '@/core/faults';
import { words } from '@/core/words';

import type { Analysis } from '../../domain/analysis';
import { dayOf } from '../../domain/hand-over/job/day';
import { problemText } from '../../domain/hand-over/job/describe';
import {
  type DayLines,
  dayLinesOf,
  type Sheet,
  sheetOf,
} from '../../domain/hand-over/spreadsheet/sheet';
import { asCsv, asTabbed } from '../../domain/hand-over/spreadsheet/write';
import { analysisOf, useYieldEditor } from '../use-yield';

const text = words.spreadsheet;

const WAYS = ['copy', 'file'] as const;
type Way = (typeof WAYS)[number];

interface ButtonsProps {
  readonly ids: Readonly<Record<Way, string>>;
  readonly labels: Readonly<Record<Way, string>>;
  /** The days that go with the open one. */
  readonly readOthers: (
    analysis: Analysis
  ) => ResultAsync<readonly DayLines[], Fault>;
  readonly nameOf: (analysis: Analysis) => string;
  readonly pinned?: boolean;
}

/** Copies the tables for pasting, or shares them as a CSV file. */
export function SpreadsheetButtons({
  ids,
  labels,
  readOthers,
  nameOf,
  pinned,
}: ButtonsProps): ReactNode {
  const editor = useYieldEditor();
  const { feedback } = editor;
  const reading = useRef(false);

  const refuse = (message: string): void =>
    feedback.toast({ tone: 'error', title: text.refused, message });

  function send(way: Way, sheet: Sheet, fileName: string): void {
    const sent =
      way === 'file'
        ? shareCsv(fileName, asCsv(sheet))
        : copyText(asTabbed(sheet)).map(() =>
            feedback.toast({ tone: 'done', title: text.copied })
          );
    void sent.mapErr(feedback.showFault);
  }

  async function run(way: Way, unadded: Issue | null): Promise<void> {
    if (reading.current) return;
    if (unadded)
      return refuse(words.common.named(unadded.label, unadded.message));

    const analysis = analysisOf(editor);
    const today = dayOf(analysis, editor.store.getState().identity);
    reading.current = true;
    const read = await readOthers(analysis);
    reading.current = false;
    if (read.isErr()) return feedback.showFault(read.error);

    const others = read.value.filter(({ day }) => day.id !== today.id);
    const last = others.reduce(
      (date, { day }) => (day.date > date ? day.date : date),
      today.date
    );
    sheetOf([...others, dayLinesOf(today, analysis)], analysis).match(
      (sheet) => send(way, sheet, fileNameOf(nameOf(analysis), last, 'csv')),
      (day) => refuse(problemText(day))
    );
  }

  return (
    <>
      {WAYS.map((way) => (
        <Button
          key={way}
          testID={ids[way]}
          label={labels[way]}
          glyph={pinned ? undefined : way === 'copy' ? 'table' : 'csv'}
          look="tinted"
          grow
          pinned={pinned}
          onPress={() =>
            beforeHandOver(editor, (unadded) => void run(way, unadded))
          }
        />
      ))}
    </>
  );
}
