import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRefreshControl } from './screen';
import { space } from './theme';

interface Props<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header: ReactElement;
  /** Roughly, for a tall header, so that no rows are drawn behind it. */
  headerHeight?: number;
  onEndReached: () => void;
}

/** For a `fill` screen. Only the rows in view are drawn. */
export default function LongListView<Item extends { id: string }>({
  items,
  renderItem,
  header,
  headerHeight,
  onEndReached,
}: Props<Item>): ReactElement {
  return (
    <LegendList
      data={items}
      extraData={renderItem}
      keyExtractor={(item) => item.id}
      estimatedItemSize={68}
      estimatedHeaderSize={headerHeight}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      tabIndex={0}
      refreshControl={useRefreshControl()}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View style={{ paddingHorizontal: space(4), paddingBottom: space(3), gap: space(3) }}>{header}</View>
      }
      renderItem={({ item }) => (
        <View style={{ paddingHorizontal: space(4), paddingBottom: space(2) }}>{renderItem(item)}</View>
      )}
    />
  );
}
