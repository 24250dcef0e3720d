import { type ReactNode, useEffect, useState } from 'react';

import {
  useEditor,
  useEditorState,
} from '@/calculation/presentation/editor/editor';
import { editWithUndo } from '@/calculation/presentation/editor/undoable';
import { agreesToUnitOf } from '@/calculation/presentation/editor/unit-change';
import { useServices } from '@/calculation/presentation/services';
import { Glyph } from '@/core/components/glyph';
import { Row } from '@/core/components/row';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { type CarryOver, loadCarryOver } from '../../domain/carry-over';

/** A new estimate's offer to start where the current Yield check's loads end. */
export function FromYield(): ReactNode {
  const editor = useEditor();
  const { repository, tools } = useServices();
  const [offer, setOffer] = useState<CarryOver | null>(null);

  useEffect(() => {
    const { identity, dirty } = editor.store.getState();
    if (identity.savedAt !== null || dirty) return;
    // Home reports a record that cannot be read. Here there is just no offer.
    void loadCarryOver(repository, tools, editor.stationStyle).map(setOffer);
  }, [editor, repository, tools]);

  const [taken, setTaken] = useState(false);
  const undone = useEditorState(({ undo }) => undo?.undone);
  if (taken && undone) setTaken(false);

  if (offer === null || taken) return null;
  const { title, from, layer, material, values } = offer;

  async function accept(): Promise<void> {
    editor.pad.close();
    if (!(await agreesToUnitOf(editor, material))) return;
    editWithUndo(editor, { values }, () => ({
      title: words.distance.filledFrom(title),
    }));
    setTaken(true);
    const byLoads = editor.form.getValue('availableAs') === 'loads';
    editor.pad.focus(byLoads ? 'loadCount' : 'available');
  }

  return (
    <Row
      testID="from-yield"
      mark="yield"
      tint="green"
      title={words.distance.fillFrom(title)}
      detail={dotted([from, layer])}
      undivided
      onPress={() => void accept()}
    >
      <Glyph name="onward" tone="muted" />
    </Row>
  );
}
