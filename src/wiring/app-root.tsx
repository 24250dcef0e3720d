import { reloadAppAsync } from 'expo';
import { type ErrorBoundaryProps, router, Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { Result } from 'neverthrow';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  type Services,
  ServicesContext,
} from '@/calculation/presentation/services';
import { FaultPage } from '@/core/components/fault-page';
import type { Fault } from '@/core/faults';
import { FeedbackProvider } from '@/core/feedback';
import { hearBrowserBackFirst } from '@/core/helpers/browser-guard';
import { TokensProvider, useTokens } from '@/core/tokens';
import { words } from '@/core/words';

import { startUp } from './start-up';

void preventAutoHideAsync();
hearBrowserBackFirst();

function Stopped({ fault }: { readonly fault: Fault }): ReactNode {
  return (
    <FaultPage
      fault={fault}
      action={words.common.tryAgain}
      onAction={() => void reloadAppAsync()}
    />
  );
}

function Screens({ services }: { readonly services: Services }): ReactNode {
  const backgroundColor = useTokens().color.background;
  return (
    <ServicesContext value={services}>
      <FeedbackProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor },
          }}
        />
      </FeedbackProvider>
    </ServicesContext>
  );
}

/** Opens storage, then mounts the providers and the screens. */
export function AppRoot(): ReactNode {
  const [started, setStarted] = useState<Result<Services, Fault> | null>(null);
  useEffect(() => void startUp().then(setStarted).finally(hide), []);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <TokensProvider>
        <StatusBar style="auto" />
        {started?.match(
          (services) => (
            <Screens services={services} />
          ),
          (fault) => (
            <Stopped fault={fault} />
          )
        )}
      </TokensProvider>
    </GestureHandlerRootView>
  );
}

/** Stands in for the app when a screen fails to render. */
export function Crashed({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <TokensProvider>
      <FaultPage
        fault={{ kind: 'crashed', cause: error }}
        action={words.common.goHome}
        onAction={() => {
          router.dismissTo('/');
          void retry();
        }}
      />
    </TokensProvider>
  );
}
