import type { ReactNode } from 'react';

import { startFrom } from '@/calculation/presentation/editor/start-from';
import { useServices } from '@/calculation/presentation/services';
import { Button } from '@/core/components/button';
import { words } from '@/core/words';

import { sameSection } from '../../domain/templates';
import { useYieldEditor } from '../use-yield';

export function NewFromThis(): ReactNode {
  const editor = useYieldEditor();
  const services = useServices();
  return (
    <Button
      testID="new-from-this"
      label={words.editor.newFrom}
      glyph="newFrom"
      grow
      onPress={() =>
        startFrom(editor, services, sameSection(editor.getInputs()))
      }
    />
  );
}
