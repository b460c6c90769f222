import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { ListCell } from './list-cell';
import type { ScreenProps } from './screen';
import { ScreenFrame, useContentPadding } from './screen-frame';
import { ScreenHeader } from './screen-header';
import { useRefreshControl } from './use-refresh-control';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData' | 'onEndReached'
>;

interface ListScreenProps<Item> extends ScreenProps, ListProps<Item> {
  title: string;
  /** Scrolls with the list, between the title and the first item. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** Shown while `data` is empty: a skeleton, an empty state or an error state. */
  empty?: ReactElement | null;
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

/** A page whose body is a virtualized list. */
export function ListScreen<Item>({
  title,
  overline,
  actions,
  hasBackButton,
  footer,
  fab,
  onRefresh,
  listHeader,
  listFooter,
  empty,
  ...listProps
}: ListScreenProps<Item>) {
  const contentPadding = useContentPadding({ footer, fab });
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <ScreenFrame footer={footer} fab={fab}>
      <FlashList
        {...listProps}
        ref={listRef}
        contentContainerStyle={contentPadding}
        keyboardShouldPersistTaps="handled"
        // The default anchors the first visible row, which scrolls a new first row out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={ItemSeparator}
        ListEmptyComponent={empty}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenHeader {...{ title, overline, actions, hasBackButton }} />
            {listHeader}
          </View>
        }
        ListFooterComponent={listFooter ? <View style={styles.footer}>{listFooter}</View> : null}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  separator: { height: spacing.md },
});
