import type { ReactNode } from 'react';
import { View } from 'react-native';

import { format } from '@/calculation/domain/format';
import { useEditorState } from '@/calculation/presentation/editor/editor';
import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { ListPanel } from '@/core/components/list-panel';
import { Row } from '@/core/components/row';
import { Tappable } from '@/core/components/tappable';
import { indexesTo } from '@/core/helpers/lists';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import type { Analysis } from '../../domain/analysis';
import { ticketName } from '../../domain/analysis/placed';
import { type LoadRange, loadRangeOf } from '../../domain/kinds/last-load';
import { useAnalysis, useBar, useRowId, useYieldEditor } from '../use-yield';

const text = words.checks;

function loadsText(
  loads: number,
  { placed: { totals }, unit }: Analysis
): { name: string; sum: string } {
  return {
    name: ticketName(totals, totals.tickets[loads - 1]?.id),
    sum: text.counts(
      loads,
      format.quantity(totals.running[loads - 1] ?? 0, unit),
      totals.deducted > 0
    ),
  };
}

function LoadList({
  range,
  onChoose,
}: {
  readonly range: LoadRange;
  readonly onChoose: (loads: number) => void;
}): ReactNode {
  const { view, pad } = useYieldEditor();
  const analysis = useAnalysis((all) => all);
  const close = (): void => {
    view.showForm();
    pad.focus('check-station');
  };
  return (
    <ListPanel
      title={text.lastLoad}
      onClose={close}
      items={indexesTo(range.most - range.least).map(
        (index) => range.least + index + 1
      )}
      renderItem={(loads) => {
        const { name, sum } = loadsText(loads, analysis);
        const choose = (): void => {
          onChoose(loads);
          close();
        };
        return (
          <Row
            testID="last-load-row"
            mark={loads}
            title={name}
            detail={sum}
            onPress={choose}
          />
        );
      }}
    />
  );
}

/** The last load that a check counts. It steps, or opens a list of the loads. */
export function LastLoad(): ReactNode {
  const styles = useStyles();
  const editor = useYieldEditor();
  const analysis = useAnalysis((all) => all);
  const range = loadRangeOf(analysis, useRowId());
  const chosen = useBar((_analysis, _id, values) => values['check-through']);
  const submitted = useEditorState(({ bar }) => bar?.submitted);
  if (range.most === 0) return null;

  const loads = chosen === '' ? range.counted : Number(chosen);
  const asking = range.inDoubt && chosen === '';
  const { name, sum } = loadsText(loads, analysis);
  const choose = (count: number): void =>
    editor.edit({
      barValues: {
        'check-through': String(
          Math.min(range.most, Math.max(range.least, count))
        ),
      },
    });
  const step = (way: 'earlier' | 'later', by: number): ReactNode => (
    <Button
      testID={`check-through-${way}`}
      label={text[`${way}Load`]}
      glyph={by < 0 ? 'minus' : 'add'}
      round
      repeats
      disabled={!asking && loads === (by < 0 ? range.least : range.most)}
      onPress={() => choose(loads + by)}
    />
  );

  return (
    <View style={styles.row}>
      {step('earlier', -1)}
      <Tappable
        testID="check-through"
        style={[styles.load, asking && styles.asking]}
        onPress={() =>
          range.most > range.least &&
          editor.view.showPanel(<LoadList range={range} onChoose={choose} />)
        }
      >
        <Label
          size="pinnedSmall"
          strong
          centered
          tone={!asking ? 'text' : submitted ? 'error' : 'blue'}
        >
          {asking ? text.chooseLoad : name ? text.through(name) : text.noLoads}
        </Label>
        <Label size="pinnedCaption" centered>
          {asking ? text.pastedThrough(name) : sum}
        </Label>
      </Tappable>
      {step('later', 1)}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  load: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: corner.button,
  },
  asking: { backgroundColor: color.blueTint },
}));
