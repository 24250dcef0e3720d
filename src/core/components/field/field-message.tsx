import type { ReactNode } from 'react';

import { useAnnouncement } from '../../helpers/use-announcement';
import { Label } from '../label';

interface FieldMessageProps {
  readonly id: string;
  readonly kind: 'error' | 'warning';
  readonly text: string;
}

/** The error or warning under a field, spoken as it appears. */
export function FieldMessage({ id, kind, text }: FieldMessageProps): ReactNode {
  useAnnouncement(text);
  return (
    <Label testID={`${id}-${kind}`} role="alert" size="small" tone={kind}>
      {text}
    </Label>
  );
}
