import type { ReactNode } from 'react';
import { View } from 'react-native';

import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { RATE_LIMITS } from '@/roadway/limits';
import { RATE_BASES } from '@/roadway/materials';
import { parseWithin } from '@/roadway/numbers';

import { type Editor, useEditor } from '../editor/editor';
import { Choice } from './choice';
import { FieldRow } from './field-row';

const SHARE = { flexGrow: 1.2, flexBasis: 0 };
const BESIDE = { rate: { unitBeside: true } };

/** A rate that is already typed is never read in another unit unasked. */
async function changeBasis(editor: Editor, chosen: string): Promise<void> {
  const { rate, rateBasis: before } = editor.form.getValues();
  const rateBasis = RATE_BASES.find((one) => one === chosen) ?? before;
  if (rateBasis === before) return;
  if (rate.trim() === '') {
    editor.edit({ values: { rateBasis } });
    return editor.pad.focus('rate');
  }

  const { basisChange } = words.notes;
  const named = words.choices.rateBasis;
  const fits = parseWithin(rate, RATE_LIMITS[rateBasis]).isOk();
  const answer = await editor.feedback.ask({
    title: basisChange[fits ? 'title' : 'unfit'](rate, named[rateBasis]),
    message: basisChange.message(named[before]),
    answers: present([
      fits && {
        id: 'dialog-confirm',
        label: basisChange.keep(rate, named[rateBasis]),
      },
      { id: 'retype-rate', label: basisChange.retype },
      { id: 'dialog-cancel', label: words.common.cancel },
    ]),
  });
  if (answer === 'dialog-confirm') editor.edit({ values: { rateBasis } });
  if (answer === 'retype-rate') {
    editor.edit({ values: { rateBasis, rate: '' } });
    editor.pad.focus('rate');
  }
}

/** The spread rate, with its unit beside it. */
export function RateRow(): ReactNode {
  const editor = useEditor();
  return (
    <FieldRow
      names={['rate']}
      options={BESIDE}
      beside={
        <View style={SHARE}>
          <Choice
            name="rateBasis"
            picker
            onChange={(chosen) => changeBasis(editor, chosen)}
          />
        </View>
      }
    />
  );
}
