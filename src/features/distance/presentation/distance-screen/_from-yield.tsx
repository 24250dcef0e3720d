import { type ReactNode, useEffect, useState } from 'react';

import { useEditor } from '@/calculation/presentation/editor/editor';
import { editWithUndo } from '@/calculation/presentation/editor/undoable';
import { agreesToUnitOf } from '@/calculation/presentation/editor/unit-change';
import { useServices } from '@/calculation/presentation/services';
import { Glyph } from '@/core/components/glyph';
import { Row } from '@/core/components/row';
import { dotted } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { type CarryOver, loadCarryOver } from '../../domain/carry-over';

/** A new estimate's offer to start where the most recent Yield check stopped. */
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

  if (offer === null) return null;
  const { title, from, layer, material, values } = offer;

  async function accept(): Promise<void> {
    editor.pad.close();
    if (!(await agreesToUnitOf(editor, material))) return;
    editWithUndo(editor, { values }, () => ({
      title: words.distance.filledFrom(title),
    }));
    setOffer(null);
    const byLoads = editor.form.getValue('availableAs') === 'loads';
    editor.pad.focus(byLoads ? 'loadCount' : 'available');
  }

  return (
    <Row
      testID="from-yield"
      mark="yield"
      tint="green"
      title={from}
      detail={dotted([title, layer])}
      undivided
      onPress={() => void accept()}
    >
      <Glyph name="onward" tone="muted" />
    </Row>
  );
}
