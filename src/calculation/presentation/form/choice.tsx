import type { ReactNode } from 'react';

import { Picker } from '@/core/components/picker';
import { Toggle } from '@/core/components/toggle';
import { words } from '@/core/words';

import { OPTIONS } from '../../domain/calculation';
import { REASONS } from '../../domain/rows';
import type { Typed } from '../../domain/typed';
import { useEditor, useTyped } from '../editor/editor';

type ChoiceName = keyof typeof words.choices;

const VALUES: { readonly [Name in ChoiceName]: readonly Typed[Name][] } = {
  ...OPTIONS,
  reason: REASONS,
};

const LABELS: {
  readonly [Name in ChoiceName]: Record<Typed[Name] | 'label', string>;
} = words.choices;

interface ChoiceProps<Name extends ChoiceName> {
  readonly name: Name;
  /** Takes the place of simply storing the value. */
  readonly onChange?: (value: Typed[Name]) => void;
}

/** One of the editor's toggles or pickers, by its name. */
export function Choice<Name extends ChoiceName>({
  name,
  onChange,
}: ChoiceProps<Name>): ReactNode {
  const editor = useEditor();
  const value = useTyped(name);
  const Control = name === 'material' || name === 'geometry' ? Picker : Toggle;
  return (
    <Control<Typed[Name]>
      id={name}
      label={LABELS[name].label}
      values={VALUES[name]}
      labelOf={(option) => LABELS[name][option]}
      value={value}
      onChange={
        onChange ?? ((option) => editor.edit({ typed: { [name]: option } }))
      }
    />
  );
}
