import { type ReactNode, useRef, useState } from 'react';

import { copyText } from '@/calculation/data/clipboard';
import { shareCsv } from '@/calculation/data/sharing';
import { titleOf } from '@/calculation/domain/calculation';
import type { Issue } from '@/calculation/domain/outcome';
import { fileNameOf } from '@/calculation/domain/report/file-name';
import { beforeHandOver } from '@/calculation/presentation/editor/hand-over';
import { Button } from '@/core/components/button';
import { HStack, VStack } from '@/core/components/layout';
import { Toggle } from '@/core/components/toggle';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Analysis } from '../../domain/analysis';
import { betweenDays } from '../../domain/hand-over/job/between-days';
import type { Day } from '../../domain/hand-over/job/day';
import { problemText } from '../../domain/hand-over/job/describe';
import { filingOf } from '../../domain/hand-over/job/filing';
import { allDays, withProblems } from '../../domain/hand-over/job/totals';
import {
  linesOf,
  spelledAs,
  type TableName,
  TABLES,
  withRemarks,
} from '../../domain/hand-over/spreadsheet/sheet';
import { asCsv, asTabbed } from '../../domain/hand-over/spreadsheet/write';
import { analysisOf, useAnalysis, useYieldEditor } from '../use-yield';
import { jobOf, type JobStore } from './job-store';

const text = words.spreadsheet;

const WAYS = ['copy', 'file'] as const;
type Way = (typeof WAYS)[number];

const IDS = {
  day: { table: 'table', copy: 'copy-table', file: 'share-csv' },
  job: { table: 'job-table', copy: 'copy-job-table', file: 'share-job-csv' },
};

/** Copies one table for pasting, or shares it as a file: the open day's, or its course's. */
export function Spreadsheets({
  jobs,
  scope,
}: {
  readonly jobs: JobStore;
  readonly scope: keyof typeof IDS;
}): ReactNode {
  const editor = useYieldEditor();
  const { feedback } = editor;
  const [table, setTable] = useState<TableName>('stretches');
  const reading = useRef(false);
  const placed = useAnalysis((analysis) => analysis.placed.gross !== null);
  const all = scope === 'job';
  if (!all && !placed) return null;

  const refuse = (message: string): void =>
    feedback.toast({ tone: 'error', title: text.refused, message });

  async function run(way: Way, unadded: Issue | null): Promise<void> {
    if (reading.current) return;
    if (unadded)
      return refuse(words.common.named(unadded.label, unadded.message));
    const analysis = analysisOf(editor);
    const { values } = analysis.inputs;
    const keep = (day: Day, its: Analysis | null) => ({
      day,
      lines: linesOf(table, day, its),
    });
    reading.current = true;
    const read = await (all
      ? jobs.read(values, keep)
      : jobs.load(values).map((days) => days.map((day) => keep(day, null))));
    reading.current = false;
    if (read.isErr()) return feedback.showFault(read.error);

    const job = jobOf(
      editor,
      read.value.map(({ day }) => day)
    );
    // One day can be handed over while its job doubts it, but must say so.
    const { doubt, problem } = job.open;
    const open = !all && doubt ? { ...job.open, problem: null } : job.open;
    const days = all ? allDays(job) : [open];
    const [broken] = withProblems(days);
    if (broken) return refuse(problemText(broken));
    const lines = new Map(
      [...read.value, keep(open, analysis)].map((one) => [
        one.day.id,
        one.lines,
      ])
    );
    const sheet = withRemarks(
      spelledAs(
        days.flatMap(({ id }) => lines.get(id) ?? []),
        analysis
      ),
      all
        ? [...Object.values(betweenDays(days)).flat(), ...job.apart]
        : present([doubt && problem])
    );
    const { createdAt } = job.open;
    const name = dotted([
      filingOf(all ? { ...values, lane: '' } : values, createdAt).name,
      !all && titleOf(editor.tool, values, createdAt),
      text.tables[table],
    ]);
    const fileName = fileNameOf(
      all ? text.jobFile(name) : name,
      days.at(-1)?.date ?? '',
      'csv'
    );
    const sent =
      way === 'file'
        ? shareCsv(fileName, asCsv(sheet))
        : copyText(asTabbed(sheet)).map(() =>
            feedback.toast({ tone: 'done', title: text.copied })
          );
    void sent.mapErr(feedback.showFault);
  }

  return (
    <VStack>
      <Toggle
        id={IDS[scope].table}
        label={text.tables.label}
        values={TABLES}
        labelOf={(name) => text.tables[name]}
        value={table}
        onChange={setTable}
      />
      <HStack>
        {WAYS.map((way) => (
          <Button
            key={way}
            testID={IDS[scope][way]}
            label={text[scope][way]}
            glyph={all ? undefined : way === 'copy' ? 'table' : 'csv'}
            grow
            pinned={all}
            onPress={() =>
              beforeHandOver(editor, (unadded) => void run(way, unadded))
            }
          />
        ))}
      </HStack>
    </VStack>
  );
}
