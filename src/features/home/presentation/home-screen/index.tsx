import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/calculation/presentation/services';
import { FaultMessage } from '@/core/components/fault-page';
import { Label } from '@/core/components/label';
import { Section, VStack } from '@/core/components/layout';
import { HomeBarRoom, Screen, useColumnStyle } from '@/core/components/page';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { createSavedStore } from '../saved-store';
import { DraftCard } from './_draft-card';
import { SavedRow } from './_saved-row';
import { HomeTitle, ToolTiles } from './_tool-tiles';

const FROM_THE_TOP = { disabled: true };
/** As many rows as a phone shows under the tools. */
const FIRST_ROWS = 5;

export function HomeScreen(): ReactNode {
  const styles = useStyles();
  const column = useColumnStyle();
  const { repository } = useServices();
  const [{ store, refresh, loadMore }] = useState(() =>
    createSavedStore(repository)
  );
  const state = useStore(store);
  const loaded = state.status === 'loaded' ? state : null;
  const drafted = loaded?.drafts.map(({ summary }) => summary?.calcId) ?? [];
  // The list would otherwise draw three screens of rows before it shows one.
  const [whole, setWhole] = useState(false);
  useEffect(() => {
    if (loaded) requestAnimationFrame(() => setWhole(true));
  }, [loaded]);
  useFocusEffect(refresh);

  const [newestDraft, ...olderDrafts] = (loaded?.drafts ?? []).map((draft) => (
    <DraftCard key={draft.id} draft={draft} onChange={refresh} />
  ));
  const header = (
    <VStack style={[column, styles.header]}>
      <HomeTitle />
      {newestDraft}
      <ToolTiles />
      {olderDrafts}
      {state.status === 'failed' ? (
        <FaultMessage
          fault={state.fault}
          action={words.common.tryAgain}
          onAction={refresh}
        />
      ) : (
        <Section title={words.home.saved} />
      )}
      {loaded?.records.length === 0 && (
        <View testID="empty-state" style={styles.empty}>
          <Label strong centered>
            {words.home.empty}
          </Label>
          <Label size="small" tone="muted" centered>
            {words.home.emptyAdvice}
          </Label>
        </View>
      )}
    </VStack>
  );

  return (
    <Screen>
      {/* Keyed by position, so that screen readers meet the rows in order. */}
      <FlashList
        data={whole ? loaded?.records : loaded?.records.slice(0, FIRST_ROWS)}
        maintainVisibleContentPosition={FROM_THE_TOP}
        onEndReached={whole ? loadMore : undefined}
        ListHeaderComponent={header}
        ListFooterComponent={HomeBarRoom}
        renderItem={({ item }) => (
          <View style={column}>
            <SavedRow
              record={item}
              hasDraft={drafted.includes(item.id)}
              onChange={refresh}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  header: { paddingTop: space.s },
  empty: { gap: space.xs, paddingVertical: space.xxl },
}));
