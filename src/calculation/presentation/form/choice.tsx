import { memo, type ReactNode } from 'react';

import { Picker } from '@/core/components/picker';
import { Toggle } from '@/core/components/toggle';

import {
  fieldIn,
  isBarField,
  isShown,
  useEditor,
  useEditorState,
} from '../editor/editor';
import { useField } from '../editor/form';

interface ChoiceProps {
  readonly name: string;
  /** Opens a list, in place of options side by side. */
  readonly picker?: boolean;
  /** Takes the place of simply storing the value. */
  readonly onChange?: (value: string) => void;
}

/** One of the editor's toggles or pickers, by its name. */
export const Choice = memo(function Choice({
  name,
  picker,
  onChange,
}: ChoiceProps): ReactNode {
  const editor = useEditor();
  const { field, form, setValue } = fieldIn(editor, name);
  const value = useField(form, name, () => String(form.getValue(name)));
  const shown = useEditorState((state) => isShown(state, name));
  if (!shown || field.kind !== 'choice') return null;

  function choose(option: string): void {
    // A choice can change what an open row's fields mean, so the row goes first.
    const change = (): void => (onChange ?? setValue)(option);
    if (isBarField(editor, name) || !editor.rowEntry) change();
    else editor.rowEntry.close(editor, change);
  }

  const Control = picker ? Picker : Toggle;
  return (
    <Control
      id={name}
      label={field.label}
      values={field.options}
      labelOf={(option) => field.labels[option] ?? option}
      value={value}
      onChange={choose}
    />
  );
});
