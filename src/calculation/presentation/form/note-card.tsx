import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Notice } from '@/core/components/notice';

import type { Note } from '../../domain/outcome';
import { useEditor } from '../editor/editor';

interface NoteCardProps {
  readonly note: Note;
  readonly testID: string;
}

/** A method-fit note, with the one tap that it may offer. */
export function NoteCard({ note, testID }: NoteCardProps): ReactNode {
  const editor = useEditor();
  const { offer } = note;
  return (
    <Notice testID={testID} kind={note.kind} text={note.text}>
      {offer && (
        <Button
          testID={`${testID}-offer`}
          label={offer.label}
          look="raised"
          onPress={() => editor.edit({ values: offer.values })}
        />
      )}
    </Notice>
  );
}
