import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeBarRoom, Screen, useColumnStyle } from '@/core/components/page';
import { TitlePlate } from '@/core/components/title-plate';
import { useBackPress } from '@/core/helpers/use-back-press';
import { tokenStyles } from '@/core/tokens';

import { type Editor, type EditorState, useEditor } from '../editor/editor';

export function showPanel(editor: Editor, panel: EditorState['panel']): void {
  if (panel !== null) editor.pad.close();
  editor.store.setState({ panel });
}

interface ListPanelProps<Item> {
  readonly title: string;
  readonly items: readonly Item[];
  readonly renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, above its first item. */
  readonly header?: ReactElement;
  /** Pinned under the list. */
  readonly footer?: ReactNode;
}

/** A virtualised list that covers the editor. */
export function ListPanel<Item>({
  title,
  items,
  renderItem,
  header,
  footer,
}: ListPanelProps<Item>): ReactNode {
  const editor = useEditor();
  const styles = useStyles();
  const column = useColumnStyle();
  const close = (): void => showPanel(editor, null);
  useBackPress(true, close);

  return (
    <View testID="panel" style={StyleSheet.absoluteFill}>
      <Screen>
        <View style={[column, styles.edge]}>
          <TitlePlate title={title} onBack={close} backID="close-panel" />
        </View>
        <FlashList
          data={items}
          tabIndex={0}
          ListHeaderComponent={<View style={column}>{header}</View>}
          renderItem={({ item, index }) => (
            <View style={column}>{renderItem(item, index)}</View>
          )}
        />
        {footer && <View style={[column, styles.edge]}>{footer}</View>}
        <HomeBarRoom />
      </Screen>
    </View>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  edge: { paddingVertical: space.s },
}));
