import type { ReactNode } from 'react';

import { Label } from '@/core/components/label';
import { Section } from '@/core/components/layout';
import { words } from '@/core/words';

export function Disclaimer(): ReactNode {
  return (
    <Section title={words.disclaimer.title}>
      <Label size="row">{words.disclaimer.full}</Label>
    </Section>
  );
}
