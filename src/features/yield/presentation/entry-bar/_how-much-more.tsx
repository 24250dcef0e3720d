import type { ReactNode } from 'react';

import { format } from '@/calculation/domain/format';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { FigureTable } from '@/calculation/presentation/form/figure-table';
import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { useBackPress } from '@/core/helpers/use-back-press';
import { useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import {
  type OnTheWayField,
  typedOnTheWay,
} from '../../domain/record/on-the-way';
import {
  leftOutText,
  otherOrderGroups,
} from '../../domain/wording/how-much-more';
import { laneName } from '../../domain/wording/places';
import { closeHowMuchMore, orderUpTo } from '../commands/how-much-more';
import { useAnalysis, useYieldEditor } from '../use-yield';
import { CloseButton } from './_bar-head';

const { more } = words;

function OtherRate(): ReactNode {
  const { wide } = useViewport();
  const groups = otherOrderGroups(useAnalysis((all) => all));
  // Beside the column of results, ids must differ.
  return (
    groups.length > 0 && (
      <FigureTable groups={groups} prefix={wide ? 'answer' : 'result'} dense />
    )
  );
}

/** Where several lanes ahead have the station, a tap moves on to the next. */
function TargetLane(): ReactNode {
  const editor = useYieldEditor();
  const analysis = useAnalysis((all) => all);
  const { targets = [], to } = analysis.forecast ?? {};
  const at = targets.findIndex((target) => target === to);
  const next = targets[(at + 1) % targets.length];
  return (
    next &&
    next !== to && (
      <Button
        testID="finish-segment"
        label={more.upToIn(laneName(next.segment, analysis))}
        pinned
        onPress={() =>
          editor.edit({ values: { 'more-segment': next.segment.id } })
        }
      />
    )
  );
}

/** What is on the way, and where to. The strip has the answer. */
export function HowMuchMore(): ReactNode {
  const editor = useYieldEditor();
  useBackPress(true, () => closeHowMuchMore(editor));
  const leftOut = useAnalysis(leftOutText);
  const endless = useAnalysis(({ road }) => road.endless);
  const average = useAnalysis(({ placed }) => placed.totals.fullLoad);
  const onTheWay = (name: OnTheWayField) => (keys: string) =>
    editor.edit({
      values: typedOnTheWay(name, keys, editor.getInputs()),
    });
  const options = {
    'more-trucks': {
      testID: 'finish-trucks',
      onChange: onTheWay('more-trucks'),
    },
    'more-onTheWay': {
      testID: 'finish-onTheWay',
      onChange: onTheWay('more-onTheWay'),
    },
    'more-loadSize': {
      testID: 'finish-loadSize',
      placeholder: average === null ? undefined : format.amount(average),
    },
    'more-station': {
      testID: 'finish-station',
      placeholder: endless ? words.common.optional : more.toEnd,
      onChange: (keys: string) => orderUpTo(editor, keys),
    },
  };
  return (
    <>
      <FieldRow
        names={['more-trucks', 'more-onTheWay']}
        options={options}
        trailing={<CloseButton close={closeHowMuchMore} />}
      />
      <FieldRow names={['more-loadSize', 'more-station']} options={options}>
        <TargetLane />
      </FieldRow>
      {leftOut && (
        <Label
          testID="order-leaves-out"
          size="pinnedCaption"
          tone="warning"
          strong
        >
          {leftOut}
        </Label>
      )}
      <OtherRate />
    </>
  );
}
