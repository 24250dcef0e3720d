import type { ReactNode } from 'react';

import { FieldBox } from './field-box';
import { FieldInput, type FieldProps } from './field-input';

/** A labelled text input. */
export function Field(props: FieldProps): ReactNode {
  return (
    <FieldBox {...props}>
      <FieldInput {...props} />
    </FieldBox>
  );
}
