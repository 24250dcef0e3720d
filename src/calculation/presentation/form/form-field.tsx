import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { FieldBox } from '@/core/components/field/field-box';
import {
  FieldInput,
  type FieldProps,
} from '@/core/components/field/field-input';
import type { Mask } from '@/core/pad/masked-keys';
import { words } from '@/core/words';
import {
  parseStation,
  showStationKeys,
  stationKeys,
  type StationStyle,
} from '@/roadway/stations';

import { labelOf, maxLengthOf, unitLabelOf } from '../../domain/fields';
import { fieldIn, useEditor, useEditorState } from '../editor/editor';
import { focusNext } from '../editor/focus';
import { useField } from '../editor/form';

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
  /** Takes the place of the field's own. */
  readonly label?: string;
  readonly testID?: string;
  readonly mask?: Mask;
  readonly placeholder?: string;
  /** Takes the place of simply storing the keys. */
  readonly onChange?: (keys: string) => void;
  /** For a narrow field: the unit joins the label, to leave the value room. */
  readonly unitAbove?: boolean;
  /** A picker beside the field shows its unit. */
  readonly unitBeside?: boolean;
  readonly style?: ViewStyle;
  readonly activeStyle?: ViewStyle;
}

export const OPTIONAL: FieldOptions = { placeholder: words.common.optional };

/** Only this follows the text, so a key leaves the box around it alone. */
function FormInput(props: Omit<FieldProps, 'keys'>): ReactNode {
  const { id } = props;
  const { form } = fieldIn(useEditor(), id);
  const keys = useField(form, id, () => String(form.getValue(id)));
  return <FieldInput {...props} keys={keys} />;
}

/** One of the editor's fields, with its label, unit and keypad by its name. */
export const FormField = memo(function FormField({
  name,
  unitAbove,
  unitBeside,
  onChange,
  label,
  mask: ownMask,
  placeholder,
  testID,
  style,
  activeStyle,
}: FieldOptions & { readonly name: string }): ReactNode {
  const editor = useEditor();
  const { field, form, setValue } = fieldIn(editor, name);
  const invalid = useField(
    form,
    name,
    () => (form.getError(name)?.type ?? 'warning') !== 'warning'
  );
  const unit = useEditorState(() =>
    unitLabelOf(field, editor.form.getValues())
  );
  const { kind } = field;
  const { stationStyle } = editor;
  const mask = useMemo(
    () => (kind === 'station' ? stationMask(stationStyle) : undefined),
    [kind, stationStyle]
  );
  const typing = field.kind === 'text' ? field.typing : null;

  function change(typed: string): void {
    if (typed.length <= maxLengthOf(field))
      return (onChange ?? setValue)(typed);
    editor.feedback.toast({
      tone: 'error',
      title: words.editor.tooLong(labelOf(field), maxLengthOf(field)),
      message: words.editor.unchanged,
    });
  }

  const box = {
    id: name,
    label: unitAbove
      ? words.fields.quantityIn(unit)
      : (label ?? labelOf(field)),
    unit: unitAbove ? undefined : unit,
    invalid,
    keypad: kind !== 'text' || typing === 'digits',
    multiline: typing === 'multiline',
  };
  return (
    <FieldBox
      {...box}
      unit={unitBeside ? undefined : box.unit}
      style={[styles.share, style]}
      activeStyle={activeStyle}
    >
      <FormInput
        {...box}
        testID={testID}
        placeholder={placeholder}
        mask={mask ?? ownMask}
        onChange={change}
        onNext={() => focusNext(editor, name)}
      />
    </FieldBox>
  );
});

const styles = StyleSheet.create({ share: { flex: 1 } });
