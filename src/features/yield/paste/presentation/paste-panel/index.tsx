import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { VStack } from '@/core/components/layout';
import { ListPanel } from '@/core/components/list-panel';
import { useTokens } from '@/core/tokens';
import { words } from '@/core/words';

import { type Cell, cellId, type Context, type Line } from '../../domain/list';
import { previewOf } from '../../domain/preview';
import type { Changes } from '../../domain/repeats';
import type { List } from '../../domain/split';
import { type Answers, toggled, withAnswer } from '../answers';
import { type Item, itemsOf, linesShown } from '../items';
import { droppedFrom } from '../summary';
import { OpenQuestion, Sum } from './_footer';
import { RoleBar } from './_role-bar';
import { Settings } from './_settings';
import { TableHeader, TableRow } from './_table-row';
import { TextLine } from './_text-line';

const { paste } = words;
/** More than fit on a small phone, over a question. */
const FEW_LINES = 6;

interface PastePanelProps extends Pick<Context, 'unit' | 'known'> {
  readonly list: List;
  /** Why the calculation cannot take these changes, if it cannot. */
  readonly refusalOf: (changes: Changes) => string | null;
  readonly onConfirm: (changes: Changes) => void;
  readonly onClose: () => void;
}

/** Shows how each number of a pasted list counts, and asks about the rest. */
export function PastePanel({
  list,
  unit,
  known,
  refusalOf,
  onConfirm,
  onClose,
}: PastePanelProps): ReactNode {
  const { space } = useTokens();
  const [answers, setAnswers] = useState<Answers>({});
  const [tapped, setTapped] = useState<{ number: number; id: string }>();
  const [narrowed, setNarrowed] = useState(false);
  const preview = useMemo(
    () => previewOf(list, { unit, known, answers }),
    [answers, known, list, unit]
  );
  const { lines, questions } = preview;
  const open = questions.find(({ answer }) => answer === undefined);
  const answerTo = (id: string) =>
    questions.find((one) => one.id === id)?.answer;
  const tabled = lines.some(({ row }) => row);
  const columns = {
    ticket: Number(answerTo('ticket')),
    quantity: Number(answerTo('quantity')),
  };
  const already = new Set(open ? [] : preview.already.map(({ line }) => line));
  const asked = new Set(open?.about?.map(({ number }) => number));
  const narrows = asked.size > 0 && lines.length > FEW_LINES;
  const items = linesShown(list, lines)
    .filter(({ number }) => !narrows || !narrowed || asked.has(number))
    .flatMap(itemsOf);

  const onAnswer = (id: string, value: string): void =>
    setAnswers((before) => withAnswer(before, id, value));
  const tap = (line: Line, cell: Cell): void => {
    const isWaste = line.row !== undefined && cell !== line.cells[0];
    onAnswer(cellId(line, cell), toggled(cell, isWaste));
    setTapped({ number: line.number, id: cellId(line, cell) });
  };

  const renderItem = (item: Item): ReactElement => {
    const { line, cells } = item;
    const header = list.table?.header;
    if (tabled && line.number === header?.number)
      return <TableHeader fields={header.fields} columns={columns} />;
    const onTap = (cell: Cell): void => tap(line, cell);
    const odd = tabled && cells.some(({ role }) => role === null);
    return line.row ? (
      <TableRow
        {...{ line, columns, onTap }}
        waiting={open?.several === true}
        already={already.has(line)}
      />
    ) : (
      <TextLine {...item} {...{ odd, onTap }} asking={open?.id} />
    );
  };

  const header = (
    <VStack style={{ marginBottom: space.s }}>
      <Settings questions={questions} {...{ answers, onAnswer }} />
      {narrows ? (
        <Button
          testID="paste-narrow"
          label={narrowed ? paste.everyLine : paste.onlyAsked(asked.size)}
          onPress={() => setNarrowed(!narrowed)}
        />
      ) : (
        <Label size="small" tone="muted">
          {tabled ? paste.rowHint : paste.hint}
        </Label>
      )}
    </VStack>
  );
  const line = lines.find(({ number }) => number === tapped?.number);
  const cell = line?.cells.find((one) => cellId(line, one) === tapped?.id);
  // The roles are pinned, so that no row moves under the thumb that ticks them.
  const footer = open ? (
    <OpenQuestion key={open.id} question={open} {...{ answers, onAnswer }} />
  ) : (
    <VStack>
      {line && cell && <RoleBar {...{ line, cell, lines, onAnswer }} />}
      <Sum
        changes={preview}
        unit={unit}
        refusal={refusalOf(preview)}
        dropped={droppedFrom(known, lines)}
        onConfirm={() => onConfirm(preview)}
      />
    </VStack>
  );

  return (
    <View testID="paste-preview" style={StyleSheet.absoluteFill}>
      <ListPanel
        title={paste.title}
        {...{ onClose, header, items, renderItem, footer }}
      />
    </View>
  );
}
