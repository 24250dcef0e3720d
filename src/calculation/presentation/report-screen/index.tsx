import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Label } from '@/core/components/label';
import { Plate } from '@/core/components/layout';
import { HomeBarRoom, Page, useColumnStyle } from '@/core/components/page';
import { useSecondFrame } from '@/core/helpers/use-second-frame';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { reportParts } from '../../domain/report/report-text';
import { ReportActions } from '../report-actions';
import { useServices } from '../services';

const LONG_REPORT_LINES = 300;
/** The heading, the results and the inputs: more than a screenful. */
const FIRST_PARTS = 6;

/** The text report just as it is shared, with the ways to send it. */
export function ReportScreen(): ReactNode {
  const styles = useStyles();
  const column = useColumnStyle();
  const report = useStore(useServices().handoff, (state) => state.report);
  const parts = report ? reportParts(report) : [];
  const whole = useSecondFrame(parts.flat().length > LONG_REPORT_LINES);
  if (report === null) return <Redirect href="/" />;

  const footer = (
    <View style={[column, styles.footer]}>
      <ReportActions makeReport={() => report} pinned />
      <HomeBarRoom />
    </View>
  );

  return (
    <Page title={words.report.title} footer={footer}>
      <Plate testID="report-text" style={styles.paper}>
        {(whole ? parts : parts.slice(0, FIRST_PARTS)).map(
          ([heading, ...lines], index) => (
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
          )
        )}
      </Plate>
    </Page>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  paper: { gap: space.l },
  footer: { paddingVertical: space.s },
}));
