import { type ReactNode, useMemo } from 'react';
import { useController } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import { Field } from '@/core/components/field';
import type { Mask } from '@/core/pad/masked-keys';
import type { SpareKey } from '@/core/pad/pad-store';
import { words } from '@/core/words';
import {
  parseStation,
  showStationKeys,
  stationKeys,
  type StationStyle,
} from '@/roadway/stations';

import {
  fieldLabel,
  type FieldName,
  fieldUnit,
  mostCharacters,
  RULES,
} from '../../domain/fields';
import type { Typed } from '../../domain/typed';
import { useEditor, useEditorState } from '../editor/editor';
import { moveOn } from '../editor/moves';

const PLUS: SpareKey = { kind: 'plus' };
const LETTERS: SpareKey = { kind: 'letters' };

function stationMask(style: StationStyle): Mask {
  return {
    show: (keys) => showStationKeys(keys, style),
    adopt: (pasted) =>
      /^[\d.+]*$/.test(pasted)
        ? pasted
        : parseStation(pasted, style)
            .map((feet) => stationKeys(feet, style))
            .unwrapOr(pasted),
  };
}

export interface FieldOptions {
  readonly placeholder?: string;
  readonly spareKey?: SpareKey;
  /** Values to set in the same edit as the field's own. */
  readonly alongside?: () => Partial<Typed>;
  /** For a narrow field: the unit joins the label, to leave the value room. */
  readonly unitAbove?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** One of the editor's fields, with its label, unit and keypad by its name. */
export function FormField({
  name,
  spareKey,
  unitAbove,
  alongside,
  ...options
}: FieldOptions & { readonly name: FieldName }): ReactNode {
  const editor = useEditor();
  const { field, fieldState } = useController({
    control: editor.control,
    name,
  });
  const unit = useEditorState(({ typed }) => fieldUnit(name, typed.material));
  const { stationStyle } = editor.store.getState().work;
  const { kind } = RULES[name];
  const label = fieldLabel(name, editor.tool.id);
  const mask = useMemo(
    () => (kind === 'station' ? stationMask(stationStyle) : undefined),
    [kind, stationStyle]
  );
  const ticketNumber = name === 'ticket-number';

  function onChange(keys: string): void {
    const most = mostCharacters(name);
    if (keys.length <= most)
      return editor.edit({ typed: { ...alongside?.(), [name]: keys } });
    editor.feedback.toast({
      tone: 'error',
      title: words.editor.tooLong(label, most),
      message: words.editor.unchanged,
    });
  }

  return (
    <Field
      {...options}
      id={name}
      label={unitAbove ? words.fields.quantityIn(unit) : label}
      unit={unitAbove ? undefined : unit}
      keys={field.value}
      invalid={fieldState.invalid}
      keypad={kind !== 'text' || ticketNumber}
      spareKey={mask ? PLUS : ticketNumber ? LETTERS : spareKey}
      mask={mask}
      multiline={name === 'notes'}
      onChange={onChange}
      onNext={() => moveOn(editor, name)}
    />
  );
}
