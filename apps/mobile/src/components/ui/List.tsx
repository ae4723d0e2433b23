import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { ListCell } from './ListCell';
import { useContentPadding } from './Screen';

interface ListProps<Item> extends FlashListProps<Item> {
  ref: Ref<FlashListRef<Item>>;
  hasPagerBar?: boolean;
}

/** A screen's virtualised list. */
export function List<Item>({ hasPagerBar = false, ...props }: ListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentContainerStyle={useContentPadding({ hasPagerBar })}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...props}
    />
  );
}
