import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { VStack } from '@/core/components/layout';
import { words } from '@/core/words';
import { methodOf } from '@/roadway/materials';

import { constantsOf } from '../../../domain/material/working';
import { barProblemOf, useEditor, useEditorState } from '../../editor/editor';
import { useDebouncedOutcome } from '../../editor/use-debounced-outcome';

function Steps(): ReactNode {
  const editor = useEditor();
  const outcome = useDebouncedOutcome(editor);
  const withheld = useEditorState((state) => barProblemOf(state) !== undefined);
  const steps = withheld ? [] : outcome.working();
  return (
    <VStack testID="working">
      {steps.map(({ label, formula, numbers, result }, index) => (
        <View key={index}>
          <Label size="small" strong>
            {label}
          </Label>
          <Label size="small" tone="muted">{`= ${formula}`}</Label>
          <Label size="small">
            {`= ${numbers} = `}
            <Label size="small" strong>
              {result}
            </Label>
          </Label>
        </View>
      ))}
      <Label size="small" tone="muted">
        {steps.length > 0
          ? constantsOf(methodOf(editor.form.getValues()))
          : words.editor[withheld ? 'checkInputs' : 'nothingYet']}
      </Label>
    </VStack>
  );
}

export function Working(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        testID="show-math"
        label={open ? words.editor.hideMath : words.editor.showMath}
        glyph="math"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && <Steps />}
    </>
  );
}
