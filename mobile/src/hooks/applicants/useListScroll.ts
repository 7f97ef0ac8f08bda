import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps, LayoutChangeEvent } from 'react-native';

interface ListScroll<Item> {
  listProps: Pick<FlatListProps<Item>, 'onScroll'> & { ref: RefObject<FlatList<Item> | null> };
  onSummaryLayout: (event: LayoutChangeEvent) => void;
}

/** A new `listKey` goes back to the first row, without bringing back a job summary that was scrolled away. */
export function useListScroll<Item>(listKey: string): ListScroll<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const offset = useRef(0);
  const summaryHeight = useRef(0);
  useEffect(() => {
    if (offset.current > summaryHeight.current)
      ref.current?.scrollToOffset({ offset: summaryHeight.current, animated: false });
  }, [listKey]);

  return {
    listProps: { ref, onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y) },
    onSummaryLayout: ({ nativeEvent }) => void (summaryHeight.current = nativeEvent.layout.height),
  };
}
