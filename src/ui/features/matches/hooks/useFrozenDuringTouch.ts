import { useState } from 'react';

/** Defers updates of `latestItems` during a touch, so that rows do not move between touch start and end. */
export function useFrozenDuringTouch<Item>(latestItems: Item[]) {
  const [frozenItems, setFrozenItems] = useState<Item[] | null>(null);
  const freezeItems = () => setFrozenItems(latestItems);
  const unfreezeItems = () => setFrozenItems(null);
  return {
    items: frozenItems ?? latestItems,
    touchHandlers: { onTouchStart: freezeItems, onTouchEnd: unfreezeItems, onTouchCancel: unfreezeItems },
    dragHandlers: { onScrollBeginDrag: freezeItems, onScrollEndDrag: unfreezeItems },
  };
}
