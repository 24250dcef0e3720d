import Constants from 'expo-constants';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { format } from '@/calculation/domain/format';
import { Disclaimer } from '@/calculation/presentation/disclaimer';
import { PreparedBy } from '@/calculation/presentation/report-screen/prepared-by';
import { useServices } from '@/calculation/presentation/services';
import { Button } from '@/core/components/button';
import { Keypad } from '@/core/components/keypad';
import { Label } from '@/core/components/label';
import { Plate, Section } from '@/core/components/layout';
import { HomeBarRoom, Page } from '@/core/components/page';
import { Toggle } from '@/core/components/toggle';
import { useFeedback } from '@/core/feedback/feedback-store';
import { createPad, PadContext } from '@/core/pad/pad-store';
import { words } from '@/core/words';
import { WATER_PCF } from '@/roadway/materials';
import { STATION_STYLES } from '@/roadway/stations';

import { DefaultDensity } from './_default-density';

const { settings, about } = words;

export function SettingsScreen(): ReactNode {
  const { preferences } = useServices();
  const feedback = useFeedback();
  const [pad] = useState(createPad);
  const typing = useStore(pad.store, ({ keypadOpen }) => keypadOpen);
  const style = useStore(
    preferences.store,
    (values) => values.stationEntryMode
  );
  const visit = (path: '/methods' | '/licences'): void => {
    pad.close();
    router.navigate(path);
  };

  return (
    <PadContext value={pad}>
      <Page
        title={settings.title}
        footer={typing ? <Keypad /> : <HomeBarRoom />}
      >
        <Section title={settings.stations}>
          <Toggle
            id="stations"
            label={settings.stations}
            values={STATION_STYLES}
            labelOf={(one) => settings.styles[one]}
            value={style}
            onChange={(one) =>
              void preferences
                .remember('stationEntryMode', one)
                .mapErr(feedback.showFault)
            }
          />
          <Label size="small" tone="muted">
            {settings.styleHints[style]}
          </Label>
        </Section>
        <Section title={settings.asphalt}>
          <DefaultDensity />
          <Plate testID="water">
            <Label size="small" tone="muted">
              {settings.water}
            </Label>
            <Label strong>{format.input(WATER_PCF, settings.waterUnit)}</Label>
          </Plate>
        </Section>
        <Section title={settings.reports}>
          <PreparedBy />
        </Section>
        <Disclaimer />
        <Button
          testID="open-methods"
          label={words.guide.title}
          glyph="methods"
          onPress={() => visit('/methods')}
        />
        <Section title={about.title}>
          <Label size="row" strong>
            {about.version(Constants.expoConfig?.version ?? '')}
          </Label>
          {about.facts.map((fact) => (
            <Label key={fact} size="row">
              {fact}
            </Label>
          ))}
          <Button
            testID="open-licences"
            label={about.licences}
            glyph="list"
            onPress={() => visit('/licences')}
          />
        </Section>
      </Page>
    </PadContext>
  );
}
