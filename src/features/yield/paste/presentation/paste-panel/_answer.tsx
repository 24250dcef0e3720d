import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { requiredContext } from '@/core/helpers/required-context';

import type { Answers, Option } from '../../domain/list';

const [AnswerContext, useAnswer] =
  requiredContext<(sets: Answers) => void>('a pasted list');
export { AnswerContext };

type AnswerProps = Option & Partial<ComponentProps<typeof Button>>;

/** A button that sets some answers. With `on`, it is a box to tick. */
export function Answer({ id, sets, on, ...button }: AnswerProps): ReactNode {
  const answer = useAnswer();
  const props = { testID: id, onPress: () => answer(sets), ...button };
  if (on === undefined) return <Button pinned {...props} />;
  props.glyph = on ? (props.glyph ?? 'tickMark') : 'unticked';
  if (on) props.look = 'tinted';
  return <Button pinned {...props} role="checkbox" aria-checked={on} />;
}
