import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps, LayoutChangeEvent, ViewToken } from 'react-native';

interface ListScroll<Item> {
  listProps: Pick<FlatListProps<Item>, 'onScroll' | 'onViewableItemsChanged'> & {
    ref: RefObject<FlatList<Item> | null>;
  };
  onSummaryLayout: (event: LayoutChangeEvent) => void;
  /** False for an item that lies below the screen. */
  isInSight: (index: number) => boolean;
}

/** A new `listKey` goes back to the first row, without bringing back a job summary that was scrolled away. */
export function useListScroll<Item>(listKey: string): ListScroll<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const offset = useRef(0);
  const summaryHeight = useRef(0);
  const lastInSight = useRef(Infinity);
  const onViewableItemsChanged = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    lastInSight.current = viewableItems.at(-1)?.index ?? Infinity;
  }, []);
  useEffect(() => {
    if (offset.current > summaryHeight.current)
      ref.current?.scrollToOffset({ offset: summaryHeight.current, animated: false });
  }, [listKey]);

  return {
    isInSight: (index) => index <= lastInSight.current,
    listProps: {
      ref,
      onViewableItemsChanged,
      onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    },
    onSummaryLayout: ({ nativeEvent }) => void (summaryHeight.current = nativeEvent.layout.height),
  };
}
