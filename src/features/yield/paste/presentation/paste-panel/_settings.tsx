import { type ComponentProps, type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { Plate } from '@/core/components/layout';
import { words } from '@/core/words';

import type { Question } from '../../domain/list';
import { Options } from './_options';

/** Plenty for any real list, and a bound on what is drawn at once. */
const MOST_SETTINGS = 40;

interface SettingsProps extends Omit<
  ComponentProps<typeof Options>,
  'question'
> {
  readonly questions: readonly Question[];
}

/** Every choice made so far, by the app or the user, folded until asked for. */
export function Settings({ questions, ...rest }: SettingsProps): ReactNode {
  const [open, setOpen] = useState(false);
  // The layout is seldom wrong, so it comes last.
  const answered = questions
    .filter(({ answer }) => answer !== undefined)
    .slice(0, MOST_SETTINGS)
    .sort((a, b) => Number(a.id === 'layout') - Number(b.id === 'layout'));
  return (
    <>
      <Button
        testID="paste-settings"
        label={words.paste.howRead}
        glyph={open ? 'expand' : 'collapse'}
        aria-expanded={open}
        disabled={answered.length === 0}
        onPress={() => setOpen(!open)}
      />
      {open &&
        answered.map((question) => (
          <Plate key={question.id}>
            <Label size="small">{question.text}</Label>
            <Options question={question} {...rest} />
          </Plate>
        ))}
    </>
  );
}
