import { memo, type ReactNode } from 'react';

import { format } from '@/calculation/domain/format';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { FigureTable } from '@/calculation/presentation/form/figure-table';
import { Button } from '@/core/components/button';
import { useBackPress } from '@/core/helpers/use-back-press';
import { useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { kindOf } from '../../domain/bar';
import { focusBar, mayMoveOn } from '../../presentation/bar-commands';
import { RunChoice } from '../../presentation/run-choice';
import {
  useAnalysis,
  useTicketBarShown,
  useYieldEditor,
  type YieldEditor,
} from '../../presentation/use-yield';
import { finishGroups } from '../domain/figures';
import { averageLoad, positionsAhead } from '../domain/forecast';
import { type OnTheWayField, typedOnTheWay } from '../domain/on-the-way';

const { finish } = words;

function open(editor: YieldEditor): void {
  if (!mayMoveOn(editor)) return;
  editor.view.openDrawer();
  editor.pad.focus('finish-trucks');
}

/** Back to the row that was open, if one was. */
function close(editor: YieldEditor): void {
  const { bar } = editor.store.getState();
  editor.view.showForm();
  if (bar) focusBar(editor, { kind: kindOf(bar), id: bar.rowId });
  else editor.pad.close();
}

/** Opens "How much more". The ticket bar has one too, which then takes the id. */
export const ToFinishButton = memo(function ToFinishButton({
  inBar = false,
}: {
  readonly inBar?: boolean;
}): ReactNode {
  const editor = useYieldEditor();
  const owner = useTicketBarShown() === inBar;
  const finished = useAnalysis(({ inputs }) => inputs.values.finished);
  return (
    !finished && (
      <Button
        testID={owner ? 'open-to-finish' : undefined}
        label={finish.title}
        glyph="truck"
        look="tinted"
        round={inBar}
        grow={!inBar}
        onPress={() => open(editor)}
      />
    )
  );
});

function Answers(): ReactNode {
  const { wide } = useViewport();
  const groups = finishGroups(useAnalysis((all) => all));
  // The strip above has the rest. Beside the column of results, ids must differ.
  const brief = groups.map((group) => ({
    ...group,
    footnote: undefined,
    figures: group.figures.filter(({ key }) => !key.endsWith('needed')),
  }));
  return (
    groups.length > 0 && (
      <FigureTable groups={brief} prefix={wide ? 'answer' : 'result'} dense />
    )
  );
}

function TargetRun(): ReactNode {
  const editor = useYieldEditor();
  const { toFinish, runs, inputs } = useAnalysis((all) => all);
  if (!toFinish?.to || inputs.values['finish-station'] === '') return null;
  const options = positionsAhead(
    runs,
    toFinish.from,
    toFinish.to.stationFt
  ).map(({ run }) => run);
  return (
    options.length > 1 && (
      <RunChoice
        testID="finish-segment"
        run={toFinish.to.run}
        options={options}
        onChange={(id) => editor.edit({ values: { 'finish-segment': id } })}
      />
    )
  );
}

/** What is on the way and where to, under the answers at both rates. */
export function ToFinishDrawer(): ReactNode {
  const editor = useYieldEditor();
  useBackPress(true, () => close(editor));
  const average = useAnalysis(({ placed }) => averageLoad(placed));
  const onTheWay = (name: OnTheWayField) => ({
    onChange: (keys: string) =>
      editor.edit({
        values: typedOnTheWay(name, keys, editor.store.getState().rows),
      }),
  });
  const options = {
    'finish-trucks': onTheWay('finish-trucks'),
    'finish-onTheWay': onTheWay('finish-onTheWay'),
    'finish-loadSize': {
      placeholder: average === null ? undefined : format.amount(average),
    },
    'finish-station': { placeholder: finish.toEnd },
  };
  return (
    <>
      <Answers />
      <FieldRow
        names={['finish-trucks', 'finish-onTheWay']}
        options={options}
        trailing={
          <Button
            testID="close-bar"
            label={words.common.close}
            glyph="close"
            look="bare"
            round
            onPress={() => close(editor)}
          />
        }
      />
      <FieldRow names={['finish-loadSize', 'finish-station']} options={options}>
        <TargetRun />
      </FieldRow>
    </>
  );
}
