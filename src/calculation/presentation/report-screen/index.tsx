import { Redirect } from 'expo-router';
import { okAsync } from 'neverthrow';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Label } from '@/core/components/label';
import { Plate } from '@/core/components/layout';
import { HomeBarRoom, Page, useColumnStyle } from '@/core/components/page';
import { useSecondFrame } from '@/core/helpers/use-second-frame';
import { createPad, PadContext } from '@/core/pad/pad-store';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { signedBy } from '../../domain/report/report';
import { reportParts } from '../../domain/report/report-text';
import { ReportActions } from '../report-actions';
import { useServices } from '../services';
import { PreparedBy } from './prepared-by';

/** The text report just as it is shared, with the ways to send it. */
export function ReportScreen(): ReactNode {
  const styles = useStyles();
  const column = useColumnStyle();
  const { handoff, preferences } = useServices();
  const [pad] = useState(createPad);
  const report = useStore(handoff, (state) => state.report);
  const author = useStore(preferences.store, (values) => values.preparedBy);
  const whole = useSecondFrame(report?.long ?? false);
  if (report === null) return <Redirect href="/" />;
  const signed = signedBy(author, report);
  const parts = reportParts(signed, whole ? undefined : report.opening);

  const footer = (
    <View style={[column, styles.footer]}>
      <ReportActions withReport={(use) => use(okAsync(report))} pinned />
      <HomeBarRoom />
    </View>
  );

  return (
    <Page title={words.report.title} footer={footer}>
      <PadContext value={pad}>
        <PreparedBy />
      </PadContext>
      <Plate testID="report-text" style={styles.paper}>
        {parts.map(([heading, ...lines], index) => (
          <View key={index}>
            <Label size="row" strong selectable>
              {heading}
            </Label>
            {lines.length > 0 && (
              <Label size="small" selectable>
                {lines.join('\n')}
              </Label>
            )}
          </View>
        ))}
      </Plate>
    </Page>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  paper: { gap: space.l },
  footer: { paddingVertical: space.s },
}));
