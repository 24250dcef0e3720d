import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/core/components/page';
import { outOfReach } from '@/core/helpers/out-of-reach';
import { tokenStyles, useViewport } from '@/core/tokens';

import { useEditor } from '../editor/editor';
import { EditorKeypad } from './_keypad';
import { LastChange } from './_last-change';
import { ResultsColumn, ResultsSheet } from './results';

interface LayoutProps {
  readonly form: ReactNode;
  readonly entryBar: ReactNode;
}

export function Layout({ form, entryBar }: LayoutProps): ReactNode {
  const styles = useStyles();
  const { wide } = useViewport();
  const { store } = useEditor().view;
  const panel = useStore(store, (view) => view.panel);
  const expanded = useStore(store, (view) => view.expanded && !wide);

  return (
    <View style={styles.fill}>
      {/* Edge to edge, Android no longer resizes the window for its keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={styles.fill}
        {...outOfReach(panel !== null)}
      >
        <Screen>
          <View style={styles.columns}>
            <View style={styles.fill}>
              {form}
              {!expanded && <LastChange />}
              {!expanded && entryBar}
              {!wide && <ResultsSheet />}
              <EditorKeypad />
            </View>
            {wide && <ResultsColumn />}
          </View>
        </Screen>
      </KeyboardAvoidingView>
      {panel}
    </View>
  );
}

const useStyles = tokenStyles(() => ({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
}));
