interface Ordered {
  id: string;
  order: number;
}

/** Compares by code unit, which gives the same order in every locale. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Two devices can assign the same `order`, so `id` breaks ties identically on both. */
export function compareByOrder(first: Ordered, second: Ordered): number {
  return first.order - second.order || compareStrings(first.id, second.id);
}

export function getNextOrder(items: Ordered[]): number {
  return items.reduce((nextOrder, item) => Math.max(nextOrder, item.order + 1), 0);
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
