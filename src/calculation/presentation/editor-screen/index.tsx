import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { FaultPage } from '@/core/components/fault-page';
import { Screen } from '@/core/components/page';
import type { Fault } from '@/core/faults';
import { goBack } from '@/core/helpers/go-back';
import { words } from '@/core/words';

import type { Opening } from '../editor/create-editor';
import { loadOpening, type Source } from '../editor/opening';
import { useServices } from '../services';
import { Frame, type FrameParts } from './_frame';

type Loading =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly fault: Fault }
  | { readonly status: 'open'; readonly opening: Opening };

/** The frame around every tool: loading, results, Save, draft and reports. */
export function EditorScreen(parts: FrameParts): ReactNode {
  const services = useServices();
  // Saving puts the record's id in the address, which must not reload it.
  const [source] = useState(useLocalSearchParams<Source>());
  const [loading, setLoading] = useState<Loading>({ status: 'loading' });
  const tool = parts.tool.id;

  useEffect(() => {
    void loadOpening(services, tool, source).match(
      (opening) => setLoading({ status: 'open', opening }),
      (fault) => setLoading({ status: 'failed', fault })
    );
  }, [services, source, tool]);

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
      const owner = loading.opening.work.tool;
      return owner === tool ? (
        <Frame {...parts} opening={loading.opening} />
      ) : (
        <Redirect href={{ pathname: `/${owner}`, params: source }} />
      );
    }
  }
}
