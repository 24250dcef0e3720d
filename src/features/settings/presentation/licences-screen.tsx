import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/core/components/glyph';
import { Label } from '@/core/components/label';
import { Page } from '@/core/components/page';
import { Row } from '@/core/components/row';
import { words } from '@/core/words';

import licences from '../data/licences.json';

export function LicencesScreen(): ReactNode {
  const [open, setOpen] = useState<string | null>(null);
  return (
    <Page title={words.about.licences}>
      {licences.map(({ name, licence, text }) => (
        <View key={name}>
          <Row
            testID="licence-row"
            mark="pdf"
            tint="grey"
            title={name}
            detail={licence}
            onPress={() => setOpen(open === name ? null : name)}
          >
            <Glyph name={open === name ? 'expand' : 'collapse'} tone="muted" />
          </Row>
          {open === name && <Label size="small">{text}</Label>}
        </View>
      ))}
    </Page>
  );
}
