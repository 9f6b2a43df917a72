// Not in `ui`, whose index is part of the web's first download.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

// Half the usual, since every row that is kept ready out of view is redrawn at each keystroke.
const DRAW_DISTANCE = 120;
// By itself the list fills the screen two rows at a time, and lays the page out after each pair.
const WHOLE_SCREEN = { initialDrawBatchSize: 20 };

/** Draws only the rows in view. */
export function LongList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return <FlashList drawDistance={DRAW_DISTANCE} overrideProps={WHOLE_SCREEN} {...props} />;
}
