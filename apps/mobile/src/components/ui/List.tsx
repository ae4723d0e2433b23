import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { ListCell } from './ListCell';
import { useContentPadding } from './Screen';

/** By default the first screenful is drawn two items at a time, with a layout pass for each. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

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
      overrideProps={OVERRIDE_PROPS}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...props}
    />
  );
}
