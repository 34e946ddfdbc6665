import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import type { QueryResult } from '../../store/useQuery';
import { QueryFallback } from '../feedback/QueryFallback';
import { ScreenFrame } from './ScreenFrame';
import { type ScrollingScreenProps, useScrollProps } from './useScrollProps';

interface ListScreenProps<Item> extends ScrollingScreenProps {
  /** Its loading or error state shows while `items` is undefined. */
  query: QueryResult<unknown>;
  items: readonly Item[] | undefined;
  renderItem(item: Item, index: number): ReactElement;
  emptyState: ReactElement;
  onEndReached?(): void;
}

/** A virtualized list. `children` scroll above its items. */
export function ListScreen<Item extends { id: string }>(props: ListScreenProps<Item>): ReactNode {
  const { query, items, renderItem, emptyState, onEndReached, children } = props;
  return (
    <ScreenFrame {...props}>
      <FlatList
        {...useScrollProps(props)}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => renderItem(item, index)}
        onEndReached={onEndReached}
        ListHeaderComponent={children ? <View className="gap-3">{children}</View> : null}
        ListEmptyComponent={items ? emptyState : <QueryFallback query={query} />}
      />
    </ScreenFrame>
  );
}
