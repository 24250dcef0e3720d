import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackPress } from '../helpers/use-back-press';
import { tokenStyles } from '../tokens';
import { HomeBarRoom, Screen, useColumnStyle } from './page';
import { TitlePlate } from './title-plate';

interface ListPanelProps<Item> {
  readonly title: string;
  readonly onClose: () => void;
  readonly items: readonly Item[];
  readonly renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, above its first item. */
  readonly header?: ReactElement;
  /** Pinned under the list, with as much of the screen as it needs. */
  readonly footer?: ReactNode;
}

/** A virtualised list that covers the screen. */
export function ListPanel<Item>({
  title,
  onClose,
  items,
  renderItem,
  header,
  footer,
}: ListPanelProps<Item>): ReactNode {
  const styles = useStyles();
  const column = useColumnStyle();
  useBackPress(true, onClose);

  return (
    <View testID="panel" style={StyleSheet.absoluteFill}>
      <Screen>
        <View style={[column, styles.edge]}>
          <TitlePlate title={title} onBack={onClose} backID="close-panel" />
        </View>
        <FlashList
          data={items}
          tabIndex={0}
          ListHeaderComponent={<View style={column}>{header}</View>}
          renderItem={({ item, index }) => (
            <View style={column}>{renderItem(item, index)}</View>
          )}
        />
        {footer && (
          <View style={[column, styles.edge, styles.footer]}>{footer}</View>
        )}
        <HomeBarRoom />
      </Screen>
    </View>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  footer: { flexShrink: 1 },
  edge: { paddingVertical: space.s },
}));
