import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import type { QueryResult } from '../../store/useQuery';
import { FirstSyncFallback } from '../feedback/FirstSyncFallback';
import { QueryFallback } from '../feedback/QueryFallback';
import { ContentScrollView } from '../scrolling/ContentScrollView';
import { ScreenFrame } from './ScreenFrame';
import { useIsTab } from './useIsTab';
import { type ScrollingScreenProps, useScrollProps } from './useScrollProps';

interface ListScreenProps<Item> extends ScrollingScreenProps {
  /** Its loading or error state shows while `items` is undefined. */
  query: QueryResult<unknown>;
  items: readonly Item[] | undefined;
  renderItem(item: Item, index: number): ReactElement;
  emptyState: ReactElement | null;
  onEndReached?(): void;
}

/** A virtualized list. `children` scroll above its items. */
export function ListScreen<Item extends { id: string }>(props: ListScreenProps<Item>): ReactNode {
  const { query, items, renderItem, emptyState, onEndReached, children } = props;
  const isFirstSyncPending = useAppSelector(({ sync }) => sync.lastSyncTime === null);
  const isDownloading = useIsTab() && isFirstSyncPending && !items?.length;
  const emptyContent = items ? emptyState : <QueryFallback query={query} />;
  return (
    <ScreenFrame {...props}>
      <FlatList
        {...useScrollProps(props)}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => renderItem(item, index)}
        onEndReached={onEndReached}
        renderScrollComponent={(scrollProps) => <ContentScrollView {...scrollProps} />}
        ListHeaderComponent={
          children && !isDownloading ? <View className="gap-3">{children}</View> : null
        }
        ListEmptyComponent={isDownloading ? <FirstSyncFallback /> : emptyContent}
      />
    </ScreenFrame>
  );
}
