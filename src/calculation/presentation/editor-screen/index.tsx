import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { FaultPage } from '@/core/components/fault-page';
import { Screen } from '@/core/components/page';
import type { Fault } from '@/core/faults';
import { goBack } from '@/core/helpers/go-back';
import { words } from '@/core/words';

import {
  type EditorParams,
  type InitialState,
  loadInitialState,
} from '../editor/initial-state';
import { useServices } from '../services';
import { type EditorScreenProps, Frame } from './_frame';

type Loading =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly fault: Fault }
  | { readonly status: 'open'; readonly initial: InitialState };

/** The frame around every tool: loading, results, Save, draft and reports. */
export function EditorScreen(props: EditorScreenProps): ReactNode {
  const services = useServices();
  // Saving puts the record's id in the address, which must not reload it.
  const [params] = useState(useLocalSearchParams<EditorParams>());
  const [loading, setLoading] = useState<Loading>({ status: 'loading' });
  const { tool } = props;

  useEffect(() => {
    void loadInitialState(services, tool, params).match(
      (initial) => setLoading({ status: 'open', initial }),
      (fault) => setLoading({ status: 'failed', fault })
    );
  }, [services, params, tool]);

  switch (loading.status) {
    case 'loading':
      return <Screen>{null}</Screen>;
    case 'failed':
      return (
        <FaultPage
          fault={loading.fault}
          action={words.common.goHome}
          onAction={goBack}
        />
      );
    case 'open': {
      const owner = loading.initial.toolId;
      return owner === tool.id ? (
        <Frame {...props} initial={loading.initial} />
      ) : (
        <Redirect href={{ pathname: `/${owner}`, params }} />
      );
    }
  }
}
